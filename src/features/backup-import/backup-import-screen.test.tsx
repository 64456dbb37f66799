import { screen } from '@testing-library/react-native';

import { createBackupFile } from '@/persistence/create-backup-file';
import { buildDashboard, buildReading, buildState, buildTracker } from '@testing/builders';
import { doublePressButton, pressButton, pressControl } from '@testing/press-control';
import { readStoredState, renderAppWithState } from '@testing/stored-state';

const STATE = buildState({ trackers: [buildTracker()], readings: [buildReading()] });
const BACKUP = buildState({
  settings: { appearance: 'dark' },
  trackers: [buildTracker({ id: 'imported' })],
  readings: ['a', 'b'].map((id) => buildReading({ id, trackerId: 'imported' })),
});
const BACKUP_TEXT = createBackupFile(BACKUP, new Date('2027-01-08T18:00:00Z')).text;

async function chooseFile(services, content: string | Uint8Array) {
  services.files.queuePickedFile('backup.json', content);
  await pressButton('Import a backup');
  await pressButton('Choose file');
}

async function openFile(content: string | Uint8Array = BACKUP_TEXT, state = STATE) {
  const services = await renderAppWithState(state, { initialUrl: '/settings' });
  await chooseFile(services, content);
  return services;
}

test('shows what a file holds before changing anything', async () => {
  const services = await openFile();

  expect(screen.getByLabelText('2 readings')).toBeVisible();
  expect(services.storage.multiSet).not.toHaveBeenCalled();
});

test('reads a file with a byte order mark', async () => {
  await openFile(`\uFEFF${BACKUP_TEXT}`);

  expect(screen.getByText(/^This adds 1 tracker and 2 readings\./)).toBeVisible();
});

test('adds a backup to the existing data', async () => {
  const services = await openFile();

  await pressButton('Add to this phone');

  expect(await readStoredState(services)).toEqual({
    ...STATE,
    trackers: [...STATE.trackers, ...BACKUP.trackers],
    readingsByTrackerId: { ...STATE.readingsByTrackerId, ...BACKUP.readingsByTrackerId },
  });
});

test.each([
  ['Backup imported', null],
  ['Imported, but not saved yet', new Error('disk is full')],
])('shows "%s" when writeError is %p', async (expectedMessage, writeError) => {
  const services = await openFile();
  services.storage.writeError = writeError;

  await pressButton('Add to this phone');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('finds nothing new in a second import', async () => {
  const services = await openFile();
  await pressButton('Add to this phone');

  await chooseFile(services, BACKUP_TEXT);

  expect(screen.getByRole('heading', { name: 'Nothing new' })).toBeVisible();
});

test('restores a fresh install, settings included', async () => {
  const services = await openFile(BACKUP_TEXT, buildState());

  await pressButton('Restore backup');

  expect(await readStoredState(services)).toEqual(BACKUP);
});

test('shows the dashboard after restoring a fresh install', async () => {
  await openFile(BACKUP_TEXT, buildState());

  await pressButton('Restore backup');

  expect(screen).toHavePathname('/');
});

test.each([
  ['everything', true, BACKUP],
  ['nothing', false, STATE],
])('replaces %s when isConfirmed is %s', async (_, isConfirmed, expectedState) => {
  const services = await openFile();
  services.dialogs.isConfirmed = isConfirmed;

  await pressButton('Replace everything');

  expect(await readStoredState(services)).toEqual(expectedState);
});

test.each(['Undo', 'Undo import'])('"%s" restores replaced data', async (buttonName) => {
  const services = await openFile();
  await pressButton('Replace everything');

  await pressButton(buttonName);

  expect(await readStoredState(services)).toEqual(STATE);
});

test('can undo an import that was tapped twice', async () => {
  const services = await openFile();
  await doublePressButton('Add to this phone');

  await pressButton('Undo import');

  expect(await readStoredState(services)).toEqual(STATE);
});

test('offers no undo after the next change', async () => {
  await openFile();
  await pressButton('Add to this phone');

  await pressControl('switch', 'Haptics');

  expect(screen.queryByRole('button', { name: 'Undo import' })).toBeNull();
});

test('names the limit instead of adding past it', async () => {
  const dashboards = Array.from({ length: 20 }, (_, index) => buildDashboard({ id: `d${index}` }));

  await openFile(createBackupFile(buildState({ dashboards }), new Date()).text);

  expect(screen.getByText(/^Units holds up to 20 dashboards\./)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add to this phone' })).toBeNull();
});

test.each([
  ['File not recognised', /isn’t a complete JSON file/, BACKUP_TEXT.slice(0, -1)],
  ['File not recognised', /not a backup made by Units/, '{}'],
  ['File not recognised', /isn’t UTF-8/, Buffer.from(`\uFEFF${BACKUP_TEXT}`, 'utf16le')],
  [
    'File not recognised',
    /A reading in it has an invalid value/,
    BACKUP_TEXT.replace(':80', ':1e999'),
  ],
  [
    'Update Units',
    /Update the app/,
    BACKUP_TEXT.replace('"schemaVersion":1', '"schemaVersion":99'),
  ],
])('shows "%s" with the cause %s, and changes nothing', async (title, cause, content) => {
  const services = await openFile(content);

  expect(screen.getByRole('heading', { name: title })).toBeVisible();
  expect(screen.getByText(cause)).toBeVisible();
  expect(services.storage.multiSet).not.toHaveBeenCalled();
});

test('names the size limit for a file over 80 MB', async () => {
  const services = await renderAppWithState(STATE, { initialUrl: '/backup-import' });
  services.files.pickFile.mockResolvedValueOnce({
    name: 'film.mp4',
    sizeBytes: 80_000_001,
    readBytes: jest.fn(),
  });

  await pressButton('Choose file');

  expect(screen.getByText(/larger than 80 MB/)).toBeVisible();
});
