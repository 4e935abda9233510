/**
 * Runs in the page. Enlarges text as a phone's text size setting would. React Native Web drops the
 * props that limit scaling, so they are read from each element's React fiber.
 */
export async function scaleText(fontScale) {
  function findScaleLimit(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const elements = document.querySelectorAll(
    ':is([dir="auto"], [dir="auto"] span, input, select):not([data-scaled])',
  );
  const sizes = [...elements].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    const scale = Math.min(fontScale, findScaleLimit(element));
    element.dataset.scaled = '';
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
  // Virtualized lists measure their rows again over the next frames.
  for (let frameIndex = 0; frameIndex < 10; frameIndex += 1) {
    await new Promise(requestAnimationFrame);
  }
}
