import { Storage } from 'expo-sqlite/kv-store';

import type { StorageService } from '@/services/services';

// The methods of Storage use `this`, and callers may destructure the service.
export const deviceStorage: StorageService = {
  getAllKeys: () => Storage.getAllKeys(),
  getItem: (key) => Storage.getItem(key),
  multiSet: (entries) => Storage.multiSet(entries),
  multiRemove: (keys) => Storage.multiRemove(keys),
};
