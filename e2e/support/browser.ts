import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const LAUNCH_ARGUMENTS = [
  // Skia needs WebGL, which SwiftShader provides on a machine without a GPU.
  '--enable-unsafe-swiftshader',
  '--disable-gpu-compositing',
];

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
} satisfies BrowserContextOptions;

export function getLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}; install Chromium or set CHROMIUM_PATH`);
  }
  return { executablePath, args: LAUNCH_ARGUMENTS };
}
