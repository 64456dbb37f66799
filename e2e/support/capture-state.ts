import path from 'node:path';

import { type Page, test } from '@playwright/test';

export const SCREENSHOT_DIRECTORY = path.join(__dirname, '..', 'screenshots');

/** Reanimated drives animations from JavaScript, so Playwright cannot detect their end. */
const ANIMATION_TIMEOUT_MS = 500;

/** Saves e2e/screenshots/<variant>/<stateName>.png. */
export async function captureState(page: Page, stateName: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  const variantName = test.info().project.name;
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, variantName, `${stateName}.png`) });
}
