import { createStorageEntries } from '@/persistence/storage-entries';
import { NOW } from '@testing/now';

import { createDemoState } from '../../dev/demo-data/create-demo-state';

export const DEMO_STATE = createDemoState(NOW);
export const DEMO_ENTRIES = createStorageEntries(DEMO_STATE);
