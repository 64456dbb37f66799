import { test } from '@playwright/test';

import { captureState } from '../support/capture-state';
import { DEMO_ENTRIES } from '../support/demo-state';
import { openApp } from '../support/open-app';
import { tapButton, tapControl } from '../support/tap-control';

test('one corrupt tracker', async ({ page }) => {
  const storageEntries = { ...DEMO_ENTRIES, 'tracker:waist': '{"schemaVer' };
  await openApp(page, { route: '/settings', storageEntries });
  await captureState(page, 'recovery-corrupt');
  await tapButton(page, 'Continue');
  await page.getByText('About and privacy').scrollIntoViewIfNeeded();
  await captureState(page, 'recovery-archive');
});

test('nothing readable', async ({ page }) => {
  await openApp(page, { storageEntries: { main: '{"schemaVer' } });
  await captureState(page, 'recovery-unreadable');
});

test('data from a newer version', async ({ page }) => {
  await openApp(page, { storageEntries: { main: '{"schemaVersion":99}' } });
  await captureState(page, 'recovery-newer-version');
});

test('rendering error', async ({ page }) => {
  await openApp(page, { route: '/settings' });
  // The example under "Decimal places" calls this while it renders.
  await page.evaluate(`
    console.error = () => {};
    Number.prototype.toExponential = () => { throw new Error('Injected rendering error'); };
    undefined;
  `);
  await tapControl(page, 'radio', '2 decimal places');
  await captureState(page, 'recovery-rendering-error');
});

test('failed save', async ({ page }) => {
  await openApp(page, { route: '/settings?storageFull', storageEntries: DEMO_ENTRIES });
  await tapControl(page, 'switch', 'Haptics');
  await tapButton(page, 'Back');
  await captureState(page, 'save-failed');
  await tapButton(page, /^Oven/);
  await captureState(page, 'save-failed-converter');
  await tapButton(page, 'Close');
  await page
    .getByRole('button', { name: /^Add reading/ })
    .first()
    .click();
  await captureState(page, 'save-failed-sheet');
});
