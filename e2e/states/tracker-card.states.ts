import { test, type Page } from '@playwright/test';

import type { CardSize } from '@/domain/dashboards/card';
import type { Reading } from '@/domain/trackers/reading';
import type { Tracker } from '@/domain/trackers/tracker';
import { createStorageEntries } from '@/persistence/storage-entries';

import { buildState, buildTracker, buildTrackerCard } from '../../testing/builders';
import { captureState } from '../support/capture-state';
import { openApp } from '../support/open-app';
import { WEIGHT_READINGS } from '../support/open-tracker';

const CARD_SIZES: CardSize[] = ['small', 'small', 'large', 'wide'];
const LONGEST_TRACKER = {
  name: 'Morning weight, bathroom scale',
  displayUnitId: 'stone-pound',
} as const;

async function openCards(
  page: Page,
  readings: Reading[],
  tracker: Partial<Tracker> = {},
  route = '/',
): Promise<void> {
  const state = buildState({
    trackers: [buildTracker({ id: 'weight', name: 'My weight', isTrendEnabled: true, ...tracker })],
    cards: CARD_SIZES.map((size, sortIndex) =>
      buildTrackerCard({ id: `card-${sortIndex}`, trackerId: 'weight', size, sortIndex }),
    ),
    readings,
  });
  await openApp(page, { route, storageEntries: createStorageEntries(state) });
}

test('five years', async ({ page }) => {
  await openCards(page, WEIGHT_READINGS, { goalValueBase: 77 });
  await captureState(page, 'tracker-card-sizes');
});

test('no readings', async ({ page }) => {
  await openCards(page, []);
  await captureState(page, 'tracker-card-empty');
});

test('one reading', async ({ page }) => {
  await openCards(page, WEIGHT_READINGS.slice(-1));
  await captureState(page, 'tracker-card-one-reading');
});

test('only old readings, with the longest name', async ({ page }) => {
  await openCards(page, WEIGHT_READINGS.slice(-200, -150), LONGEST_TRACKER);
  await captureState(page, 'tracker-card-old-readings');
});

test('large text', async ({ page }) => {
  await openCards(page, WEIGHT_READINGS, LONGEST_TRACKER, '/?fontScale=2');
  await captureState(page, 'tracker-card-large-text');
});
