import type { ReactElement } from 'react';

import { ListRow } from '@/components/list/list-row';
import { Toggle } from '@/components/toggle';
import { formatEstimate } from '@/domain/trackers/format-tracker-value';
import type { SeriesPoint } from '@/domain/trackers/series/series';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { getDisplayText } from '@/domain/units/formatted-quantity';
import { useAppDispatch } from '@/store/store-hooks';
import { updateTracker } from '@/store/trackers-slice';

type TrendRowProps = { display: TrackerDisplay; recentSeries: readonly SeriesPoint[] };

function getSubtitle({ display: { tracker, formatOptions }, recentSeries }: TrendRowProps): string {
  const latestPoint = recentSeries.at(-1);
  if (!tracker.isTrendEnabled || latestPoint === undefined || recentSeries.length === 1) {
    return 'Smooths out ups and downs';
  }
  return `Now at ${getDisplayText(formatEstimate(latestPoint.trendValue, tracker, formatOptions))}`;
}

export function TrendRow({ display, recentSeries }: TrendRowProps): ReactElement {
  const { tracker } = display;
  const dispatch = useAppDispatch();
  return (
    <ListRow
      title="Trend line"
      subtitle={getSubtitle({ display, recentSeries })}
      trailing={
        <Toggle
          label="Trend line"
          isOn={tracker.isTrendEnabled}
          color={tracker.color}
          onChange={(isTrendEnabled) => dispatch(updateTracker({ ...tracker, isTrendEnabled }))}
        />
      }
    />
  );
}
