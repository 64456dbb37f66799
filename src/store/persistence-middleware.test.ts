import { createConversion } from '@/domain/converter/conversion';
import {
  buildConverterCard,
  buildReading,
  buildState,
  buildTracker,
  buildTrackerCard,
} from '@testing/builders';
import { createFakeStorage, type FakeStorage } from '@testing/fakes/fake-storage';
import { createLoadedStore, loadValidState } from '@testing/loaded-store';

import { setCardConversion } from './cards-slice';
import { createStore } from './create-store';
import { flushPendingWrites } from './flush-pending-writes';
import { loadStoredState, stopSaving } from './load-stored-state';
import { addReadings } from './readings-slice';
import { selectHasSaveFailed } from './save-status-slice';
import { updateSettings } from './settings-slice';
import { deleteTracker } from './trackers-slice';

const STATE = buildState({
  cards: [buildConverterCard(), buildTrackerCard({ trackerId: 'a', sortIndex: 1 })],
  trackers: [buildTracker({ id: 'a' }), buildTracker({ id: 'b' })],
  readings: [buildReading({ trackerId: 'a' })],
});

function setCardValue(value: number) {
  const conversion = createConversion({ value, fromUnitId: 'kilogram', toUnitId: 'pound' });
  return setCardConversion({ cardId: 'card-1', conversion });
}

function listWrittenKeys(storage: FakeStorage) {
  return storage.multiSet.mock.calls.map(([entries]) => entries.map(([key]) => key));
}

async function createStoreWithFailedWrite() {
  const { store, storage } = await createLoadedStore(STATE);
  storage.writeError = new Error('database or disk is full');
  store.dispatch(updateSettings({ appearance: 'dark' }));
  const isSaved = await store.dispatch(flushPendingWrites());
  storage.writeError = null;
  return { store, storage, isSaved };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('writes nothing when nothing has changed since loading', async () => {
  const { store, storage } = await createLoadedStore(STATE);

  await store.dispatch(flushPendingWrites());

  expect(listWrittenKeys(storage)).toEqual([]);
});

test.each(['{"sche', '{"schemaVersion":99}'])(
  'writes nothing after failing to load %s',
  async (main) => {
    const storage = createFakeStorage({ main });
    const store = createStore();
    await store.dispatch(loadStoredState(storage));

    store.dispatch(updateSettings({ appearance: 'dark' }));
    await store.dispatch(flushPendingWrites());

    expect(listWrittenKeys(storage)).toEqual([]);
  },
);

test.each([
  [299, []],
  [300, [['main']]],
])('%i ms after the last key press, has written %j', async (delayMs, expectedKeys) => {
  const { store, storage } = await createLoadedStore(STATE);

  store.dispatch(setCardValue(1));
  await jest.advanceTimersByTimeAsync(200);
  store.dispatch(setCardValue(12));
  await jest.advanceTimersByTimeAsync(delayMs);

  expect(listWrittenKeys(storage)).toEqual(expectedKeys);
});

test('writes a reading at once, to its own tracker only', async () => {
  const { store, storage } = await createLoadedStore(STATE);

  store.dispatch(addReadings({ trackerId: 'b', readings: [buildReading({ trackerId: 'b' })] }));
  await jest.advanceTimersByTimeAsync(0);

  expect(listWrittenKeys(storage)).toEqual([['tracker:b']]);
});

test('deletes a tracker and its cards in one transaction', async () => {
  const { store, storage } = await createLoadedStore(STATE);

  store.dispatch(deleteTracker({ trackerId: 'a' }));
  await jest.advanceTimersByTimeAsync(0);

  expect(listWrittenKeys(storage)).toEqual([['main', 'tracker:a']]);
});

test('removes the key of a deleted tracker', async () => {
  const { store, storage } = await createLoadedStore(STATE);

  store.dispatch(deleteTracker({ trackerId: 'a' }));
  await jest.advanceTimersByTimeAsync(0);

  expect([...storage.entries.keys()]).toEqual(['main', 'tracker:b']);
});

test('starts no write while another is in flight', async () => {
  const { store, storage } = await createLoadedStore(STATE);
  storage.multiSet.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000)));

  store.dispatch(updateSettings({ decimalPlaces: 1 }));
  await jest.advanceTimersByTimeAsync(10);
  store.dispatch(updateSettings({ decimalPlaces: 2 }));
  await jest.advanceTimersByTimeAsync(10);

  expect(storage.multiSet).toHaveBeenCalledTimes(1);
});

test('writes a change that was made during another write', async () => {
  const { store, storage } = await createLoadedStore(STATE);
  storage.multiSet.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000)));

  store.dispatch(updateSettings({ decimalPlaces: 1 }));
  await jest.advanceTimersByTimeAsync(10);
  store.dispatch(setCardValue(12));
  await jest.advanceTimersByTimeAsync(1000);

  expect((await loadValidState(storage)).cards[0]).toMatchObject({ lastValue: 12 });
});

test('resolves a flush to false when its write fails', async () => {
  expect((await createStoreWithFailedWrite()).isSaved).toBe(false);
});

test('retries a failed write after 5 seconds', async () => {
  const { storage } = await createStoreWithFailedWrite();

  await jest.advanceTimersByTimeAsync(5000);

  expect((await loadValidState(storage)).settings.appearance).toBe('dark');
});

test('sets hasSaveFailed after a failed write', async () => {
  const { store } = await createStoreWithFailedWrite();

  expect(selectHasSaveFailed(store.getState())).toBe(true);
});

test('clears hasSaveFailed when a retry succeeds', async () => {
  const { store } = await createStoreWithFailedWrite();

  await store.dispatch(flushPendingWrites());

  expect(selectHasSaveFailed(store.getState())).toBe(false);
});

test('does not retry after stopSaving', async () => {
  const { store, storage } = await createStoreWithFailedWrite();

  store.dispatch(stopSaving());
  await jest.advanceTimersByTimeAsync(5000);

  expect((await loadValidState(storage)).settings.appearance).toBe('system');
});
