import Plus from 'lucide-react-native/icons/plus';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ListSection } from '@/components/list/list-section';
import { ActionBar } from '@/components/screen/action-bar';
import { computeProjection, createRecentSeries } from '@/domain/trackers/series/projection';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { GRID_GAP } from '@/theme/metrics';

import { ChartPanel } from './chart-panel';
import { GoalRow } from './goal-row';
import { LatestReadingHeader } from './latest-reading-header';
import { ProjectionRow } from './projection-row';
import { ReadingList } from './reading-list';
import { TrendRow } from './trend-row';
import { useTrackerNavigation } from './use-tracker-navigation';

export const TrackerHistory = memo(function TrackerHistory({
  display,
}: {
  display: TrackerDisplay;
}): ReactElement {
  const { tracker, readings, dateOptions } = display;
  const { openNewReading, openReading } = useTrackerNavigation(tracker.id);
  const recentSeries = useMemo(
    () => createRecentSeries(readings, tracker, dateOptions.today),
    [readings, tracker, dateOptions.today],
  );
  const projection = useMemo(
    () => computeProjection(recentSeries, tracker, tracker.projectionHorizon),
    [recentSeries, tracker],
  );
  return (
    <>
      <ReadingList
        display={display}
        onOpenReading={openReading}
        header={
          <View style={styles.header}>
            <LatestReadingHeader display={display} />
            <ChartPanel
              display={display}
              projection={tracker.isProjectionEnabled ? projection : null}
              onOpenReading={openReading}
            />
            <ListSection>
              <ProjectionRow display={display} projection={projection} />
              <GoalRow display={display} recentSeries={recentSeries} />
              <TrendRow display={display} recentSeries={recentSeries} />
            </ListSection>
          </View>
        }
      />
      <ActionBar>
        <Button label="Add reading" icon={Plus} onPress={openNewReading} />
      </ActionBar>
    </>
  );
});

const styles = StyleSheet.create({
  header: { gap: GRID_GAP },
});
