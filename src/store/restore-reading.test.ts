import { buildReading, buildState, buildTracker } from '@testing/builders';

import { createStore } from './create-store';
import { selectReadingCount } from './readings-slice';
import { replaceState } from './replace-state';
import { restoreReading } from './restore-reading';

test.each([
  ['restores a deleted reading', { trackers: [buildTracker()] }, 1],
  [
    'does not duplicate a stored reading',
    { trackers: [buildTracker()], readings: [buildReading()] },
    1,
  ],
  ['does not restore a reading of a deleted tracker', { trackers: [] }, 0],
])('%s', (_title, stateOverrides, expectedCount) => {
  const store = createStore();
  store.dispatch(replaceState(buildState(stateOverrides)));

  store.dispatch(restoreReading(buildReading()));

  expect(selectReadingCount(store.getState())).toBe(expectedCount);
});
