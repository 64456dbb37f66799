import { test, type Page } from '@playwright/test';

import { captureState } from '../support/capture-state';
import {
  openTracker,
  RUN_TIME_READINGS,
  RUN_TIME_TRACKER,
  WEIGHT_READINGS,
} from '../support/open-tracker';
import { tapButton, tapControl } from '../support/tap-control';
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
  await tapControl(page, 'radio', 'All time');
  await captureState(page, 'tracker-five-years');
  await tapControl(page, 'radio', '1 year');
  await tapButton(page, 'Earlier period');
  await captureState(page, 'tracker-earlier-year');
  await scrollToText(page, 'Lowest');
  await captureState(page, 'tracker-goal-and-list');
  await tapButton(page, 'Tracker menu');
  await captureState(page, 'tracker-menu');
  await tapButton(page, 'Edit tracker');
  await captureState(page, 'tracker-editor');
  await tapButton(page, 'Close');
  await tapButton(page, /^Goal:/);
  await captureState(page, 'tracker-goal-editor');
});

test('stones without the trend', async ({ page }) => {
  await openTracker(page, {
    tracker: { displayUnitId: 'stone-pound', isTrendEnabled: false, goalValueBase: 69.85322498 },
  });
  await captureState(page, 'tracker-stones');
  await tapButton(page, /^Display unit/);
  await captureState(page, 'tracker-unit-picker');
});

test('run times', async ({ page }) => {
  await openTracker(page, { tracker: RUN_TIME_TRACKER, readings: RUN_TIME_READINGS });
  await tapControl(page, 'radio', '3 months');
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
  await captureState(page, 'tracker-old-readings');
  await tapControl(page, 'radio', '1 month');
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
  await tapControl(page, 'radio', 'Tracker');
  await tapButton(page, 'New tracker');
  await tapButton(page, 'Custom');
  await tapButton(page, /^Category/);
  await captureState(page, 'tracker-category-picker');
});
