import { undoImport, type UndoOutcome } from '@/store/import-thunks';
import { useAppDispatch } from '@/store/store-hooks';

import type { Notice, ShowNotice } from './notice';

const NOTICES: Record<UndoOutcome, Notice> = {
  saved: { message: 'Import undone' },
  unsaved: { message: 'Import undone, but not saved yet', isError: true },
  expired: { message: 'Can’t undo: you’ve made changes since', isError: true },
};

/** Returns a function that undoes the last import of a backup and reports the outcome. */
export function useImportUndo(showNotice: ShowNotice): () => Promise<void> {
  const dispatch = useAppDispatch();
  return async () => showNotice(NOTICES[await dispatch(undoImport())]);
}
