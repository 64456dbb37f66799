import { formatCount } from '@/domain/numbers/format-count';
import type { Tracker } from '@/domain/trackers/tracker';
import { useServices } from '@/services/use-services';
import { flushPendingWrites } from '@/store/flush-pending-writes';
import { selectTrackerReadings } from '@/store/readings-slice';
import { useAppDispatch, useAppSelector } from '@/store/store-hooks';
import { deleteTracker } from '@/store/trackers-slice';

import type { ShowNotice } from './notice';
import { useLocale } from './use-locale';

/** Returns a function that asks for confirmation, calls `onConfirm` and deletes `tracker`. */
export function useTrackerDeletion(
  tracker: Tracker,
  showNotice: ShowNotice,
  onConfirm?: () => void,
): () => Promise<void> {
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
          : `This deletes its ${formatCount(readingCount, 'reading', locale)} and removes its cards from every dashboard. It can’t be undone.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
    });
    if (!isConfirmed) {
      return;
    }
    onConfirm?.();
    dispatch(deleteTracker({ trackerId: tracker.id }));
    if (await dispatch(flushPendingWrites())) {
      showNotice({ message: 'Tracker deleted' });
    }
  };
}
