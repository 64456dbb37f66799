import { expect, test } from '@playwright/test';

import { chooseFile } from './support/choose-file';
import { openApp } from './support/open-app';
import { tapButton } from './support/tap-control';

function readStorage() {
  return Object.fromEntries(
    Object.entries(localStorage).map(([key, text]) => [key, JSON.parse(text)]),
  );
}

test('moves the demo data to a fresh install through a backup file', async ({ page }) => {
  await openApp(page, { route: '/settings?demo' });
  const expectedStorage = await page.evaluate(readStorage);
  const download = page.waitForEvent('download');
  await tapButton(page, 'Export a backup');
  const backupPath = await (await download).path();
  await page.evaluate(() => localStorage.clear());

  await page.goto('/backup-import');
  await chooseFile(page, backupPath);
  await tapButton(page, 'Restore backup');

  await expect(page.getByRole('button', { name: /^Everyday/ })).toBeVisible();
  expect(await page.evaluate(readStorage)).toEqual(expectedStorage);
});
