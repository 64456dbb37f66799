import { expect, test } from '@playwright/test';

import { buildReading } from '../testing/builders';
import { openTracker } from './support/open-tracker';
import { dragByTouch, startTouch } from './support/touch';

const HOLD_DURATION_MS = 500;
const READINGS = [
  buildReading({ takenAt: '2026-12-12T07:00:00Z', valueBase: 82 }),
  buildReading({ takenAt: '2026-12-26T08:15:00Z', valueBase: 83.4, note: 'Boxing Day' }),
  buildReading({ takenAt: '2027-01-09T07:12:00Z', valueBase: 80 }),
];

test('touching and holding the chart shows the value, date and note of a reading', async ({
  page,
}) => {
  await openTracker(page, { readings: READINGS });

  await startTouch(page.getByRole('img', { name: /^Chart/ }), HOLD_DURATION_MS);

  await expect(page.getByRole('button', { name: /^Selected reading/ })).toHaveAccessibleName(
    'Selected reading: 83.4 kilograms, 26 Dec 2026, 08:15, Boxing Day',
  );
});

test('sliding a held touch selects the next reading', async ({ page }) => {
  await openTracker(page, { readings: READINGS });

  await dragByTouch(page.getByRole('img', { name: /^Chart/ }), {
    holdDurationMs: HOLD_DURATION_MS,
    deltaX: 120,
  });

  await expect(page.getByRole('button', { name: /^Selected reading/ })).toHaveAccessibleName(
    'Selected reading: 80 kilograms, Today, 07:12',
  );
});

test('a swipe that starts on the chart scrolls the screen', async ({ page }) => {
  await openTracker(page);

  await dragByTouch(page.getByRole('img', { name: /^Chart/ }), { deltaY: -340 });

  await expect(page.getByRole('radio', { name: 'All time' })).not.toBeInViewport();
});

test('scrolling to the end of the list reaches the oldest of five years of readings', async ({
  page,
}) => {
  await openTracker(page);
  await page.mouse.move(200, 400);

  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(page.getByRole('button', { name: /11 Jan 2022/ })).toBeInViewport({
      timeout: 500,
    });
  }).toPass({ timeout: 30_000 });
});
