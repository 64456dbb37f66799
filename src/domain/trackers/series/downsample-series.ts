import { findExtremes } from './extremes';
import type { SeriesPoint } from './series';

/**
 * Keeps the first and last points, and the lowest and highest of each equal interval of time.
 * The result has at most `maxPointCount` points.
 */
export function downsampleSeries(series: SeriesPoint[], maxPointCount: number): SeriesPoint[] {
  const firstPoint = series[0];
  const lastPoint = series.at(-1);
  if (firstPoint === undefined || lastPoint === undefined || series.length <= maxPointCount) {
    return series;
  }
  const bucketCount = Math.floor((maxPointCount - 2) / 2);
  const bucketDurationMs = (lastPoint.timeMs - firstPoint.timeMs + 1) / bucketCount;
  const buckets = Array.from({ length: bucketCount }, (): SeriesPoint[] => []);
  for (const point of series.slice(1, -1)) {
    buckets[Math.floor((point.timeMs - firstPoint.timeMs) / bucketDurationMs)]?.push(point);
  }
  return [firstPoint, ...buckets.flatMap(listExtremesInOrder), lastPoint];
}

function listExtremesInOrder(bucket: SeriesPoint[]): SeriesPoint[] {
  const extremes = findExtremes(bucket);
  return bucket.filter((point) => point === extremes?.lowest || point === extremes?.highest);
}
