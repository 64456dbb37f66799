import type { PersistedState } from '@/domain/persisted-state';
import type { StorageService } from '@/services/services';

import { findChangedKeys } from './find-changed-keys';
import { serializeValue } from './storage-entries';
import { TOMBSTONE } from './storage-keys';

const DEBOUNCE_MS = 300;
const RETRY_DELAY_MS = 5000;

export type StateWriter = {
  /** Resolves to true once every change so far is stored, and to false if the write fails. */
  flushWrites: () => Promise<boolean>;
  flushAfterDebounce: () => void;
  /** Cancels the pending debounce or retry. */
  cancelTimer: () => void;
};

type StateWriterOptions = {
  storage: StorageService;
  getState: () => PersistedState;
  /** The keys whose stored value differs from `getState()` at the start. */
  staleKeys: readonly string[];
  onWriteEnd: (isSaved: boolean) => void;
};

async function writeKeys(
  storage: StorageService,
  state: PersistedState,
  keys: readonly string[],
): Promise<void> {
  const entries = keys.map((key): [string, string] => [key, serializeValue(state, key)]);
  await storage.multiSet(entries);
  const deletedKeys = entries.filter(([, value]) => value === TOMBSTONE).map(([key]) => key);
  if (deletedKeys.length > 0) {
    await storage.multiRemove(deletedKeys);
  }
}

/** Writes the keys that changed, one transaction at a time, and retries until one succeeds. */
export function createStateWriter(options: StateWriterOptions): StateWriter {
  const { storage, getState, staleKeys, onWriteEnd } = options;
  // A key stays pending even if its change is undone, because a failed write may have committed.
  const pendingKeys = new Set(staleKeys);
  let previousState = getState();
  let lastWrite = Promise.resolve(true);
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function writePendingKeys(): Promise<boolean> {
    cancelTimer();
    const state = getState();
    findChangedKeys(previousState, state).forEach((key) => pendingKeys.add(key));
    previousState = state;
    if (pendingKeys.size === 0) {
      return true;
    }
    try {
      await writeKeys(storage, state, [...pendingKeys]);
    } catch {
      scheduleFlush(RETRY_DELAY_MS);
      onWriteEnd(false);
      return false;
    }
    pendingKeys.clear();
    onWriteEnd(true);
    return true;
  }

  function flushWrites(): Promise<boolean> {
    lastWrite = lastWrite.then(writePendingKeys);
    return lastWrite;
  }

  function cancelTimer(): void {
    clearTimeout(timer);
  }

  function scheduleFlush(delayMs: number): void {
    cancelTimer();
    timer = setTimeout(flushWrites, delayMs);
  }

  return { flushWrites, flushAfterDebounce: () => scheduleFlush(DEBOUNCE_MS), cancelTimer };
}
