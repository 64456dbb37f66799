import { useRef } from 'react';

import { showToast } from '@/components/toast/show-toast';
import type { PersistedState } from '@/domain/persisted-state';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import { useHaptics } from '@/hooks/use-haptics';
import { useImportUndo } from '@/hooks/use-import-undo';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useServices } from '@/services/use-services';
import { importState } from '@/store/import-thunks';
import { useAppDispatch } from '@/store/store-hooks';

type BackupImport = {
  applyImport: (importedState: PersistedState) => Promise<void>;
  confirmReplacement: (importedState: PersistedState) => Promise<void>;
};

/** Ends on the dashboard if `isRestore`, and otherwise in Settings, which offers "Undo import". */
export function useBackupImport(isRestore: boolean): BackupImport {
  const { dialogs } = useServices();
  const dispatch = useAppDispatch();
  const { closeScreen, returnToDashboard } = useScreenNavigation();
  const { runTask } = useExclusiveTask();
  const playHaptic = useHaptics();
  const undoImport = useImportUndo(showToast);
  // The sheet receives taps while it closes, and a second import would replace the state to undo to.
  const hasImported = useRef(false);

  async function applyImport(importedState: PersistedState): Promise<void> {
    if (hasImported.current) {
      return;
    }
    hasImported.current = true;
    const isSaved = await dispatch(importState(importedState));
    playHaptic(isSaved ? 'success' : 'error');
    showToast({
      message: isSaved ? 'Backup imported' : 'Imported, but not saved yet',
      isError: !isSaved,
      action: { label: 'Undo', onPress: undoImport },
    });
    if (isRestore) {
      returnToDashboard();
    } else {
      closeScreen();
    }
  }

  async function confirmReplacement(importedState: PersistedState): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Replace everything?',
      message:
        'All dashboards, trackers, readings and settings on this phone will be replaced by those in the backup.',
      confirmLabel: 'Replace',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) {
      await applyImport(importedState);
    }
  }

  return {
    applyImport,
    confirmReplacement: (importedState) => runTask(() => confirmReplacement(importedState)),
  };
}
