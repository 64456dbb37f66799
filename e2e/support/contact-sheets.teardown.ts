import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { test } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from './capture-state';
import { SCREENSHOT_VARIANTS } from './variants';

const SHEET_STYLE =
  'display: flex; align-items: start; gap: 12px; width: max-content; padding: 12px; background: gray';

function getModificationTime(filePath: string): number {
  return statSync(filePath, { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

function buildImageTag(imagePath: string): string {
  return `<img srcset="data:image/png;base64,${readFileSync(imagePath, 'base64')} 2x">`;
}

test('joins the variants of each newly captured state in one image', async ({ page }) => {
  test.setTimeout(0);
  const variantDirectories = SCREENSHOT_VARIANTS.map(({ name }) =>
    path.join(SCREENSHOT_DIRECTORY, name),
  ).filter(existsSync);
  const fileNames = new Set(variantDirectories.flatMap((directory) => readdirSync(directory)));

  for (const fileName of fileNames) {
    const sheetPath = path.join(SCREENSHOT_DIRECTORY, fileName);
    const imagePaths = variantDirectories
      .map((directory) => path.join(directory, fileName))
      .filter(existsSync);
    if (
      imagePaths.some(
        (imagePath) => getModificationTime(imagePath) > getModificationTime(sheetPath),
      )
    ) {
      await page.setContent(
        `<main style="${SHEET_STYLE}">${imagePaths.map(buildImageTag).join('')}</main>`,
      );
      await page.getByRole('main').screenshot({ path: sheetPath });
    }
  }
});
