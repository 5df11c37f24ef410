import type { Page } from '@playwright/test';

import type { Point } from '../../src/types/geometry';

const STEP_COUNT = 12;

/** Lifting a moving finger starts a fling, and Chromium spends the next tap on stopping it. */
const HOLD_DURATION_MS = 150;

/** Moves each finger in a straight line, all at the same time. Playwright's own API has only single taps. */
async function moveFingers(page: Page, strokes: { from: Point; to: Point }[]): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const fraction = step / STEP_COUNT;
    const touchPoints = strokes.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));
    await devTools.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await page.waitForTimeout(HOLD_DURATION_MS);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function pinchOpen(page: Page, { x, y }: Point): Promise<void> {
  return moveFingers(page, [
    { from: { x: x - 30, y }, to: { x: x - 150, y } },
    { from: { x: x + 30, y }, to: { x: x + 150, y } },
  ]);
}

export function dragRight(page: Page, { x, y }: Point, fingerCount: number): Promise<void> {
  const fingerYs = Array.from({ length: fingerCount }, (_, index) => y + 80 * index);
  return moveFingers(
    page,
    fingerYs.map((fingerY) => ({ from: { x, y: fingerY }, to: { x: x + 100, y: fingerY } })),
  );
}
