import { formatReadingCount } from '@/domain/trackers/format-tracker-value';
import type { Tracker } from '@/domain/trackers/tracker';
import { useServices } from '@/services/use-services';
import { flushPendingWrites } from '@/store/flush-pending-writes';
import { selectTrackerReadings } from '@/store/readings-slice';
import { useAppDispatch, useAppSelector } from '@/store/store-hooks';
import { deleteTracker } from '@/store/trackers-slice';

import { useLocale } from './use-locale';

/**
 * Returns a function that asks for confirmation, calls `onConfirm` and deletes `tracker`. It
 * resolves to true once the deletion is stored.
 */
export function useTrackerDeletion(
  tracker: Tracker,
  onConfirm?: () => void,
): () => Promise<boolean> {
  const { dialogs } = useServices();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const readingCount = useAppSelector((state) => selectTrackerReadings(state, tracker.id).length);

  return async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete “${tracker.name}”?`,
      message:
        readingCount === 0
          ? 'It has no readings. Its cards will be removed from every dashboard.'
          : `This deletes its ${formatReadingCount(readingCount, locale)} and removes its cards from every dashboard. It can’t be undone.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
    });
    if (!isConfirmed) {
      return false;
    }
    onConfirm?.();
    dispatch(deleteTracker({ trackerId: tracker.id }));
    return dispatch(flushPendingWrites());
  };
}
