import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type Browser, type Page } from '@playwright/test';

import { SCENARIOS } from '../e2e/scenarios/scenarios';
import { getLaunchOptions } from '../e2e/support/browser';
import { startPreviewServer } from '../e2e/support/previewServer';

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

async function openPage(browser: Browser, baseURL: string, variant: Variant): Promise<Page> {
  const { viewport, colorScheme, insets } = variant;
  const page = await browser.newPage({
    baseURL,
    viewport,
    colorScheme,
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
  });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return page;
}

async function captureState(page: Page, { fontScale }: Variant, outputPath: string): Promise<void> {
  await page.addStyleTag({ content: createFontScaleCss(fontScale) });
  const hasCanvas = (await page.locator('canvas').count()) > 0;
  await page.waitForTimeout(hasCanvas ? CANVAS_ANIMATION_DURATION_MS : TRANSITION_DURATION_MS);
  await page.screenshot({ path: outputPath });
  console.log(outputPath);
}

async function captureScreenshots(): Promise<void> {
  const { url, stopServer } = await startPreviewServer();
  const browser = await chromium.launch(getLaunchOptions());

  async function captureVariant(variantName: string): Promise<void> {
    const variant = VARIANTS[variantName];
    for (const scenarioName of options.scenario) {
      const page = await openPage(browser, url, variant);
      await SCENARIOS[scenarioName](page, (stateName) =>
        captureState(page, variant, path.join(options.output, variantName, `${stateName}.png`)),
      );
      await page.close();
    }
  }

  try {
    for (const variantName of options.variant) {
      await captureVariant(variantName);
    }
  } finally {
    await browser.close();
    stopServer();
  }
}

void captureScreenshots();
