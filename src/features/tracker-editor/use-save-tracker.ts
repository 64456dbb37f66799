import type { Tracker } from '@/domain/trackers/tracker';
import { useDiscardConfirmation } from '@/hooks/use-discard-confirmation';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useAppDispatch } from '@/store/store-hooks';
import { updateTracker } from '@/store/trackers-slice';

/** Returns a function that saves a tracker and closes the screen. Closing otherwise asks first. */
export function useSaveTracker(hasUnsavedChanges: boolean): (tracker: Tracker) => void {
  const dispatch = useAppDispatch();
  const { closeScreen } = useScreenNavigation();
  const allowClosing = useDiscardConfirmation(hasUnsavedChanges);
  return (tracker) => {
    dispatch(updateTracker(tracker));
    allowClosing();
    closeScreen();
  };
}
