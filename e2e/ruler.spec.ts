import { expect, test } from '@playwright/test';

import { createStorageEntries } from '@/persistence/storage-entries';
import { buildConverterCard, buildState } from '@testing/builders';

import { openApp } from './support/open-app';
import { dragByTouch } from './support/touch';

/** Three ticks of 12 points, after the 6 points that activate the gesture. */
const THREE_STEP_DISTANCE = 43;

test.beforeEach(async ({ page }) => {
  const cards = ['First', 'Second', 'Third', 'Fourth'].map((title, sortIndex) =>
    buildConverterCard({ id: title, title, sortIndex, size: 'large', value: 20 }),
  );
  await openApp(page, { storageEntries: createStorageEntries(buildState({ cards })) });
});

test('a sideways drag on the ruler changes the value, which survives a reload', async ({
  page,
}) => {
  const changedCard = page.getByRole('button', { name: 'First: 20.3 kilograms is 44.75 pounds' });

  await dragByTouch(page.getByRole('slider').first(), { deltaX: -THREE_STEP_DISTANCE });
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('20.3');
  await page.reload();

  await expect(changedCard).toBeVisible();
});

test('a vertical drag on the ruler scrolls the dashboard and keeps the value', async ({ page }) => {
  const card = page.getByRole('button', { name: 'First: 20 kilograms' });
  const initialBox = await card.boundingBox();

  await dragByTouch(page.getByRole('slider').first(), { deltaY: -150 });

  await expect.poll(async () => (await card.boundingBox()).y).toBeLessThan(initialBox.y - 100);
});

test('a drag on the ruler does not open the card', async ({ page }) => {
  await dragByTouch(page.getByRole('slider').first(), { deltaX: -THREE_STEP_DISTANCE });
  await dragByTouch(page.getByRole('slider').first(), { deltaY: -40 });

  await expect(page).toHaveURL('/');
});
