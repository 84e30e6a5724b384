import type { Page } from '@playwright/test';

/** Returns a function that gives the number of taps since this call. */
export async function startTapCounter(page: Page) {
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.evaluate(() => addEventListener('pointerdown', () => window.countTap(), true));
  return () => tapCount;
}
