import type { SeriesPoint } from './series';

export type Extremes = { lowest: SeriesPoint; highest: SeriesPoint };

export function findExtremes(series: readonly SeriesPoint[]): Extremes | null {
  const firstPoint = series[0];
  if (firstPoint === undefined) {
    return null;
  }
  let lowest = firstPoint;
  let highest = firstPoint;
  for (const point of series) {
    if (point.value < lowest.value) {
      lowest = point;
    } else if (point.value > highest.value) {
      highest = point;
    }
  }
  return { lowest, highest };
}
