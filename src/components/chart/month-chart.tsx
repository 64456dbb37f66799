import type { ReactElement } from 'react';

import { createChartModel } from '@/domain/trackers/chart/chart-model';
import { CURRENT_MONTH_VIEW } from '@/domain/trackers/chart/chart-period';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';

import { createChartLayout } from './chart-layout';
import { EmptyPlot } from './empty-plot';
import { TrackerChart } from './tracker-chart';

type MonthChartProps = { display: TrackerDisplay; width: number; height: number };

/** The last 30 days, with no projection. It does not respond to touch. */
export function MonthChart({ display, width, height }: MonthChartProps): ReactElement {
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
