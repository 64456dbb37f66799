import type { StorageService } from '@/services/services';

import { getSkipMarkerKey } from './storage-keys';

export type StorageSnapshot = {
  values: Map<string, string>;
  /** The keys that storage failed to read, except those that have a skip marker. */
  unreadableKeys: string[];
};

/** Reads each key that `isIncluded` accepts. Rejects only if storage cannot list its keys. */
export async function readEntries(
  storage: StorageService,
  isIncluded: (key: string) => boolean,
): Promise<StorageSnapshot> {
  const allKeys = await storage.getAllKeys();
  const snapshot: StorageSnapshot = { values: new Map(), unreadableKeys: [] };
  for (const key of allKeys.filter(isIncluded)) {
    try {
      const value = await storage.getItem(key);
      if (value !== null) {
        snapshot.values.set(key, value);
      }
    } catch {
      if (!allKeys.includes(getSkipMarkerKey(key))) {
        snapshot.unreadableKeys.push(key);
      }
    }
  }
  return snapshot;
}
