import type { Page } from '@playwright/test';

const PHONE_HEIGHT = 844;
const LAYOUT_DELAY_MS = 250;

/** Every pair of theme, language and width occurs once. The last variant restores the page. */
const VARIANTS = [
  { colorScheme: 'dark', language: 'es', width: 390 },
  { colorScheme: 'light', language: 'es', width: 320 },
  { colorScheme: 'dark', language: 'en', width: 320 },
  { colorScheme: 'light', language: 'en', width: 390 },
] as const;

/** Writes screenshots/VARIANT/NAME.png. A greater height shows all of a screen that scrolls. */
export async function captureScreen(page: Page, name: string, { height = PHONE_HEIGHT } = {}) {
  for (const { colorScheme, language, width } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    // Chromium reports the new scheme on the next frame, unless a render has read it before then.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.setViewportSize({ width, height });
    await page.evaluate((code) => void window.i18n.changeLanguage(code), language);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${colorScheme}-${language}-${width}/${name}.png` });
  }
  await page.setViewportSize({ width: 390, height: PHONE_HEIGHT });
}
