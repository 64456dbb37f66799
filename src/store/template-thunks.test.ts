import { TEMPLATES } from '@/domain/dashboards/templates';
import { buildState, buildTracker } from '@testing/builders';
import { buildNumberedTrackers } from '@testing/dashboard-builders';
import { createLoadedStore } from '@testing/loaded-store';

import { selectPersistedState } from './select-persisted-state';
import { applyTemplate } from './template-thunks';

async function applyFitnessTemplate(state = buildState()) {
  const { store } = await createLoadedStore(state);
  store.dispatch(applyTemplate(TEMPLATES.fitness, 'US'));
  return selectPersistedState(store.getState());
}

test('creates the missing trackers in the units of the region', async () => {
  const { trackers } = await applyFitnessTemplate();

  expect(trackers).toMatchObject([
    { type: 'weight', displayUnitId: 'pound' },
    { type: 'run-time', displayUnitId: 'hour-minute-second' },
  ]);
});

test('creates no readings', async () => {
  const { readingsByTrackerId } = await applyFitnessTemplate();

  expect(readingsByTrackerId).toEqual({});
});

test('uses an existing tracker of the same type', async () => {
  const { cards } = await applyFitnessTemplate(buildState({ trackers: [buildTracker()] }));

  expect(cards[0]).toMatchObject({ kind: 'tracker', trackerId: 'tracker-1' });
});

test('adds no card when it needs a 101st tracker', async () => {
  const { cards } = await applyFitnessTemplate(
    buildState({ trackers: buildNumberedTrackers(100) }),
  );

  expect(cards).toEqual([]);
});
