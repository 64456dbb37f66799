import { test } from '@playwright/test';

import { createStorageEntries } from '@/persistence/storage-entries';
import { buildConverterCard, buildState } from '@testing/builders';
import { parseKeySequence } from '@testing/key-sequence';

import { captureState } from '../support/capture-state';
import { openApp } from '../support/open-app';
import { tapButton, tapControl } from '../support/tap-control';

async function openConverter(page, cardOverrides, query = '') {
  const storageEntries = createStorageEntries(
    buildState({ cards: [buildConverterCard(cardOverrides)] }),
  );
  await openApp(page, { route: `/converter/card-1${query}`, storageEntries });
}

async function pressKeys(page, keySequence) {
  for (const { label } of parseKeySequence(keySequence)) {
    await tapButton(page, label);
  }
}

test('compound fields', async ({ page }) => {
  await openConverter(page, { value: 72, fromUnitId: 'foot-inch', toUnitId: 'centimeter' });
  await captureState(page, 'converter-compound-upper');
  await pressKeys(page, '5→11');
  await captureState(page, 'converter-compound-lower');
  await tapButton(page, 'Copy centimetres');
  await captureState(page, 'converter-copied');
});

test('limits', async ({ page }) => {
  await openConverter(page, { value: 350, fromUnitId: 'fahrenheit', toUnitId: 'celsius' });
  await pressKeys(page, '±500');
  await captureState(page, 'converter-absolute-zero');
  await pressKeys(page, 'C123456789012');
  await captureState(page, 'converter-12-digits');
});

test('pickers and ingredients', async ({ page }) => {
  await openConverter(page, { value: 1, fromUnitId: 'us-cup', toUnitId: 'milliliter' });
  await captureState(page, 'converter-simple');
  await tapButton(page, 'To unit: Millilitres');
  await captureState(page, 'converter-unit-picker');
  await page.getByLabel('Search units').fill('furlong');
  await captureState(page, 'converter-no-match');
  await tapButton(page, 'Close');
  await tapButton(page, 'Add ingredient');
  await captureState(page, 'converter-ingredient-picker');
  await tapControl(page, 'radio', 'Plain flour');
  await pressKeys(page, '1/');
  await captureState(page, 'converter-fraction-choices');
});

test('fractional inches', async ({ page }) => {
  await openConverter(page, {
    value: 2930,
    fromUnitId: 'millimeter',
    toUnitId: 'foot-fractional-inch',
  });
  await captureState(page, 'converter-fraction-result');
  await tapButton(page, /^about/);
  await captureState(page, 'converter-tape-measure');
});

test('pace', async ({ page }) => {
  await openConverter(page, {
    value: 305,
    fromUnitId: 'pace-per-kilometer',
    toUnitId: 'kilometer-per-hour',
  });
  await captureState(page, 'converter-pace');
  await pressKeys(page, 'C');
  await captureState(page, 'converter-no-value');
});

test('no card', async ({ page }) => {
  await openApp(page, { route: '/quick-convert' });
  await tapButton(page, 'Fuel economy');
  await captureState(page, 'converter-no-card');
  await tapButton(page, 'Close');
  await tapButton(page, 'Volume');
  await captureState(page, 'converter-no-card-volume');
});

test('200% text', async ({ page }) => {
  await openConverter(
    page,
    { value: 176.4, fromUnitId: 'stone-pound', toUnitId: 'kilogram' },
    '?fontScale=2',
  );
  await captureState(page, 'converter-large-text');
  await tapButton(page, 'To unit: Kilograms');
  await captureState(page, 'converter-large-text-picker');
});
