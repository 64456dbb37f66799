import { buildReading } from '@testing/builders';
import { buildReadings } from '@testing/tracker-fixtures';

import { addReadings, deleteReadings, readingsSlice, updateReading } from './readings-slice';

const trackerId = 'tracker-1';
const READINGS = buildReadings({ '2027-01-02': 2, '2027-01-04': 4, '2027-01-06': 6 });

function reduceToValues(action, otherReadings = []) {
  const state = readingsSlice.reducer({ [trackerId]: READINGS, other: otherReadings }, action);
  return state[trackerId].map(({ valueBase }) => valueBase);
}

test('inserts unsorted readings in order of time', () => {
  const readings = buildReadings({ '2027-01-07': 7, '2027-01-03': 3, '2027-01-05': 5 });

  expect(reduceToValues(addReadings({ trackerId, readings }))).toEqual([2, 3, 4, 5, 6, 7]);
});

test('puts a reading after a stored one with the same time', () => {
  const readings = buildReadings({ '2027-01-06': 7 });

  expect(reduceToValues(addReadings({ trackerId, readings }))).toEqual([2, 4, 6, 7]);
});

test.each([
  [49_995, [2, 4, 6, 7, 8]],
  [49_996, [2, 4, 6]],
])('adds all or none up to 50,000 when another tracker has %i', (otherCount, expectedValues) => {
  const readings = buildReadings({ '2027-01-07': 7, '2027-01-08': 8 });
  const otherReadings = Array(otherCount).fill(buildReading({ trackerId: 'other' }));

  expect(reduceToValues(addReadings({ trackerId, readings }), otherReadings)).toEqual(
    expectedValues,
  );
});

test('moves a reading whose date changed', () => {
  const reading = { ...READINGS[2], takenAt: '2027-01-01T07:00:00.000Z' };

  expect(reduceToValues(updateReading(reading))).toEqual([6, 2, 4]);
});

test('ignores an update of a reading that is not stored', () => {
  expect(reduceToValues(updateReading(buildReading({ id: 'deleted' })))).toEqual([2, 4, 6]);
});

test('deletes readings by id', () => {
  const readingIds = [READINGS[0].id, READINGS[2].id];

  expect(reduceToValues(deleteReadings({ trackerId, readingIds }))).toEqual([4]);
});
