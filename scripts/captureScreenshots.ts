import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Page } from '@playwright/test';

import { SCENARIOS } from '../e2e/scenarios/scenarios';
import { runWithPreview, type OpenPage } from '../e2e/support/runWithPreview';

import { createFontScaleCss } from './screenshots/fontScaleCss';
import { VARIANTS, type Variant } from './screenshots/variants';

const TRANSITION_DURATION_MS = 700;
const CANVAS_ANIMATION_DURATION_MS = 2200;

const { values: options } = parseArgs({
  options: {
    output: { type: 'string', default: 'dist/screenshots' },
    variant: { type: 'string', multiple: true, default: Object.keys(VARIANTS) },
    scenario: { type: 'string', multiple: true, default: Object.keys(SCENARIOS) },
  },
});

async function captureState(page: Page, { fontScale }: Variant, outputPath: string): Promise<void> {
  await page.addStyleTag({ content: createFontScaleCss(fontScale) });
  const hasCanvas = (await page.locator('canvas').count()) > 0;
  await page.waitForTimeout(hasCanvas ? CANVAS_ANIMATION_DURATION_MS : TRANSITION_DURATION_MS);
  await page.screenshot({ path: outputPath });
  console.log(outputPath);
}

async function captureScenario(openPage: OpenPage, variantName: string, scenarioName: string): Promise<void> {
  const variant = VARIANTS[variantName];
  const page = await openPage({ viewport: variant.viewport, colorScheme: variant.colorScheme, deviceScaleFactor: 2 });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });

  await SCENARIOS[scenarioName](page, (stateName) =>
    captureState(page, variant, path.join(options.output, variantName, `${stateName}.png`)),
  );
  await page.close();
}

void runWithPreview(async (openPage) => {
  for (const variantName of options.variant) {
    for (const scenarioName of options.scenario) {
      await captureScenario(openPage, variantName, scenarioName);
    }
  }
});
