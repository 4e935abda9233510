import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from '../support/portal/index.mjs';
import { TOURS } from '../support/portal/tour.mjs';

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`axe finds no violation on the screens of ${tourName}`, async ({ page }) => {
    test.slow();

    await runTour(page, async (screenName) => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const findings = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
      expect.soft(findings, screenName).toEqual([]);
    });
  });
}
