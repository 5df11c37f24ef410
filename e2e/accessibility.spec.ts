import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { sizes } from '../src/theme/tokens';

import { SCENARIOS } from './scenarios/scenarios';

/** The rules that also apply to a native app. */
const AXE_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'role-img-alt',
];

const CONTROL_SELECTOR =
  'input:not([type=file]), textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withRules(AXE_RULES).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** The regions of a drawing are exempt: the canvas zooms for them. */
function listSmallControls(page: Page): Promise<(string | null)[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => !control.closest('[data-testid=colouring-canvas]'))
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel),
      sizes.touchTarget,
    );
}

for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
  test(`meets the accessibility rules in every ${scenarioName} state`, async ({ page }) => {
    await runScenario(page, async (stateName) => {
      await page.getByRole('heading').or(page.getByRole('progressbar')).first().waitFor();
      await expect.poll(() => listAccessibilityViolations(page), stateName).toEqual([]);
      await expect.poll(() => listSmallControls(page), stateName).toEqual([]);
    });
  });
}
