import { isInitialState } from '@/domain/persisted-state';
import { buildReading, buildState, buildTracker } from '@testing/builders';
import { createFakeStorage, type FakeStorage } from '@testing/fakes/fake-storage';
import { loadValidState } from '@testing/loaded-store';

import { loadState } from './load-state';
import { keepValidData, resetStorage } from './recover-storage';
import { createStorageEntries } from './storage-entries';

const STATE = buildState({ trackers: [buildTracker()], readings: [buildReading()] });
const ENTRIES = createStorageEntries(STATE);
const CORRUPT_ENTRIES = { ...ENTRIES, 'tracker:b': '{"sche' };

function injectReadFailure(storage: FakeStorage, failingKey: string) {
  storage.getItem.mockImplementation(async (key) => {
    if (key === failingKey) {
      throw new Error('database disk image is malformed');
    }
    return storage.entries.get(key) ?? null;
  });
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T09:41:00Z') }));

describe('keepValidData', () => {
  test('leaves storage that loads the valid records', async () => {
    const storage = createFakeStorage(CORRUPT_ENTRIES);

    await keepValidData(storage, await loadState(storage));

    expect(await loadValidState(storage)).toEqual(STATE);
  });

  test('archives a corrupt value in the transaction that replaces it', async () => {
    const storage = createFakeStorage(CORRUPT_ENTRIES);

    await keepValidData(storage, await loadState(storage));

    expect(storage.multiSet).toHaveBeenCalledWith([
      ['archive:2027-01-09T09:41:00.000Z:tracker:b', '{"sche'],
      ['tracker:b', 'null'],
    ]);
  });

  test('lets later loads skip a tracker that storage cannot read', async () => {
    const storage = createFakeStorage(ENTRIES);
    injectReadFailure(storage, 'tracker:tracker-1');

    await keepValidData(storage, await loadState(storage));

    expect(await loadState(storage)).toMatchObject({ status: 'ok', state: { trackers: [] } });
  });

  test('loads a skipped tracker once storage can read it again', async () => {
    const storage = createFakeStorage(ENTRIES);
    injectReadFailure(storage, 'tracker:tracker-1');
    await keepValidData(storage, await loadState(storage));

    injectReadFailure(storage, 'no key');

    expect((await loadState(storage)).state).toEqual(STATE);
  });

  test('keeps the main value if its read failed only once', async () => {
    const storage = createFakeStorage(ENTRIES);
    storage.getItem.mockRejectedValueOnce(new Error('database is locked'));

    await keepValidData(storage, await loadState(storage));

    expect(await loadValidState(storage)).toEqual(STATE);
  });
});

describe('resetStorage', () => {
  test('leaves the state of a fresh install', async () => {
    const storage = createFakeStorage(CORRUPT_ENTRIES);

    await resetStorage(storage);

    expect(isInitialState(await loadValidState(storage))).toBe(true);
  });

  test.each(Object.entries(CORRUPT_ENTRIES))('archives the value of %s', async (key, value) => {
    const storage = createFakeStorage(CORRUPT_ENTRIES);

    await resetStorage(storage);

    expect(storage.entries.get(`archive:2027-01-09T09:41:00.000Z:${key}`)).toBe(value);
  });

  test('does not overwrite data from a newer version', async () => {
    const storage = createFakeStorage({ main: '{"schemaVersion":99}' });

    await resetStorage(storage);

    expect(storage.multiSet).not.toHaveBeenCalled();
  });
});
