import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { DashboardRedirect } from '@/components/screen/dashboard-redirect';
import { LimitSheet } from '@/components/sheet/limit-sheet';
import { hideToast } from '@/components/toast/show-toast';
import { formatCount } from '@/domain/numbers/format-count';
import { MAX_READING_COUNT } from '@/domain/trackers/reading';
import { useInitialSelection } from '@/hooks/use-initial-selection';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useTrackerDisplay } from '@/hooks/use-tracker-display';
import { selectCanAddReading, selectTrackerReadings } from '@/store/readings-slice';

import { ReadingEditor } from './reading-editor';

export function ReadingEditorScreen(): ReactElement {
  const { trackerId, readingId } = useLocalSearchParams<{
    trackerId: string;
    readingId?: string;
  }>();
  const display = useTrackerDisplay(trackerId);
  const readings = useInitialSelection((state) => selectTrackerReadings(state, trackerId));
  const canAddReading = useInitialSelection(selectCanAddReading);
  const { closeScreen } = useScreenNavigation();
  // An earlier toast's Undo could delete this reading, or use the last room for it, before Save.
  useEffect(hideToast, []);

  const reading = readingId === undefined ? null : readings.find(({ id }) => id === readingId);
  if (display === null || reading === undefined) {
    return <DashboardRedirect />;
  }
  if (reading === null && !canAddReading) {
    const limitText = formatCount(MAX_READING_COUNT, 'reading', display.formatOptions);
    return (
      <LimitSheet
        title="New reading"
        heading="No room for more"
        message={`You can keep up to ${limitText} in all. To add another, delete some readings, or export a tracker and delete it.`}
        onClose={closeScreen}
      />
    );
  }
  return <ReadingEditor display={{ ...display, readings }} reading={reading} />;
}
