import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { EmptyPlot } from '@/components/chart/empty-plot';
import {
  getViewContainingDay,
  type ChartRange,
  type ChartView,
} from '@/domain/trackers/chart/chart-period';
import { getReadingDay } from '@/domain/trackers/local-time';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';

type EmptyPeriodProps = {
  display: TrackerDisplay;
  range: ChartRange;
  height: number;
  onChange: (view: ChartView) => void;
};

export function EmptyPeriod({ display, range, height, onChange }: EmptyPeriodProps): ReactElement {
  const { today } = display.dateOptions;
  const latestReading = display.readings.at(-1);
  return (
    <EmptyPlot message="No readings in this period" minHeight={height}>
      {latestReading && (
        <Button
          variant="text"
          label="Show the latest"
          onPress={() => onChange(getViewContainingDay(range, getReadingDay(latestReading), today))}
        />
      )}
    </EmptyPlot>
  );
}
