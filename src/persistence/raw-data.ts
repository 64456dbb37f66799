import type { OutputFile, StorageService } from '@/services/services';

import { createJsonFile } from './json-file';
import { readEntries } from './read-entries';
import { isArchiveKey } from './storage-keys';

/** Holds the value of each key that `isIncluded` accepts, as text and exactly as stored. */
export async function createRawDataFile(
  storage: StorageService,
  isIncluded: (key: string) => boolean = () => true,
): Promise<OutputFile> {
  const { values, unreadableKeys } = await readEntries(storage, isIncluded);
  const content = { entries: Object.fromEntries(values), unreadableKeys };
  return createJsonFile('units-raw-data', content, new Date());
}

export async function listArchiveKeys(storage: StorageService): Promise<string[]> {
  return (await storage.getAllKeys()).filter(isArchiveKey);
}
