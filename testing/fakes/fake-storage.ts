import type { StorageService } from '@/services/services';

export type FakeStorage = jest.Mocked<StorageService> & {
  entries: Map<string, string>;
  /** While set, every write rejects with this error and changes nothing. */
  writeError: Error | null;
};

/** In-memory storage that, like SQLite, rejects a write while another is in flight. */
export function createFakeStorage(initialEntries: Record<string, string> = {}): FakeStorage {
  const entries = new Map(Object.entries(initialEntries));
  let isWriting = false;

  async function runTransaction(applyChanges: () => void): Promise<void> {
    if (isWriting) {
      throw new Error('database is locked');
    }
    isWriting = true;
    await Promise.resolve();
    isWriting = false;
    if (storage.writeError !== null) {
      throw storage.writeError;
    }
    applyChanges();
  }

  const storage: FakeStorage = {
    entries,
    writeError: null,
    getAllKeys: jest.fn(async () => [...entries.keys()]),
    getItem: jest.fn(async (key) => entries.get(key) ?? null),
    multiSet: jest.fn((newEntries) =>
      runTransaction(() => newEntries.forEach(([key, value]) => entries.set(key, value))),
    ),
    multiRemove: jest.fn((keys) =>
      runTransaction(() => keys.forEach((key) => entries.delete(key))),
    ),
  };
  return storage;
}
