import { test, type Page } from '@playwright/test';

import { captureState } from '../support/capture-state';
import {
  openTracker,
  RUN_TIME_READINGS,
  RUN_TIME_TRACKER,
  WEIGHT_READINGS,
} from '../support/open-tracker';
import { dragByTouch } from '../support/touch';

async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('five years', async ({ page }) => {
  await openTracker(page, {
    tracker: { isProjectionEnabled: true, projectionHorizon: '2w', goalValueBase: 77 },
  });
  await captureState(page, 'tracker-projection');
  await dragByTouch(page.getByRole('img', { name: /^Chart/ }), {
    holdDurationMs: 500,
    deltaX: -30,
  });
  await captureState(page, 'tracker-point-selected');
  await page.getByRole('radio', { name: 'All time' }).click();
  await captureState(page, 'tracker-five-years');
  await page.getByRole('radio', { name: '1 year' }).click();
  await page.getByRole('button', { name: 'Earlier period' }).click();
  await captureState(page, 'tracker-earlier-year');
  await scrollToText(page, 'Lowest');
  await captureState(page, 'tracker-goal-and-list');
  await page.getByRole('button', { name: 'Tracker menu' }).click();
  await captureState(page, 'tracker-menu');
  await page.getByRole('button', { name: 'Edit tracker' }).click();
  await captureState(page, 'tracker-editor');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^Goal:/ }).click();
  await captureState(page, 'tracker-goal-editor');
});

test('stones without the trend', async ({ page }) => {
  await openTracker(page, {
    tracker: { displayUnitId: 'stone-pound', isTrendEnabled: false, goalValueBase: 69.85322498 },
  });
  await captureState(page, 'tracker-stones');
  await page.getByRole('button', { name: /^Display unit/ }).click();
  await captureState(page, 'tracker-unit-picker');
});

test('run times', async ({ page }) => {
  await openTracker(page, { tracker: RUN_TIME_TRACKER, readings: RUN_TIME_READINGS });
  await page.getByRole('radio', { name: '3 months' }).click();
  await captureState(page, 'tracker-run-time');
});

test('no readings', async ({ page }) => {
  await openTracker(page, { readings: [] });
  await captureState(page, 'tracker-empty');
});

test('one reading', async ({ page }) => {
  await openTracker(page, { readings: WEIGHT_READINGS.slice(-1) });
  await captureState(page, 'tracker-one-reading');
});

test('only old readings', async ({ page }) => {
  await openTracker(page, { readings: WEIGHT_READINGS.slice(-200, -150) });
  await captureState(page, 'tracker-empty-range');
  await scrollToText(page, 'Lowest');
  await captureState(page, 'tracker-projection-disabled');
});

test('large text', async ({ page }) => {
  await openTracker(page, {
    route: '/tracker/tracker-1?fontScale=2',
    tracker: {
      name: 'Morning weight, bathroom scale',
      displayUnitId: 'stone-pound',
      isProjectionEnabled: true,
      goalValueBase: 77,
    },
  });
  await captureState(page, 'tracker-large-text');
  await scrollToText(page, 'Lowest');
  await captureState(page, 'tracker-large-text-list');
});

test('category of a custom tracker', async ({ page }) => {
  await openTracker(page, { route: '/', readings: [] });
  await page.getByRole('button', { name: 'Add card' }).first().click();
  await page.getByRole('radio', { name: 'Tracker', exact: true }).click();
  await page.getByRole('button', { name: 'New tracker' }).click();
  await page.getByRole('button', { name: 'Custom' }).click();
  await page.getByRole('button', { name: /^Category/ }).click();
  await captureState(page, 'tracker-category-picker');
});
