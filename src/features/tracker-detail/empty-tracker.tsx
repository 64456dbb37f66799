import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { EmptyTrackerIllustration } from '@/components/illustrations/empty-tracker-illustration';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { useIsShortWindow } from '@/components/use-window-layout';
import type { Tracker } from '@/domain/trackers/tracker';

import { useTrackerNavigation } from './use-tracker-navigation';

export function EmptyTracker({ tracker }: { tracker: Tracker }): ReactElement {
  const { openNewReading, openCsvImport } = useTrackerNavigation(tracker.id);
  const illustrationWidth = useIsShortWindow() ? 190 : 280;
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={<EmptyTrackerIllustration width={illustrationWidth} color={tracker.color} />}
        title={'No readings yet —\nadd your first'}
        message="Start with today’s, or bring your history from another app or a spreadsheet."
      >
        <Button label="Add reading" icon={Plus} onPress={openNewReading} />
        <Button label="Import CSV" variant="text" onPress={openCsvImport} />
      </EmptyState>
    </ScreenScrollView>
  );
}
