import { getIntervalFraction, type Interval } from '@/domain/trackers/chart/interval';

/** Maps days and display values to the area of a canvas inside its padding. */
export type PlotFrame = {
  width: number;
  height: number;
  padding: { top: number; right: number; bottom: number; left: number };
  days: Interval;
  values: Interval;
};

/** A point as victory-native takes it: `x` and `y` are on the canvas. */
export type PlotPoint = { x: number; y: number; xValue: number; yValue: number };

/** Padding for the dot on a point at the edge of the plot. */
export const DOT_CLEARANCE = 7;

export function getPlotWidth({ width, padding }: PlotFrame): number {
  return width - padding.left - padding.right;
}

export function convertDayToX(day: number, frame: PlotFrame): number {
  return frame.padding.left + getIntervalFraction(day, frame.days) * getPlotWidth(frame);
}

export function convertXToDay(x: number, frame: PlotFrame): number {
  const { minimum, maximum } = frame.days;
  return minimum + ((x - frame.padding.left) / getPlotWidth(frame)) * (maximum - minimum);
}

export function convertValueToY(value: number, { height, padding, values }: PlotFrame): number {
  const plotHeight = height - padding.top - padding.bottom;
  return padding.top + (1 - getIntervalFraction(value, values)) * plotHeight;
}

export function createPlotPoint(day: number, value: number, frame: PlotFrame): PlotPoint {
  return {
    x: convertDayToX(day, frame),
    y: convertValueToY(value, frame),
    xValue: day,
    yValue: value,
  };
}
