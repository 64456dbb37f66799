import type { StorageService } from '@/services/services';

declare global {
  interface Window {
    /** While true, every storage write fails, as on a full disk. */
    isStorageFull?: boolean;
  }
}

function assertWritable(): void {
  if (window.isStorageFull) {
    throw new Error('Storage write rejected: window.isStorageFull is true');
  }
}

/** Writes all `entries` or, when localStorage exceeds its quota part of the way, none. */
async function writeEntries(entries: [key: string, value: string][]): Promise<void> {
  assertWritable();
  const previousEntries = Object.entries<string>(localStorage);
  try {
    entries.forEach(([key, value]) => localStorage.setItem(key, value));
  } catch (error) {
    localStorage.clear();
    previousEntries.forEach(([key, value]) => localStorage.setItem(key, value));
    throw error;
  }
}

export const browserStorage: StorageService = {
  getAllKeys: async () => Object.keys(localStorage),
  getItem: async (key) => localStorage.getItem(key),
  multiSet: writeEntries,
  multiRemove: async (keys) => {
    assertWritable();
    keys.forEach((key) => localStorage.removeItem(key));
  },
};
