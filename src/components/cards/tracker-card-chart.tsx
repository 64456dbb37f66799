import type { ReactElement } from 'react';

import { createChartModel } from '@/domain/trackers/chart-model';
import { CURRENT_MONTH_VIEW } from '@/domain/trackers/chart-period';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';

import { createChartLayout } from '../chart/chart-layout';
import { EmptyPlot } from '../chart/empty-plot';
import { TrackerChart } from '../chart/tracker-chart';

type TrackerCardChartProps = { display: TrackerDisplay; width: number; height: number };

/** The one-month chart of a large card. */
export function TrackerCardChart({ display, width, height }: TrackerCardChartProps): ReactElement {
  const { tracker, readings, formatOptions, dateOptions } = display;
  const { plot } = createChartModel({
    tracker,
    readings,
    view: CURRENT_MONTH_VIEW,
    today: dateOptions.today,
    projection: null,
  });
  if (plot === null) {
    return <EmptyPlot message="No readings in the last 30 days" minHeight={height} />;
  }
  const layout = createChartLayout(plot, display, { width, height });
  return <TrackerChart layout={layout} tracker={tracker} formatOptions={formatOptions} />;
}
