export type Interval = { minimum: number; maximum: number };

const PADDING_RATIO = 0.1;
/** Values closer than this, relative to their size, are drawn as equal. */
const FLAT_RELATIVE_SPAN = 1e-8;
const FLAT_PADDING_RATIO = 0.02;
/** Smaller values are drawn as 0, since their padding could underflow. */
const MIN_MAGNITUDE = 1e-100;

/** Downsample `values` first: spreading a long array throws. */
export function getEnclosingInterval(values: number[]): Interval {
  return { minimum: Math.min(...values), maximum: Math.max(...values) };
}

/** From 0 at the minimum of `interval` to 1 at its maximum. */
export function getIntervalFraction(value: number, { minimum, maximum }: Interval): number {
  return (value - minimum) / (maximum - minimum);
}

/** The result is never empty, so equal values draw a flat line through its middle. */
export function padInterval({ minimum, maximum }: Interval): Interval {
  const magnitude = Math.abs(maximum);
  const isFlat = maximum - minimum < Math.max(magnitude * FLAT_RELATIVE_SPAN, MIN_MAGNITUDE);
  const flatPadding = magnitude < MIN_MAGNITUDE ? 1 : magnitude * FLAT_PADDING_RATIO;
  const padding = isFlat ? flatPadding : (maximum - minimum) * PADDING_RATIO;
  return { minimum: minimum - padding, maximum: maximum + padding };
}
