import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_OPTIONS } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    ...PHONE_OPTIONS,
  },
});
