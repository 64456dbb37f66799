import type { Action } from '@reduxjs/toolkit';
import { useRef } from 'react';

import { showToast, type ToastContent } from '@/components/toast/show-toast';
import type { Reading } from '@/domain/trackers/reading';
import { useDiscardConfirmation } from '@/hooks/use-discard-confirmation';
import { useHaptics } from '@/hooks/use-haptics';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useServices } from '@/services/use-services';
import { flushPendingWrites } from '@/store/flush-pending-writes';
import { addReadings, deleteReadings, updateReading } from '@/store/readings-slice';
import { restoreReading } from '@/store/restore-reading';
import { useAppDispatch } from '@/store/store-hooks';

type ReadingActions = {
  saveReading: (reading: Reading, options: { isNew: boolean }) => Promise<void>;
  requestDeletion: (reading: Reading) => Promise<void>;
};

/** Each action closes the editor. Closing it otherwise, with `hasUnsavedChanges`, asks first. */
export function useReadingActions(hasUnsavedChanges: boolean): ReadingActions {
  const dispatch = useAppDispatch();
  const { dialogs } = useServices();
  const { closeScreen } = useScreenNavigation();
  const playHaptic = useHaptics();
  const allowClosing = useDiscardConfirmation(hasUnsavedChanges);
  // Set from the first press on, so that a double tap acts once.
  const isLocked = useRef(false);

  /** A failed write stays pending under the app's banner, so the editor closes either way. */
  async function commitChange(action: Action, toastContent: ToastContent): Promise<void> {
    dispatch(action);
    allowClosing();
    if (await dispatch(flushPendingWrites())) {
      playHaptic('success');
      showToast(toastContent);
    }
    closeScreen();
  }

  async function saveReading(reading: Reading, { isNew }: { isNew: boolean }): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    const { trackerId } = reading;
    const action = isNew ? addReadings({ trackerId, readings: [reading] }) : updateReading(reading);
    await commitChange(action, { message: 'Reading saved' });
  }

  async function requestDeletion(reading: Reading): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete this reading?',
      message: 'It will be removed from the chart and the list.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
    });
    if (!isConfirmed) {
      isLocked.current = false;
      return;
    }
    await commitChange(deleteReadings({ trackerId: reading.trackerId, readingIds: [reading.id] }), {
      message: 'Reading deleted',
      action: { label: 'Undo', onPress: () => dispatch(restoreReading(reading)) },
    });
  }

  return { saveReading, requestDeletion };
}
