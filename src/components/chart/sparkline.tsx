import { memo, type ReactElement } from 'react';

import { getEnclosingInterval, padInterval } from '@/domain/trackers/chart/interval';
import type { Measurement } from '@/domain/trackers/reading';
import { downsampleSeries } from '@/domain/trackers/series/downsample-series';
import { createSeries } from '@/domain/trackers/series/series';
import type { TrackerUnit } from '@/domain/trackers/tracker';
import type { ColorName } from '@/theme/themes';

import { ChartCanvas } from './chart-canvas';
import { DOT_CLEARANCE } from './plot-frame';

type SparklineProps = {
  /** Sorted by `takenAt`, oldest first. All of them are drawn, downsampled to fit `width`. */
  readings: readonly Measurement[];
  trackerUnit: TrackerUnit;
  color: ColorName;
  width: number;
  height: number;
};

const PADDING = {
  top: DOT_CLEARANCE / 2,
  right: DOT_CLEARANCE,
  bottom: DOT_CLEARANCE / 2,
  left: 1,
};

/** A line with no axes, for a `Surface`. A screen reader skips it. */
export const Sparkline = memo(function Sparkline({
  readings,
  trackerUnit,
  color,
  width,
  height,
}: SparklineProps): ReactElement | null {
  const points = downsampleSeries(createSeries(readings, trackerUnit), width);
  if (points.length === 0) {
    return null;
  }
  const { minimum, maximum } = getEnclosingInterval(points.map((point) => point.day));
  // A single reading is a dot at the right edge.
  const days = { minimum: minimum < maximum ? minimum : maximum - 1, maximum };
  const values = padInterval(getEnclosingInterval(points.map((point) => point.value)));
  const frame = { width, height, padding: PADDING, days, values };
  // A grid line shows that a single dot belongs to a chart.
  const gridValues = points.length === 1 ? points.map((point) => point.value) : [];
  return <ChartCanvas points={points} frame={frame} color={color} gridValues={gridValues} />;
});
