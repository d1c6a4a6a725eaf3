import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './fixtures';
import { findSmallTouchTargets } from './support/touchTargets';

const SCENARIO_NAMES = process.env.PREVIEW_SCENARIO_NAMES?.split(',') ?? [];
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

for (const scenarioName of SCENARIO_NAMES) {
  test(`${scenarioName} opens and is accessible`, async ({ page, openScenario }) => {
    await openScenario(scenarioName);

    const { violations } = await new AxeBuilder({ page })
      .include('#app')
      .withTags(WCAG_TAGS)
      .analyze();
    const violationSummaries = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`),
    );

    expect.soft(violationSummaries, 'axe violations').toEqual([]);
    expect.soft(await findSmallTouchTargets(page), 'touch targets under 48 dp').toEqual([]);
  });
}
