import { test, type Page } from '@playwright/test';

import { createBackupFile } from '@/persistence/create-backup-file';
import { createStorageEntries } from '@/persistence/storage-entries';
import { buildConverterCard, buildDashboard, buildState, buildTracker } from '@testing/builders';

import { captureState } from '../support/capture-state';
import { chooseFile } from '../support/choose-file';
import { DEMO_STATE } from '../support/demo-state';
import { openApp } from '../support/open-app';
import { tapButton, tapControl } from '../support/tap-control';

const BACKUP_TEXT = createBackupFile(DEMO_STATE, new Date('2027-01-09T08:15:00Z')).text;

async function chooseBackupFile(page: Page, content: string | Buffer) {
  await chooseFile(page, {
    name: 'units-backup-2027-01-09.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}

test('settings, trackers and about', async ({ page }) => {
  const tracker = buildTracker({ id: 'dog', name: 'Biscuit, our very large puppy' });
  const state = { ...DEMO_STATE, trackers: [...DEMO_STATE.trackers, tracker] };
  await openApp(page, { route: '/settings', storageEntries: createStorageEntries(state) });
  await captureState(page, 'settings');
  await tapControl(page, 'radio', '2 decimal places');
  await tapControl(page, 'switch', 'Haptics');
  await captureState(page, 'settings-changed');

  await tapButton(page, 'All trackers');
  await captureState(page, 'settings-trackers');
  await tapButton(page, 'Edit');
  await captureState(page, 'settings-trackers-edit');
  await tapButton(page, 'Back');

  await tapButton(page, 'About and privacy');
  await captureState(page, 'settings-about');
  await page.getByText('exact legal definitions').scrollIntoViewIfNeeded();
  await captureState(page, 'settings-privacy');
  await tapButton(page, 'Back');

  await tapButton(page, 'Export a backup');
  await captureState(page, 'settings-exported');
});

test('no trackers, and restoring a fresh install', async ({ page }) => {
  await openApp(page, { route: '/settings' });
  await tapButton(page, 'All trackers');
  await captureState(page, 'settings-trackers-empty');
  await tapButton(page, 'Back');

  await tapButton(page, 'Import a backup');
  await captureState(page, 'backup-import');
  await chooseBackupFile(page, BACKUP_TEXT);
  await captureState(page, 'backup-restore');
});

test('adding a backup', async ({ page }) => {
  const storageEntries = createStorageEntries(buildState({ cards: [buildConverterCard()] }));
  await openApp(page, { route: '/settings', storageEntries });
  await tapButton(page, 'Import a backup');
  await chooseBackupFile(page, BACKUP_TEXT);
  await captureState(page, 'backup-preview');
  await tapButton(page, 'Add to this phone');
  await page.getByText('About and privacy').scrollIntoViewIfNeeded();
  await captureState(page, 'backup-imported');

  await page.getByRole('button', { name: 'Import a backup' }).dispatchEvent('click');
  await chooseBackupFile(page, BACKUP_TEXT);
  await captureState(page, 'backup-nothing-new');

  const dashboards = Array.from({ length: 20 }, (_, index) => buildDashboard({ id: `d${index}` }));
  await chooseBackupFile(page, createBackupFile(buildState({ dashboards }), new Date()).text);
  await captureState(page, 'backup-over-limit');
});

test('backup file errors', async ({ page }) => {
  await openApp(page, { route: '/backup-import' });
  const contentsByErrorName = {
    'not-json': BACKUP_TEXT.slice(0, 500),
    'not-backup': '{}',
    'not-utf-8': Buffer.from([0xff, 0xfe, 0x7b, 0x00]),
    'invalid-date': BACKUP_TEXT.replace('"takenAt":"2026-02-28', '"takenAt":"2026-02-30'),
    'newer-version': BACKUP_TEXT.replace('"schemaVersion":1', '"schemaVersion":99'),
  };
  for (const [errorName, content] of Object.entries(contentsByErrorName)) {
    await chooseBackupFile(page, content);
    await captureState(page, `backup-error-${errorName}`);
  }
});

test('settings at 200% text', async ({ page }) => {
  const storageEntries = createStorageEntries(buildState({ trackers: [buildTracker()] }));
  await openApp(page, { route: '/settings?fontScale=2', storageEntries });
  await captureState(page, 'settings-large-text');
  await tapButton(page, 'Import a backup');
  await chooseBackupFile(page, BACKUP_TEXT);
  await page.getByText('Readings', { exact: true }).scrollIntoViewIfNeeded();
  await captureState(page, 'backup-large-text');
});
