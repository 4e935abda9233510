import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from '../support/portal/index.mjs';
import { SCREEN_SCENARIOS } from '../support/portal/screenScenarios.mjs';

for (const [scenarioName, runScenario] of Object.entries(SCREEN_SCENARIOS)) {
  test(`axe finds no violation on the screens of ${scenarioName}`, async ({ page }) => {
    test.slow();

    await runScenario(page, async (screenName) => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const findings = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
      expect.soft(findings, screenName).toEqual([]);
    });
  });
}
