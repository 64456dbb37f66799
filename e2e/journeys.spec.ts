import { expect, test, type Page } from '@playwright/test';

import { chooseFile } from './support/choose-file';
import { getCard } from './support/dashboard';
import { openApp } from './support/open-app';
import { tapButton, tapControl } from './support/tap-control';

async function tapButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await tapButton(page, name);
  }
}

async function addWeightTracker(page: Page) {
  await tapButton(page, 'Add card');
  await tapControl(page, 'radio', 'Tracker');
  await tapButtons(page, 'Choose size', 'Add card');
}

test.beforeEach(({ page }) => openApp(page));

test.describe('en-GB', () => {
  test('converts the cups of flour in a US recipe to grams', async ({ page }) => {
    await tapButtons(page, 'Start from a template', 'Kitchen', 'Use Kitchen');

    await tapButtons(page, /^Plain flour: /, '2', 'Fraction', '1/4', 'Close');

    await expect(getCard(page, 'Plain flour')).toContainText('281.25');
  });

  test('restores a backup on a second phone', async ({ page, browser }) => {
    await addWeightTracker(page);
    await tapButtons(page, 'Add reading to Weight', '1', '2', 'Next field', '8', 'Save');
    const download = page.waitForEvent('download');
    await tapButtons(page, 'Settings', 'Export a backup');
    const secondPage = await browser.newPage();
    await openApp(secondPage);

    await tapButtons(secondPage, 'Settings', 'Import a backup');
    await chooseFile(secondPage, await (await download).path());
    await tapButton(secondPage, 'Restore backup');

    await expect(secondPage.getByLabel(/^Weight: 12 stones 8 pounds/)).toBeVisible();
    await secondPage.close();
  });
});

test.describe('en-US', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/New_York' });

  test('converts a road distance on a dashboard for a trip', async ({ page }) => {
    await tapButtons(page, /switch dashboard/, 'New dashboard', 'Travel', 'Create dashboard');

    await tapButtons(page, /^Distance: /, 'Swap units', '3', '1', '3', 'Close');

    await expect(page.getByLabel('Distance: 313 kilometres is 194.49 miles')).toBeVisible();
  });

  test('adds the length of a shelf as a card from a converter with no card', async ({ page }) => {
    await tapButton(page, 'Convert anything');
    await page.getByPlaceholder('Convert anything').fill('30 in to mm');

    await tapButtons(page, 'Open', '3', '0', 'Fraction', '3/8', 'Add card');

    await expect(page.getByLabel('Length: 30 3/8 inches is 771.53 millimetres')).toBeVisible();
  });
});

test.describe('de-DE', () => {
  test.use({ locale: 'de-DE', timezoneId: 'Europe/Berlin' });

  test('shows progress after a backdated reading, a correction and a goal', async ({ page }) => {
    await addWeightTracker(page);

    await tapButtons(page, 'Add reading to Weight', '8', '2', 'Date: Today', 'December', 'Save');
    await tapButtons(page, 'Add reading to Weight', '8', '0', '5', 'Save');
    await tapButtons(page, /^Weight: 805 /, /^Latest reading: /);
    await tapButtons(page, '8', '0', 'Decimal point', '5', 'Save');
    await tapButtons(page, 'Set a goal', '7', '8', 'Save');

    await expect(page.getByText('1,5 kg since 9 Dec 2026')).toBeVisible();
    await expect(page.getByText('2,5 kg to go')).toBeVisible();
  });

  test('charts the history in a CSV file', async ({ page }) => {
    await tapButtons(page, 'Settings', 'Import CSV');

    await chooseFile(page, 'src/domain/csv/fixtures/spreadsheet-decimal-comma.csv');
    await tapButtons(page, 'Weight, New tracker', 'Import 2 readings');

    await expect(page.getByRole('img', { name: /^Chart of 2 readings/ })).toBeVisible();
  });
});
