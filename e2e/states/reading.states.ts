import { test } from '@playwright/test';

import { captureState } from '../support/capture-state';
import {
  openTracker,
  RUN_TIME_READINGS,
  RUN_TIME_TRACKER,
  WEIGHT_READINGS,
} from '../support/open-tracker';
import { tapButton } from '../support/tap-control';

const ROUTE = '/reading-editor?trackerId=tracker-1';
const FULL_NOTE = 'Weighed after a long weekend away, on the hotel’s scales, in socks. '
  .repeat(5)
  .slice(0, 280);

test('new reading', async ({ page }) => {
  await openTracker(page, { route: ROUTE, readings: WEIGHT_READINGS.slice(-5, -1) });
  await captureState(page, 'reading-new');
  await tapButton(page, /^Date:/);
  await captureState(page, 'reading-date-picker');
  await tapButton(page, /^Time:/);
  const hourWheel = page.getByRole('group', { name: 'Hour' });
  await hourWheel.getByRole('button', { name: '11' }).click();
  await captureState(page, 'reading-future-date');
  await hourWheel.getByRole('button', { name: '09' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(FULL_NOTE);
  await page.getByText('280/280').scrollIntoViewIfNeeded();
  await captureState(page, 'reading-full-note');
});

test('edit in stones', async ({ page }) => {
  await openTracker(page, {
    route: `${ROUTE}&readingId=weight-1`,
    tracker: { displayUnitId: 'stone-pound' },
  });
  await tapButton(page, 'Pounds field');
  await captureState(page, 'reading-edit-compound');
});

test('run time', async ({ page }) => {
  await openTracker(page, { route: ROUTE, tracker: RUN_TIME_TRACKER, readings: RUN_TIME_READINGS });
  await captureState(page, 'reading-run-time');
});

test('first reading at large text', async ({ page }) => {
  await openTracker(page, { route: `${ROUTE}&fontScale=2`, readings: [] });
  await tapButton(page, 'Save');
  await captureState(page, 'reading-missing-value-large-text');
});
