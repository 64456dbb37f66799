import { test } from '@playwright/test';

import { CARD_SIZES } from '@/domain/dashboards/card';
import { createStorageEntries } from '@/persistence/storage-entries';
import {
  buildConverterCard,
  buildDashboard,
  buildReading,
  buildState,
  buildTracker,
  buildTrackerCard,
} from '@testing/builders';
import { buildNumberedCards } from '@testing/dashboard-builders';

import { captureState } from '../support/capture-state';
import { getCard, openCardMenu } from '../support/dashboard';
import { DEMO_ENTRIES } from '../support/demo-state';
import { openApp } from '../support/open-app';
import { tapButton } from '../support/tap-control';
import { startTouch } from '../support/touch';

test('empty', async ({ page }) => {
  await openApp(page);
  await captureState(page, 'dashboard-empty');
  await tapButton(page, 'Start from a template');
  await captureState(page, 'dashboard-templates');
  await tapButton(page, 'Fitness');
  await captureState(page, 'dashboard-templates-scrolled');
  await tapButton(page, 'Use Fitness');
  await captureState(page, 'dashboard-fitness-template');
});

test('arranging cards', async ({ page }) => {
  await openApp(page, { storageEntries: DEMO_ENTRIES });
  await captureState(page, 'dashboard-cards');

  await tapButton(page, 'Edit');
  await captureState(page, 'dashboard-reorder-mode');
  const touch = await startTouch(getCard(page, 'Volume'), 600);
  await touch.moveTouch({ deltaX: -130, deltaY: 50 });
  await captureState(page, 'dashboard-mid-drag');
  await touch.endTouch();
  await tapButton(page, 'Done');

  await openCardMenu(page, 'Oven');
  await captureState(page, 'dashboard-card-menu');
  await tapButton(page, 'Move to dashboard');
  await captureState(page, 'dashboard-move-card');
  await tapButton(page, 'Back');
  await tapButton(page, 'Remove');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await captureState(page, 'dashboard-undo-toast');
  await page.evaluate('window.isStorageFull = true');
  await tapButton(page, 'Undo');
  await captureState(page, 'dashboard-failed-save');
});

test('tracker cards', async ({ page }) => {
  await openApp(page, { storageEntries: DEMO_ENTRIES });
  await getCard(page, '5K time').scrollIntoViewIfNeeded();
  await captureState(page, 'dashboard-mixed-cards');
  await tapButton(page, /switch dashboard/);
  await tapButton(page, /^Fitness/);
  await captureState(page, 'dashboard-tracker-cards');
});

test('trackers with few readings', async ({ page }) => {
  const trackers = ['None', 'One', 'Old'].map((name) => buildTracker({ id: name, name }));
  const state = buildState({
    trackers,
    readings: [
      buildReading({ trackerId: 'One', takenAt: '2027-01-09T07:00:00Z' }),
      buildReading({ trackerId: 'Old', takenAt: '2026-03-01T07:00:00Z', valueBase: 82 }),
      buildReading({ trackerId: 'Old', takenAt: '2026-04-01T07:00:00Z' }),
    ],
    cards: trackers.map(({ id }, sortIndex) =>
      buildTrackerCard({ id, trackerId: id, sortIndex, size: id === 'Old' ? 'large' : 'small' }),
    ),
  });
  await openApp(page, { storageEntries: createStorageEntries(state) });
  await captureState(page, 'dashboard-few-readings');
});

test('longest names and values', async ({ page }) => {
  const longCards = CARD_SIZES.map((size, sizeIndex) =>
    buildConverterCard({
      id: size,
      size,
      sortIndex: sizeIndex + 1,
      title: 'Weight of the Wembley woodwork',
      value: 987654321.123,
      toUnitId: 'stone-pound',
    }),
  );
  const state = buildState({
    dashboards: [buildDashboard({ name: 'Weekend woodworking with Wilma' })],
    cards: [
      buildConverterCard({
        value: 0,
        fromUnitId: 'mile-per-us-gallon',
        toUnitId: 'liter-per-100-kilometers',
      }),
      ...longCards,
    ],
  });
  await openApp(page, { storageEntries: createStorageEntries(state) });
  await captureState(page, 'dashboard-longest');
});

test('40 cards', async ({ page }) => {
  const state = buildState({ cards: buildNumberedCards(Array(40).fill('small')) });
  await openApp(page, { storageEntries: createStorageEntries(state) });
  await tapButton(page, 'Add card');
  await captureState(page, 'dashboard-full');
  await tapButton(page, 'OK');
  await openCardMenu(page, 'Card 40');
  await tapButton(page, 'Duplicate');
  await captureState(page, 'dashboard-40-cards');
});

test('200% text', async ({ page }) => {
  await openApp(page, { route: '/?fontScale=2', storageEntries: DEMO_ENTRIES });
  await captureState(page, 'dashboard-large-text');
  await openCardMenu(page, 'Oven');
  await captureState(page, 'dashboard-large-text-menu');
  await tapButton(page, 'Edit');
  await captureState(page, 'dashboard-large-text-card-editor');
  await tapButton(page, 'Close');
  await tapButton(page, /switch dashboard/);
  await tapButton(page, 'Edit');
  await captureState(page, 'dashboard-large-text-switcher');
});
