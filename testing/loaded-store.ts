import type { PersistedState } from '@/domain/persisted-state';
import { loadState } from '@/persistence/load-state';
import { createStorageEntries } from '@/persistence/storage-entries';
import { createStore, type AppStore } from '@/store/create-store';
import { loadStoredState } from '@/store/load-stored-state';

import { createFakeStorage, type FakeStorage } from './fakes/fake-storage';

/** Returns what a restart would load from `storage`, and throws if that is not valid. */
export async function loadValidState(storage: FakeStorage): Promise<PersistedState> {
  const result = await loadState(createFakeStorage(Object.fromEntries(storage.entries)));
  if (result.status !== 'ok') {
    const issues = result.status === 'corrupt' ? [...result.issuesByKey] : [];
    throw new Error(`loadState returned status ${result.status}: ${JSON.stringify(issues)}`);
  }
  return result.state;
}

/** A real store that has loaded `state` from fake storage and saves to it. Works in plain Node. */
export async function createLoadedStore(
  state: PersistedState,
): Promise<{ store: AppStore; storage: FakeStorage }> {
  const storage = createFakeStorage(createStorageEntries(state));
  await loadValidState(storage);
  const store = createStore();
  await store.dispatch(loadStoredState(storage));
  return { store, storage };
}
