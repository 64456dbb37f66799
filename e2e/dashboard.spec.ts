import { expect, test, type Page } from '@playwright/test';

import type { CardSize } from '@/domain/dashboards/card';
import { createStorageEntries } from '@/persistence/storage-entries';
import { buildState } from '@testing/builders';
import { buildNumberedCards, buildNumberedDashboards } from '@testing/dashboard-builders';

import { getCard, openCardMenu } from './support/dashboard';
import { openApp } from './support/open-app';
import { tapButton } from './support/tap-control';
import { dragByTouch, startTouch } from './support/touch';

const HOLD_DURATION_MS = 700;

async function openDashboard(page: Page, sizes: CardSize[]) {
  const state = buildState({ cards: buildNumberedCards(sizes) });
  await openApp(page, { storageEntries: createStorageEntries(state) });
  await expect(page.getByTestId('dashboard-card')).toHaveCount(sizes.length);
}

function getTitles(page: Page) {
  return page.getByTestId('dashboard-card').getByText(/^Card \d+$/);
}

async function getCardBoxes(page: Page) {
  const cards = await page.getByTestId('dashboard-card').all();
  return Promise.all(cards.map((card) => card.boundingBox()));
}

test('acceptance check 6: a duplicate dragged to the first position survives a reload', async ({
  page,
}) => {
  await openDashboard(page, ['wide', 'large', 'small']);
  await openCardMenu(page, 'Card 3');
  await tapButton(page, 'Duplicate');
  await expect(getTitles(page)).toHaveText(['Card 1', 'Card 2', 'Card 3', 'Card 3']);
  await tapButton(page, 'Edit');

  await dragByTouch(getCard(page, 'Card 3').last(), {
    deltaX: -185,
    deltaY: -500,
    holdDurationMs: HOLD_DURATION_MS,
  });
  await tapButton(page, 'Done');
  await page.reload();

  await expect(getTitles(page)).toHaveText(['Card 3', 'Card 1', 'Card 2', 'Card 3']);
});

test('a large card can be dragged past a row of small cards', async ({ page }) => {
  await openDashboard(page, ['large', 'small', 'small', 'wide']);
  await tapButton(page, 'Edit');

  await dragByTouch(getCard(page, 'Card 1'), { deltaY: 170, holdDurationMs: HOLD_DURATION_MS });

  await expect(getTitles(page)).toHaveText(['Card 2', 'Card 3', 'Card 1', 'Card 4']);
});

test('cards have the same positions in and out of reorder mode', async ({ page }) => {
  await openDashboard(page, ['small', 'large', 'small', 'small', 'wide']);
  const expectedBoxes = await getCardBoxes(page);

  await tapButton(page, 'Edit');
  await page.getByRole('button', { name: 'Done' }).waitFor();

  expect(await getCardBoxes(page)).toEqual(expectedBoxes);
});

test('holding a dragged card at the bottom edge scrolls the grid', async ({ page }) => {
  await openDashboard(page, Array(8).fill('wide'));
  await tapButton(page, 'Edit');

  const touch = await startTouch(getCard(page, 'Card 1'), HOLD_DURATION_MS);
  await touch.moveTouch({ deltaY: 540 });

  await expect(getCard(page, 'Card 8')).toBeInViewport();
});

test('a new card scrolls into view', async ({ page }) => {
  await openDashboard(page, Array(8).fill('wide'));

  for (const buttonName of ['Add card', 'Length', 'Choose size', 'Add card']) {
    await tapButton(page, buttonName);
  }

  await expect(getCard(page, 'Length')).toBeInViewport({ ratio: 1 });
});

test('a dashboard is moved by dragging its handle', async ({ page }) => {
  const state = buildState({ dashboards: buildNumberedDashboards(3) });
  await openApp(page, { route: '/dashboards', storageEntries: createStorageEntries(state) });
  await tapButton(page, 'Edit');

  await dragByTouch(page.getByTestId('drag-handle-dashboard-3'), {
    deltaY: -150,
    holdDurationMs: HOLD_DURATION_MS,
  });

  await expect(page.getByLabel(/^Edit Dashboard/)).toContainText([
    'Dashboard 3',
    'Dashboard 1',
    'Dashboard 2',
  ]);
});
