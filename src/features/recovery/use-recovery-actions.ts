import { hideToast, showToast } from '@/components/toast/show-toast';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import type { StorageCorruption } from '@/persistence/load-state';
import { keepValidData, resetStorage } from '@/persistence/recover-storage';
import { useServices } from '@/services/use-services';

type RecoveryActions = {
  retryLoading: () => Promise<void>;
  continueWithValidData: (corruption: StorageCorruption) => Promise<void>;
  resetData: () => Promise<void>;
};

export function useRecoveryActions(loadData: () => Promise<boolean>): RecoveryActions {
  const { storage, dialogs } = useServices();
  const { runTask } = useExclusiveTask();

  async function reloadData(): Promise<void> {
    hideToast();
    if (!(await loadData())) {
      showToast({ message: 'Still can’t open your data', isError: true });
    }
  }

  function showWriteFailure(): void {
    showToast({
      message: 'Couldn’t keep a copy, so nothing was changed. Free up space or restart the phone.',
      isError: true,
    });
  }

  async function confirmReset(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Start fresh?',
      message:
        'Units will open with no cards, trackers or readings. A raw copy of your data stays on this phone, and you can export it from Settings.',
      confirmLabel: 'Start fresh',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) {
      await resetStorage(storage).then(reloadData, showWriteFailure);
    }
  }

  return {
    retryLoading: () => runTask(reloadData),
    continueWithValidData: (corruption) =>
      runTask(() => keepValidData(storage, corruption).then(reloadData, showWriteFailure)),
    resetData: () => runTask(confirmReset),
  };
}
