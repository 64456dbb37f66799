import { expect, test } from '@playwright/test';

import { openApp } from './support/open-app';

function readStorage() {
  return Object.fromEntries(
    Object.entries(localStorage).map(([key, text]) => [key, JSON.parse(text)]),
  );
}

test('moves the demo data to a fresh install through a backup file', async ({ page }) => {
  await openApp(page, { route: '/settings?demo' });
  const expectedStorage = await page.evaluate(readStorage);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export a backup' }).click();
  const backupPath = await (await download).path();
  await page.evaluate(() => localStorage.clear());

  await page.goto('/backup-import');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  await (await fileChooser).setFiles(backupPath);
  await page.getByRole('button', { name: 'Restore backup' }).click();

  await expect(page.getByRole('button', { name: /^Everyday/ })).toBeVisible();
  expect(await page.evaluate(readStorage)).toEqual(expectedStorage);
});
