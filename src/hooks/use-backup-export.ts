import { createBackupFile } from '@/persistence/create-backup-file';
import { selectPersistedState } from '@/store/select-persisted-state';
import { useAppStore } from '@/store/store-hooks';

import type { ShowNotice } from './notice';
import { useFileExport, type FileExport } from './use-file-export';

/** Exports the store's data, so the backup also holds changes that have failed to save. */
export function useBackupExport(showNotice: ShowNotice): FileExport {
  const store = useAppStore();
  return useFileExport({
    createFile: () => createBackupFile(selectPersistedState(store.getState()), new Date()),
    savedMessage: 'Backup saved',
    sharedMessage: 'Backup created. Check it’s saved.',
    showNotice,
  });
}
