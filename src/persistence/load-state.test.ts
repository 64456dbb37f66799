import * as fc from 'fast-check';

import {
  buildConverterCard,
  buildReading,
  buildState,
  buildTracker,
  buildTrackerCard,
} from '@testing/builders';
import { createFakeStorage } from '@testing/fakes/fake-storage';
import { loadValidState } from '@testing/loaded-store';
import { stateArbitrary } from '@testing/state-arbitrary';

import { loadState } from './load-state';
import { createStorageEntries } from './storage-entries';

const STATE = buildState({
  cards: [buildConverterCard(), buildTrackerCard({ trackerId: 'a', sortIndex: 1 })],
  trackers: [buildTracker({ id: 'a' }), buildTracker({ id: 'b' })],
  readings: [
    buildReading({ id: 'a1', trackerId: 'a', valueBase: 81 }),
    buildReading({ id: 'a2', trackerId: 'a', valueBase: 82 }),
    buildReading({ id: 'b1', trackerId: 'b' }),
  ],
});
const ENTRIES = createStorageEntries(STATE);

function loadWithEntries(entries: Record<string, string>) {
  return loadState(createFakeStorage({ ...ENTRIES, ...entries }));
}

test('gives empty storage one dashboard with no cards', async () => {
  expect(await loadValidState(createFakeStorage())).toMatchObject({
    dashboards: [{ name: 'My dashboard' }],
    cards: [],
  });
});

test('loads any state as it was stored', async () => {
  await fc.assert(
    fc.asyncProperty(stateArbitrary, async (state) => {
      expect(await loadValidState(createFakeStorage(createStorageEntries(state)))).toEqual(state);
    }),
  );
});

test('orders trackers by creation, whatever the order of their keys', async () => {
  const trackers = [
    buildTracker({ id: 'newer', createdAt: '2027-01-02T00:00:00.000Z' }),
    buildTracker({ id: 'older', createdAt: '2027-01-01T00:00:00.000Z' }),
  ];

  const state = await loadValidState(
    createFakeStorage(createStorageEntries(buildState({ trackers }))),
  );

  expect(state.trackers.map(({ id }) => id)).toEqual(['older', 'newer']);
});

test('loads a reading dated after the device clock', async () => {
  const readings = [buildReading({ takenAt: '2999-01-01T00:00:00Z' })];
  const state = buildState({ trackers: [buildTracker()], readings });

  expect(await loadValidState(createFakeStorage(createStorageEntries(state)))).toEqual(state);
});

test('skips a tombstone and marks its key for removal', async () => {
  expect(await loadWithEntries({ 'tracker:c': 'null' })).toEqual({
    status: 'ok',
    state: STATE,
    staleKeys: ['tracker:c'],
  });
});

test('drops only a corrupt reading', async () => {
  const result = await loadWithEntries({
    'tracker:a': ENTRIES['tracker:a'].replace(':81', ':null'),
  });

  expect(result.validState).toEqual({
    ...STATE,
    readingsByTrackerId: { ...STATE.readingsByTrackerId, a: [STATE.readingsByTrackerId.a[1]] },
  });
});

test('replaces only a corrupt tracker name', async () => {
  const result = await loadWithEntries({
    'tracker:a': ENTRIES['tracker:a'].replace('"Weight"', '7'),
  });

  expect(result.validState).toEqual({
    ...STATE,
    trackers: [{ ...STATE.trackers[0], name: 'Recovered tracker' }, STATE.trackers[1]],
  });
});

test('does not infer the category of a tracker whose unit contradicts it', async () => {
  const result = await loadWithEntries({
    'tracker:a': ENTRIES['tracker:a'].replace('kilogram', 'meter'),
  });

  expect(result.validState.trackers).toEqual([STATE.trackers[1]]);
});

test('drops only a corrupt card', async () => {
  const result = await loadWithEntries({ main: ENTRIES.main.replace('"pound"', '"poun"') });

  expect(result.validState).toEqual({ ...STATE, cards: [STATE.cards[1]] });
});

test.each([
  ['truncated', '{"schemaVersion":1,"tra'],
  ['empty', ''],
  ['a copy of another tracker', ENTRIES['tracker:a']],
])('drops only the tracker whose value is %s', async (_, value) => {
  const result = await loadWithEntries({ 'tracker:b': value });

  expect(result.validState).toEqual({
    ...STATE,
    trackers: [STATE.trackers[0]],
    readingsByTrackerId: { a: STATE.readingsByTrackerId.a },
  });
});

test.each(['{"sche', 'null'])('keeps every reading when the main value is %j', async (value) => {
  const result = await loadWithEntries({ main: value });

  expect(result.validState.readingsByTrackerId).toEqual(STATE.readingsByTrackerId);
});

test.each(['main', 'tracker:b'])(
  'reports a newer version in %s when another key is corrupt',
  async (key) => {
    const result = await loadWithEntries({ 'tracker:a': '{', [key]: '{"schemaVersion":99}' });

    expect(result).toEqual({ status: 'newer-version' });
  },
);

test('reports storage that cannot list its keys', async () => {
  const storage = createFakeStorage(ENTRIES);
  storage.getAllKeys.mockRejectedValue(new Error('file is not a database'));

  expect(await loadState(storage)).toEqual({ status: 'unavailable' });
});
