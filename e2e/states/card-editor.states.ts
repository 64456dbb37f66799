import { test } from '@playwright/test';

import { captureState } from '../support/capture-state';
import { getCard, openCardMenu } from '../support/dashboard';
import { DEMO_ENTRIES } from '../support/demo-state';
import { openApp } from '../support/open-app';
import { tapButton, tapControl } from '../support/tap-control';

test('fresh install', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Add card');
  await captureState(page, 'card-editor-category');
  await tapButton(page, 'Volume');
  await captureState(page, 'card-editor-units');
  await tapButton(page, 'Ingredient: None');
  await tapControl(page, 'radio', 'Plain flour');
  await captureState(page, 'card-editor-ingredient');
  await tapButton(page, 'Choose size');
  for (const sizeName of ['Small', 'Wide', 'Large']) {
    await tapButton(page, sizeName);
    await captureState(page, `card-editor-size-${sizeName.toLowerCase()}`);
  }
  await tapButton(page, 'Add card');

  await getCard(page, 'Plain flour').waitFor();
  await tapButton(page, 'Add card');
  await tapControl(page, 'radio', 'Tracker');
  await captureState(page, 'card-editor-no-trackers');
  await tapButton(page, 'Custom');
  await tapButton(page, 'Choose size');
  await captureState(page, 'card-editor-tracker-name-error');
});

test('existing data', async ({ page }) => {
  await openApp(page, { storageEntries: DEMO_ENTRIES });
  await openCardMenu(page, 'Oven');
  await tapButton(page, 'Edit');
  await page.getByText('Edit card').waitFor();
  await captureState(page, 'card-editor-edit');
  await tapButton(page, 'Close');
  await tapButton(page, 'Add card');
  await tapControl(page, 'radio', 'Tracker');
  await captureState(page, 'card-editor-trackers');
  await tapButton(page, 'New tracker');
  await captureState(page, 'card-editor-new-tracker');
  await tapButton(page, 'Back');
  await tapButton(page, /^My weight, /);
  await tapButton(page, 'Large');
  await captureState(page, 'card-editor-tracker-size');
});
