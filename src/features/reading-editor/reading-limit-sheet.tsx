import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { TrackerIllustration } from '@/components/illustrations/tracker-illustration';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { SheetScreen } from '@/components/sheet/sheet-screen';
import { formatReadingCount } from '@/domain/trackers/format-tracker-value';
import { MAX_READING_COUNT } from '@/domain/trackers/reading';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

/** Replaces the form, so that nobody types a reading that cannot be stored. */
export function ReadingLimitSheet({ display }: { display: TrackerDisplay }): ReactElement {
  const { tracker, formatOptions } = display;
  const { closeScreen } = useScreenNavigation();
  const limitText = formatReadingCount(MAX_READING_COUNT, formatOptions);
  return (
    <SheetScreen title="New reading" onClose={closeScreen}>
      <ScreenScrollView>
        <EmptyState
          illustration={
            <TrackerIllustration trackerType={tracker.type} color={tracker.color} size={140} />
          }
          title="No room for more"
          message={`You can keep up to ${limitText} in all. To add another, delete some readings, or export a tracker and delete it.`}
        >
          <Button label="OK" onPress={closeScreen} />
        </EmptyState>
      </ScreenScrollView>
    </SheetScreen>
  );
}
