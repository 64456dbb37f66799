import { test } from '@playwright/test';

import { captureState } from '../support/capture-state';
import { openApp } from '../support/open-app';
import { tapButton } from '../support/tap-control';

const QUERIES_BY_STATE = {
  'one-match': `5'11" in cm`,
  'several-matches': '1 pint',
  ingredient: '1 1/2 cups self-raising flour',
  'assumed-word': '29 mm to frac',
  'longest-value': '999999999999 nautical miles to feet and fractional inches',
  'undefined-value': '0 km/h to pace',
  'missing-unit': '180',
  'missing-ingredient': '2 cups to g',
  'no-match': '5 bananas',
  'category-mismatch': '5 kg to miles',
  'below-absolute-zero': '-300c',
  'too-large': '2e15 km',
};

test('quick convert', async ({ page }) => {
  await openApp(page, { route: '/quick-convert' });
  const field = page.getByRole('textbox', { name: 'Convert anything' });
  await captureState(page, 'quick-convert-empty');

  for (const [stateName, query] of Object.entries(QUERIES_BY_STATE)) {
    await field.fill(query);
    await captureState(page, `quick-convert-${stateName}`);
  }

  await field.fill('2/3 cup sugar');
  await tapButton(page, 'Add card');
  await captureState(page, 'quick-convert-card-added');
});

test('quick convert at 200% text', async ({ page }) => {
  await openApp(page, { route: '/quick-convert?fontScale=2' });
  const field = page.getByRole('textbox', { name: 'Convert anything' });
  await page.getByRole('button', { name: 'Temperature' }).scrollIntoViewIfNeeded();
  await captureState(page, 'quick-convert-large-text-empty');

  await field.fill('1 pint');
  await captureState(page, 'quick-convert-large-text-matches');

  await field.fill('5 bananas');
  await captureState(page, 'quick-convert-large-text-no-match');
});
