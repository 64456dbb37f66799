import { showToast } from '@/components/toast/show-toast';
import { formatReadingCount } from '@/domain/trackers/format-tracker-value';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useServices } from '@/services/use-services';
import { flushPendingWrites } from '@/store/flush-pending-writes';
import { useAppDispatch } from '@/store/store-hooks';
import { deleteTracker } from '@/store/trackers-slice';

/** Returns a function that asks for confirmation, deletes the tracker and closes its screen. */
export function useDeleteTracker({
  tracker,
  readings,
  formatOptions,
}: TrackerDisplay): () => Promise<void> {
  const { dialogs } = useServices();
  const dispatch = useAppDispatch();
  const { closeScreen } = useScreenNavigation();

  return async () => {
    const readingCountText = formatReadingCount(readings.length, formatOptions);
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete “${tracker.name}”?`,
      message:
        readings.length === 0
          ? 'It has no readings. Its cards will be removed from every dashboard.'
          : `This deletes its ${readingCountText} and removes its cards from every dashboard. It can’t be undone.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
    });
    if (!isConfirmed) {
      return;
    }
    // Closing first returns to the previous screen; a missing tracker redirects to the dashboard.
    closeScreen();
    dispatch(deleteTracker({ trackerId: tracker.id }));
    if (await dispatch(flushPendingWrites())) {
      showToast({ message: 'Tracker deleted' });
    }
  };
}
