import { formatRulerLabel } from '@/domain/ruler/ruler-scale';
import type { ChartPlot } from '@/domain/trackers/chart-model';
import { createTimeTicks, type TimeTick } from '@/domain/trackers/time-axis';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { getDisplayUnit } from '@/domain/trackers/tracker-unit';
import { TEXT_STYLES } from '@/theme/text-styles';

import { DOT_CLEARANCE, type PlotFrame } from './plot-frame';

export type ChartLayout = {
  plot: ChartPlot;
  frame: PlotFrame;
  valueTicks: { value: number; label: string }[];
  valueLabelFontSize: number;
  timeTicks: TimeTick[];
};

export const VALUE_LABEL_GAP = 9;
const TIME_AXIS_HEIGHT = 22;
/** The advance width of IBM Plex Mono, in em. */
const CHARACTER_WIDTH = 0.6;
const MAX_VALUE_LABEL_WIDTH_RATIO = 0.4;

export function getLabelWidth(label: string): number {
  return Math.ceil(label.length * CHARACTER_WIDTH * TEXT_STYLES.scale.fontSize);
}

export function createChartLayout(
  plot: ChartPlot,
  { tracker, formatOptions, dateOptions }: TrackerDisplay,
  { width, height }: Pick<PlotFrame, 'width' | 'height'>,
): ChartLayout {
  const unit = getDisplayUnit(tracker);
  const valueTicks = plot.valueAxis.tickValues.map((value) => ({
    value,
    label: formatRulerLabel(value, unit, formatOptions),
  }));
  const longestLabelWidth = Math.max(...valueTicks.map(({ label }) => getLabelWidth(label)));
  const labelWidth = Math.min(longestLabelWidth, width * MAX_VALUE_LABEL_WIDTH_RATIO);
  const padding = {
    top: DOT_CLEARANCE,
    right: VALUE_LABEL_GAP + labelWidth,
    bottom: TIME_AXIS_HEIGHT,
    left: DOT_CLEARANCE / 2,
  };
  return {
    plot,
    frame: { width, height, padding, days: plot.days, values: plot.valueAxis },
    valueTicks,
    valueLabelFontSize: (TEXT_STYLES.scale.fontSize * labelWidth) / longestLabelWidth,
    timeTicks: createTimeTicks(plot.days, dateOptions),
  };
}
