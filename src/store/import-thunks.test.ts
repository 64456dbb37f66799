import * as fc from 'fast-check';

import { mergeBackup } from '@/domain/backup/merge-backup';
import { buildDashboard, buildReading, buildState, buildTracker } from '@testing/builders';
import { createLoadedStore, loadValidState } from '@testing/loaded-store';
import { stateArbitrary } from '@testing/state-arbitrary';

import { activateDashboard } from './dashboards-slice';
import { flushPendingWrites } from './flush-pending-writes';
import { importState, undoImport } from './import-thunks';
import { addReadings } from './readings-slice';

const STATE = buildState({ trackers: [buildTracker()], readings: [buildReading()] });
const BACKUP = buildState({
  dashboards: [buildDashboard({ id: 'a' }), buildDashboard({ id: 'b', sortIndex: 1 })],
  trackers: [buildTracker({ id: 'imported' })],
});

async function createStoreAfterImport() {
  const loadedStore = await createLoadedStore(STATE);
  await loadedStore.store.dispatch(importState(BACKUP));
  return loadedStore;
}

test('stores only the imported data', async () => {
  const { storage } = await createStoreAfterImport();

  expect(await loadValidState(storage)).toEqual(BACKUP);
});

test('imports in one transaction', async () => {
  const { storage } = await createStoreAfterImport();

  expect(storage.multiSet).toHaveBeenCalledTimes(1);
});

test('stores the merge of any two states as valid data', async () => {
  await fc.assert(
    fc.asyncProperty(stateArbitrary, stateArbitrary, async (state, backup) => {
      const { store, storage } = await createLoadedStore(state);
      const mergedState = mergeBackup(state, backup).state;

      await store.dispatch(importState(mergedState));

      expect(await loadValidState(storage)).toEqual(mergedState);
    }),
  );
});

test('undo stores the data from before the import', async () => {
  const { store, storage } = await createStoreAfterImport();

  await store.dispatch(undoImport());

  expect(await loadValidState(storage)).toEqual(STATE);
});

test('undo still works after switching dashboards', async () => {
  const { store } = await createStoreAfterImport();

  store.dispatch(activateDashboard({ dashboardId: 'b' }));

  expect(await store.dispatch(undoImport())).toBe('saved');
});

test('undo does not drop a reading added after the import', async () => {
  const { store, storage } = await createStoreAfterImport();
  const readings = [buildReading({ trackerId: 'imported' })];
  store.dispatch(addReadings({ trackerId: 'imported', readings }));

  await store.dispatch(undoImport());
  await store.dispatch(flushPendingWrites());

  expect((await loadValidState(storage)).readingsByTrackerId).toEqual({ imported: readings });
});
