import { scaleText } from './scaleText.mjs';
import { test } from '../support/portal/index.mjs';
import { SCREEN_SCENARIOS } from '../support/portal/screenScenarios.mjs';

const LAYOUTS = [
  [320, 640, 'light'],
  [320, 640, 'dark'],
  [390, 844, 'light'],
  [390, 844, 'dark'],
  [1440, 900, 'light'],
  [1440, 900, 'dark'],
  [390, 844, 'light', 2],
];

/** Runs in the page. Photos show a placeholder icon, and no image, while they load. */
function arePhotosLoaded() {
  return (
    !document.querySelector('[aria-busy="true"]') &&
    [...document.images].every((image) => image.complete)
  );
}

for (const [width, height, colorScheme, fontScale = 1] of LAYOUTS) {
  const layoutName = `${width}-${colorScheme}${fontScale > 1 ? '-large-text' : ''}`;

  test.describe(layoutName, () => {
    test.use({ viewport: { width, height }, colorScheme, deviceScaleFactor: width < 1024 ? 2 : 1 });

    for (const [scenarioName, runScenario] of Object.entries(SCREEN_SCENARIOS)) {
      test(`captures ${scenarioName}`, async ({ page }) => {
        test.slow();

        await runScenario(page, async (screenName) => {
          await page.mouse.move(0, 0);
          await page.waitForFunction(arePhotosLoaded);
          if (fontScale > 1) await page.evaluate(scaleText, fontScale);
          await page.screenshot({
            animations: 'disabled',
            path: `.cache/screenshots/${layoutName}/${screenName}.png`,
          });
        });
      });
    }
  });
}
