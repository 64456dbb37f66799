import type { ReactElement } from 'react';

import { ListRow } from '@/components/list/list-row';
import { RowChevron } from '@/components/list/row-chevron';
import { QuantityText } from '@/components/quantity/quantity-text';
import { useContentWidth } from '@/components/use-window-layout';
import { formatReadingValue } from '@/domain/trackers/format-tracker-value';
import { formatGoalProgress } from '@/domain/trackers/goal';
import type { SeriesPoint } from '@/domain/trackers/series/series';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { getSpokenText } from '@/domain/units/formatted-quantity';

import { useTrackerNavigation } from './use-tracker-navigation';

type GoalRowProps = { display: TrackerDisplay; recentSeries: readonly SeriesPoint[] };

const VALUE_WIDTH_RATIO = 0.36;

export function GoalRow({ display, recentSeries }: GoalRowProps): ReactElement {
  const { tracker, readings, formatOptions } = display;
  const { openGoalEditor } = useTrackerNavigation(tracker.id);
  const valueWidth = useContentWidth() * VALUE_WIDTH_RATIO;

  if (tracker.goalValueBase === null) {
    return <ListRow title="Set a goal" trailing={<RowChevron />} onPress={openGoalEditor} />;
  }
  const quantity = formatReadingValue(tracker.goalValueBase, tracker, formatOptions);
  const latestReading = readings.at(-1);
  const progress =
    latestReading &&
    formatGoalProgress(tracker, latestReading.valueBase, recentSeries, formatOptions);
  const spokenGoal = `Goal: ${getSpokenText(quantity)}`;
  return (
    <ListRow
      aria-label={progress ? `${spokenGoal}, ${progress.spokenText}` : spokenGoal}
      title="Goal"
      subtitle={progress?.displayText}
      trailing={
        <>
          <QuantityText quantity={quantity} fontSize={21} maxWidth={valueWidth} />
          <RowChevron />
        </>
      }
      onPress={openGoalEditor}
    />
  );
}
