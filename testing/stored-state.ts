import type { PersistedState } from '@/domain/persisted-state';
import { createStorageEntries } from '@/persistence/storage-entries';

import { createFakeServices, type FakeServices } from './fake-services';
import { loadValidState } from './loaded-store';
import { renderApp } from './render-app';

/** Returns what a restart would load. Typing and dragging are stored 300 ms after they end. */
export function readStoredState(services: FakeServices): Promise<PersistedState> {
  return loadValidState(services.storage);
}

/** Stores `state`, which must be valid, and starts the app on it. */
export async function renderAppWithState(
  state: PersistedState,
  options: Parameters<typeof renderApp>[0] = {},
): Promise<FakeServices> {
  const services = options.services ?? createFakeServices();
  for (const [key, value] of Object.entries(createStorageEntries(state))) {
    services.storage.entries.set(key, value);
  }
  await readStoredState(services);
  return renderApp({ ...options, services });
}
