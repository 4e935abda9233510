import { test } from '../support/portal/index.mjs';
import { SCREEN_SCENARIOS } from '../support/portal/screenScenarios.mjs';

const LAYOUTS = [
  [320, 640, 'light'],
  [320, 640, 'dark'],
  [390, 844, 'light'],
  [390, 844, 'dark'],
  [1440, 900, 'light'],
];

/** Runs in the page. Photos show a placeholder icon, and no image, while they load. */
function arePhotosLoaded() {
  return (
    !document.querySelector('[aria-busy="true"]') &&
    [...document.images].every((image) => image.complete)
  );
}

for (const [width, height, colorScheme] of LAYOUTS) {
  test.describe(`${width} wide, ${colorScheme}`, () => {
    test.use({ viewport: { width, height }, colorScheme, deviceScaleFactor: width < 1024 ? 2 : 1 });

    for (const [scenarioName, runScenario] of Object.entries(SCREEN_SCENARIOS)) {
      test(`captures ${scenarioName}`, async ({ page }) => {
        test.slow();

        await runScenario(page, async (screenName) => {
          await page.mouse.move(0, 0);
          await page.waitForFunction(arePhotosLoaded);
          await page.screenshot({
            animations: 'disabled',
            path: `.cache/screenshots/${width}-${colorScheme}/${screenName}.png`,
          });
        });
      });
    }
  });
}
