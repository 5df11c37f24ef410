import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';

import { getLaunchOptions, PHONE_OPTIONS } from './browser';
import { startPreviewServer } from './previewServer';

/** Opens a page with its own empty storage. */
export type OpenPage = (options?: BrowserContextOptions) => Promise<Page>;

/** Serves the exported preview and runs Chromium for the duration of `task`. For scripts outside the test runner. */
export async function runWithPreview(task: (openPage: OpenPage) => Promise<void>): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const { url, stopServer } = await startPreviewServer();
  try {
    await task((options) => browser.newPage({ ...PHONE_OPTIONS, baseURL: url, ...options }));
  } finally {
    stopServer();
    await browser.close();
  }
}
