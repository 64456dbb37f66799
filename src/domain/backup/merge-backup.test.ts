import * as fc from 'fast-check';

import {
  buildConverterCard,
  buildDashboard,
  buildReading,
  buildState,
  buildTracker,
  buildTrackerCard,
} from '@testing/builders';
import { stateArbitrary } from '@testing/state-arbitrary';

import { getDashboardCards } from '../dashboards/card-list';
import { createInitialState } from '../persisted-state';
import { mergeBackup } from './merge-backup';

function getIds(records: { id: string }[]) {
  return records.map(({ id }) => id);
}

test('restores the backup as it is on a fresh install', () => {
  const backup = buildState({ settings: { appearance: 'dark' }, cards: [buildConverterCard()] });

  expect(mergeBackup(createInitialState(), backup)).toEqual({ status: 'restored', state: backup });
});

test.each([
  ['a changed setting', { settings: { decimalPlaces: 2 } }],
  ['a renamed dashboard', { dashboards: [buildDashboard({ name: 'Home' })] }],
  ['another symbol', { dashboards: [buildDashboard({ symbol: 'star' })] }],
  ['a card', { cards: [buildConverterCard()] }],
  ['a tracker', { trackers: [buildTracker()] }],
])('keeps a state that has only %s', (_, overrides) => {
  const state = buildState(overrides);

  expect(mergeBackup(state, buildState())).toEqual({ status: 'merged', state });
});

test('puts new dashboards after the existing ones', () => {
  const state = buildState({ dashboards: [buildDashboard({ id: 'a', name: 'A' })] });
  const backup = buildState({
    dashboards: [buildDashboard({ id: 'c', sortIndex: 1 }), buildDashboard({ id: 'b' })],
  });

  expect(mergeBackup(state, backup).state.dashboards).toMatchObject([
    { id: 'a', sortIndex: 0 },
    { id: 'b', sortIndex: 1 },
    { id: 'c', sortIndex: 2 },
  ]);
});

test('puts new cards at the end of a dashboard that is on both sides', () => {
  const buildCards = (ids) => ids.map((id, sortIndex) => buildConverterCard({ id, sortIndex }));
  const state = buildState({ cards: buildCards(['a', 'b']) });
  const backup = buildState({ cards: buildCards(['c', 'a', 'd']) });

  const { cards } = mergeBackup(state, backup).state;

  expect(getIds(getDashboardCards(cards, 'dashboard-1'))).toEqual(['a', 'b', 'c', 'd']);
});

test('keeps the existing version of each record that is on both sides', () => {
  const buildVersion = (name: string) =>
    buildState({
      dashboards: [buildDashboard({ name })],
      cards: [buildConverterCard({ title: name })],
      trackers: [buildTracker({ name })],
      readings: [buildReading({ note: name })],
    });

  expect(mergeBackup(buildVersion('Phone'), buildVersion('File')).state).toEqual(
    buildVersion('Phone'),
  );
});

test('interleaves by time the readings of a tracker that is on both sides', () => {
  const buildWithDays = (days: number[]) =>
    buildState({
      trackers: [buildTracker()],
      readings: days.map((day) => buildReading({ id: `${day}`, takenAt: `2027-01-0${day}` })),
    });

  const { state } = mergeBackup(buildWithDays([2, 4]), buildWithDays([1, 2, 3]));

  expect(getIds(state.readingsByTrackerId['tracker-1'])).toEqual(['1', '2', '3', '4']);
});

test('adds a tracker separately if its id has another category on the phone', () => {
  const state = buildState({ trackers: [buildTracker()], readings: [buildReading()] });
  const backup = buildState({
    cards: [buildTrackerCard()],
    trackers: [buildTracker({ categoryId: 'length', displayUnitId: 'meter' })],
    readings: [buildReading({ valueBase: 1.8 })],
  });

  expect(mergeBackup(state, backup).state).toMatchObject({
    cards: [{ trackerId: 'tracker-1-2' }],
    trackers: [
      { id: 'tracker-1', categoryId: 'weight' },
      { id: 'tracker-1-2', categoryId: 'length' },
    ],
    readingsByTrackerId: {
      'tracker-1': [{ valueBase: 80 }],
      'tracker-1-2': [{ valueBase: 1.8, trackerId: 'tracker-1-2' }],
    },
  });
});

test('adds nothing on a second import', () => {
  fc.assert(
    fc.property(stateArbitrary, stateArbitrary, (state, backup) => {
      const mergedState = mergeBackup(state, backup).state;

      expect(mergeBackup(mergedState, backup).state).toEqual(mergedState);
    }),
  );
});

describe.each([
  [20, 'dashboard', buildDashboard],
  [40, 'card', buildConverterCard],
  [100, 'tracker', buildTracker],
  [50_000, 'reading', buildReading],
])('the limit of %i for kind %s', (maxCount, recordKind, buildRecord) => {
  function buildWithRecords(count: number, idPrefix: string) {
    const records = Array.from({ length: count }, (_, index) =>
      buildRecord({ id: `${idPrefix}${index}` }),
    );
    return buildState({ trackers: [buildTracker()], [`${recordKind}s`]: records });
  }

  test('can be reached', () => {
    const result = mergeBackup(buildWithRecords(maxCount - 1, 'a'), buildWithRecords(1, 'b'));

    expect(result.status).toBe('merged');
  });

  test('cannot be exceeded', () => {
    const result = mergeBackup(buildWithRecords(maxCount - 1, 'a'), buildWithRecords(2, 'b'));

    expect(result).toEqual({ status: 'limit-exceeded', recordKind });
  });
});
