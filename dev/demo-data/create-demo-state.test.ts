import { createStorageEntries } from '@/persistence/storage-entries';
import { createFakeStorage } from '@testing/fakes/fake-storage';
import { loadValidState } from '@testing/loaded-store';

import { createDemoState } from './create-demo-state';

test('loads unchanged from storage', async () => {
  const state = createDemoState('2027-01-09T09:41:00Z');

  const loadedState = await loadValidState(createFakeStorage(createStorageEntries(state)));

  expect(loadedState).toEqual(state);
});
