import { screen } from '@testing-library/react-native';

import { createStorageEntries } from '@/persistence/storage-entries';
import { buildReading, buildState, buildTracker } from '@testing/builders';
import { createFakeServices } from '@testing/fake-services';
import { createFakeStorage } from '@testing/fakes/fake-storage';
import { pressButton } from '@testing/press-control';
import { renderApp, restartApp } from '@testing/render-app';
import { readStoredState } from '@testing/stored-state';

const VALID_STATE = buildState({ trackers: [buildTracker()], readings: [buildReading()] });
const CORRUPT_ENTRIES = createStorageEntries(
  buildState({
    trackers: [buildTracker()],
    readings: [buildReading(), buildReading({ id: 'corrupt', valueBase: NaN })],
  }),
);

function renderWithEntries(entries = CORRUPT_ENTRIES) {
  return renderApp({ services: createFakeServices({ storage: createFakeStorage(entries) }) });
}

test('lists the corrupt records', async () => {
  await renderWithEntries();

  expect(screen.getByText(/^Units can’t open 1 reading\./)).toBeVisible();
});

test('writes nothing until the user chooses', async () => {
  const services = await renderWithEntries();

  await restartApp(services);

  expect(services.storage.multiSet).not.toHaveBeenCalled();
});

test('continues with everything that is valid', async () => {
  const services = await renderWithEntries();

  await pressButton('Continue');

  expect(screen.getByText('No cards yet')).toBeVisible();
  expect(await readStoredState(services)).toEqual(VALID_STATE);
});

test('exports each value exactly as stored', async () => {
  const services = await renderWithEntries({ main: '{"sche' });

  await pressButton('Export raw data');

  expect(JSON.parse(services.files.sharedFiles[0].text).entries).toEqual({ main: '{"sche' });
});

test('opens the app when trying again succeeds', async () => {
  const services = createFakeServices();
  services.storage.getAllKeys.mockRejectedValueOnce(new Error('database is locked'));
  await renderApp({ services });

  await pressButton('Try again');

  expect(screen.getByText('No cards yet')).toBeVisible();
});

test('shows an error when trying again fails', async () => {
  await renderWithEntries();

  await pressButton('Try again');

  expect(screen.getByText('Still can’t open your data')).toBeOnTheScreen();
});

test('resets storage after a confirmation', async () => {
  const services = await renderWithEntries();

  await pressButton('Start fresh');

  expect((await readStoredState(services)).trackers).toEqual([]);
});

test('does not reset storage without a confirmation', async () => {
  const services = await renderWithEntries();
  services.dialogs.isConfirmed = false;

  await pressButton('Start fresh');

  expect(services.storage.multiSet).not.toHaveBeenCalled();
});

test.each(['Continue', 'Start fresh'])('"%s" reports that no copy could be kept', async (name) => {
  const services = await renderWithEntries();
  services.storage.writeError = new Error('disk is full');

  await pressButton(name);

  expect(screen.getByText(/^Couldn’t keep a copy, so nothing was changed/)).toBeOnTheScreen();
});

test('offers no way to overwrite data from a newer version', async () => {
  await renderWithEntries({ main: '{"schemaVersion":99}' });

  expect(screen.getByRole('heading', { name: 'Update Units' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /Continue|Start fresh/ })).toBeNull();
});

describe('in Settings after recovery', () => {
  async function recoverAndOpenSettings() {
    const services = await renderWithEntries();
    await pressButton('Continue');
    await pressButton('Settings');
    return services;
  }

  test('exports the archived value', async () => {
    const services = await recoverAndOpenSettings();

    await pressButton('Export raw data');

    const { entries } = JSON.parse(services.files.sharedFiles[0].text);
    expect(Object.values(entries)).toEqual([CORRUPT_ENTRIES['tracker:tracker-1']]);
  });

  test('deletes only the archived value', async () => {
    const services = await recoverAndOpenSettings();

    await pressButton('Delete raw data');

    expect([...services.storage.entries.keys()]).toEqual(['main', 'tracker:tracker-1']);
  });
});
