import { test } from '@playwright/test';

import { createStorageEntries } from '@/persistence/storage-entries';
import { buildState } from '@testing/builders';
import { buildNumberedDashboards } from '@testing/dashboard-builders';

import { captureState } from '../support/capture-state';
import { DEMO_ENTRIES } from '../support/demo-state';
import { openApp } from '../support/open-app';
import { tapButton } from '../support/tap-control';
import { startTouch } from '../support/touch';

test('switcher', async ({ page }) => {
  await openApp(page, { storageEntries: DEMO_ENTRIES });
  await tapButton(page, /switch dashboard/);
  await captureState(page, 'dashboards-list');
  await tapButton(page, 'Edit');
  await captureState(page, 'dashboards-editing');
  const touch = await startTouch(page.getByTestId('drag-handle-trip'), 300);
  await touch.moveTouch({ deltaY: -100 });
  await captureState(page, 'dashboards-mid-drag');
  await touch.endTouch();
  await tapButton(page, 'Edit Cooking');
  await captureState(page, 'dashboards-rename');
});

test('new dashboard', async ({ page }) => {
  await openApp(page);
  await tapButton(page, /switch dashboard/);
  await tapButton(page, 'Edit');
  await captureState(page, 'dashboards-only-one');
  await tapButton(page, 'Done');
  await tapButton(page, 'New dashboard');
  await captureState(page, 'dashboards-create');
  await tapButton(page, 'Create dashboard');
  await captureState(page, 'dashboards-name-error');
  await tapButton(page, 'Kitchen');
  await captureState(page, 'dashboards-create-kitchen');
  await tapButton(page, 'Create dashboard');
  await captureState(page, 'dashboards-created');
});

test('20 dashboards', async ({ page }) => {
  const state = buildState({ dashboards: buildNumberedDashboards(20) });
  await openApp(page, { storageEntries: createStorageEntries(state) });
  await tapButton(page, /switch dashboard/);
  await captureState(page, 'dashboards-20');
});
