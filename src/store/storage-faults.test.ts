import { mergeBackup } from '@/domain/backup/merge-backup';
import { createConversion } from '@/domain/converter/conversion';
import { createStorageEntries } from '@/persistence/storage-entries';
import {
  buildConverterCard,
  buildDashboard,
  buildReading,
  buildState,
  buildTracker,
  buildTrackerCard,
} from '@testing/builders';
import { createFakeStorage, type FakeStorage } from '@testing/fakes/fake-storage';
import { createLoadedStore, loadValidState } from '@testing/loaded-store';

import { insertCard, setCardConversion } from './cards-slice';
import { createStore } from './create-store';
import { flushPendingWrites } from './flush-pending-writes';
import { importState, undoImport } from './import-thunks';
import { loadStoredState } from './load-stored-state';
import { addReadings, deleteReadings, updateReading } from './readings-slice';
import { selectPersistedState } from './select-persisted-state';
import { updateSettings } from './settings-slice';
import { addTracker, deleteTracker } from './trackers-slice';

const INITIAL_STATE = buildState({ cards: [buildConverterCard()] });
const BACKUP = buildState({
  dashboards: [buildDashboard({ id: 'imported' })],
  cards: [buildTrackerCard({ id: 'imported', dashboardId: 'imported', trackerId: 'imported' })],
  trackers: [buildTracker({ id: 'imported' })],
  readings: [buildReading({ trackerId: 'imported' })],
});

/** The actions of each step are those of one tap. */
const STEPS = [
  [
    setCardConversion({
      cardId: 'card-1',
      conversion: createConversion({ value: 5, fromUnitId: 'kilogram', toUnitId: 'pound' }),
    }),
  ],
  [addTracker(buildTracker()), insertCard(buildTrackerCard({ sortIndex: 1 }))],
  [addReadings({ trackerId: 'tracker-1', readings: [buildReading({ id: 'first' })] })],
  [addReadings({ trackerId: 'tracker-1', readings: [buildReading({ id: 'second' })] })],
  [updateReading(buildReading({ id: 'second', note: 'edited' }))],
  [deleteReadings({ trackerId: 'tracker-1', readingIds: ['first'] })],
  [importState(BACKUP)],
  [undoImport()],
  [
    (dispatch, getState) =>
      dispatch(importState(mergeBackup(selectPersistedState(getState()), BACKUP).state)),
  ],
  [deleteTracker({ trackerId: 'tracker-1' })],
  [updateSettings({ appearance: 'dark' })],
];

/** One `multiSet` for each step, and one `multiRemove` for each of the 3 that drop a tracker. */
const WRITE_COUNT = 14;
const WRITE_INDEXES = Array.from({ length: WRITE_COUNT }, (_, writeIndex) => writeIndex);

type Fault = { writeIndex: number; isCommitted: boolean; isProcessKilled: boolean };

function injectFault(storage: FakeStorage, fault: Fault) {
  let writeCount = 0;
  const wrapWrite = (write) => async (argument) => {
    writeCount += 1;
    if (writeCount - 1 !== fault.writeIndex) {
      return write(argument);
    }
    if (fault.isCommitted) {
      await write(argument);
    }
    return fault.isProcessKilled
      ? new Promise(() => {})
      : Promise.reject(new Error('disk I/O error'));
  };
  return {
    ...storage,
    multiSet: wrapWrite(storage.multiSet),
    multiRemove: wrapWrite(storage.multiRemove),
  };
}

/** Runs every step, or stops at the one during which the process is killed. */
async function runSteps(fault: Fault) {
  const storage = createFakeStorage(createStorageEntries(INITIAL_STATE));
  const store = createStore();
  await store.dispatch(loadStoredState(injectFault(storage, fault)));
  const confirmedStates = [INITIAL_STATE];
  const restartStates = [await loadValidState(storage)];

  for (const actions of STEPS) {
    let isSaved;
    actions.forEach((action) => store.dispatch(action));
    store.dispatch(flushPendingWrites()).then((result) => (isSaved = result));
    await jest.advanceTimersByTimeAsync(0);
    if (isSaved === undefined) {
      break;
    }
    if (isSaved) {
      confirmedStates.push(selectPersistedState(store.getState()));
      restartStates.push(await loadValidState(storage));
    }
  }
  return {
    storage,
    confirmedStates,
    restartStates,
    lastState: selectPersistedState(store.getState()),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('WRITE_COUNT covers every write of the steps', async () => {
  const { storage } = await runSteps({ writeIndex: -1, isCommitted: true, isProcessKilled: false });

  expect(storage.multiSet.mock.calls.length + storage.multiRemove.mock.calls.length).toBe(
    WRITE_COUNT,
  );
});

describe.each([
  ['before', false],
  ['after', true],
])('with a fault %s the commit', (_, isCommitted) => {
  test.each(WRITE_INDEXES)(
    'failing write %i, a restart after any confirmation has it',
    async (writeIndex) => {
      const { confirmedStates, restartStates } = await runSteps({
        writeIndex,
        isCommitted,
        isProcessKilled: false,
      });

      expect(restartStates).toEqual(confirmedStates);
    },
  );

  test.each(WRITE_INDEXES)(
    'failing write %i, the retry stores every change',
    async (writeIndex) => {
      const { storage, lastState } = await runSteps({
        writeIndex,
        isCommitted,
        isProcessKilled: false,
      });

      await jest.advanceTimersByTimeAsync(5000);

      expect(await loadValidState(storage)).toEqual(lastState);
    },
  );

  test.each(WRITE_INDEXES)(
    'killed in write %i, a restart has all confirmed steps, and all or none of the next',
    async (writeIndex) => {
      const { storage, confirmedStates, lastState } = await runSteps({
        writeIndex,
        isCommitted,
        isProcessKilled: true,
      });

      expect([confirmedStates.at(-1), lastState]).toContainEqual(await loadValidState(storage));
    },
  );
});

test('restores a tracker whose deletion was committed, reported as failed, and undone', async () => {
  const state = buildState({ trackers: [buildTracker()], readings: [buildReading()] });
  const { store, storage } = await createLoadedStore(state);
  storage.multiRemove.mockRejectedValue(new Error('disk I/O error'));

  await store.dispatch(importState(buildState()));
  await store.dispatch(undoImport());

  expect(await loadValidState(storage)).toEqual(state);
});
