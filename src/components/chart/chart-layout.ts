import { formatRulerLabel } from '@/domain/ruler/ruler-scale';
import type { ChartPlot } from '@/domain/trackers/chart/chart-model';
import { createTimeTicks, type TimeTick } from '@/domain/trackers/chart/time-axis';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { getDisplayUnit } from '@/domain/trackers/tracker-unit';
import { MONO_CHARACTER_WIDTH_EM, TEXT_STYLES } from '@/theme/text-styles';

import { convertDayToX, DOT_CLEARANCE, type PlotFrame } from './plot-frame';

export type ChartLayout = {
  plot: ChartPlot;
  frame: PlotFrame;
  valueTicks: { value: number; label: string }[];
  valueLabelFontSize: number;
  timeTicks: TimeTick[];
};

export const VALUE_LABEL_GAP = 9;
const TIME_AXIS_HEIGHT = 22;
const MIN_VALUE_TICK_SPACING = 19;
const MIN_TIME_LABEL_GAP = 10;
/** How far a label may overflow into the padding to the left of the chart. */
const MAX_LABEL_OVERFLOW = 8;
const MAX_VALUE_LABEL_WIDTH_RATIO = 0.4;

export function getLabelWidth(label: string): number {
  return Math.ceil(label.length * MONO_CHARACTER_WIDTH_EM * TEXT_STYLES.scale.fontSize);
}

/** Drops every second tick if the labels would overlap at `height`. */
function listFittingTickValues({ valueAxis: { tickValues } }: ChartPlot, height: number): number[] {
  const hasOverlap = tickValues.length * MIN_VALUE_TICK_SPACING > height - TIME_AXIS_HEIGHT;
  return hasOverlap ? tickValues.filter((_, tickIndex) => tickIndex % 2 === 0) : tickValues;
}

/** Clears each label that would overlap the previous one or overflow `frame`. Its tick stays. */
function removeOverlappingLabels(ticks: TimeTick[], frame: PlotFrame): TimeTick[] {
  let minLabelLeft = -MAX_LABEL_OVERFLOW;
  return ticks.map((tick) => {
    const labelWidth = getLabelWidth(tick.label);
    const labelLeft = convertDayToX(tick.day, frame) - labelWidth / 2;
    if (labelLeft < minLabelLeft) {
      return { ...tick, label: '' };
    }
    minLabelLeft = labelLeft + labelWidth + MIN_TIME_LABEL_GAP;
    return tick;
  });
}

export function createChartLayout(
  plot: ChartPlot,
  { tracker, formatOptions, dateOptions }: TrackerDisplay,
  { width, height }: Pick<PlotFrame, 'width' | 'height'>,
): ChartLayout {
  const unit = getDisplayUnit(tracker);
  const valueTicks = listFittingTickValues(plot, height).map((value) => ({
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
  const frame = { width, height, padding, days: plot.days, values: plot.valueAxis };
  return {
    plot,
    frame,
    valueTicks,
    valueLabelFontSize: (TEXT_STYLES.scale.fontSize * labelWidth) / longestLabelWidth,
    timeTicks: removeOverlappingLabels(createTimeTicks(plot.days, dateOptions), frame),
  };
}
