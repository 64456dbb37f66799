import { buildTracker } from '@testing/builders';
import { buildTrackerInUnit } from '@testing/tracker-fixtures';

import { addTracker, trackersSlice, updateTracker } from './trackers-slice';

test.each([99, 100])('has 100 trackers after adding one to %i', (trackerCount) => {
  const trackers = Array.from({ length: trackerCount }, (_, index) =>
    buildTracker({ id: `id-${index}` }),
  );

  expect(trackersSlice.reducer(trackers, addTracker(buildTracker()))).toHaveLength(100);
});

test('updates only the tracker with the same id', () => {
  const trackers = [buildTracker(), buildTracker({ id: 'other' })];

  const nextTrackers = trackersSlice.reducer(
    trackers,
    updateTracker(buildTracker({ name: 'Sam' })),
  );

  expect(nextTrackers.map(({ name }) => name)).toEqual(['Sam', 'Weight']);
});

test('ignores an update that changes the category', () => {
  const nextTrackers = trackersSlice.reducer(
    [buildTracker()],
    updateTracker(buildTrackerInUnit('mile')),
  );

  expect(nextTrackers).toEqual([buildTracker()]);
});
