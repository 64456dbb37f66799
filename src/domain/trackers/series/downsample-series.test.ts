import fc from 'fast-check';

import { downsampleSeries } from './downsample-series';

function buildSeries(values) {
  return values.map((value, day) => ({
    day,
    value,
    timeMs: day * 86_400_000,
    trendValue: value,
    readingIndex: day,
  }));
}

const seriesArbitrary = fc
  .array(fc.integer(), { minLength: 1, maxLength: 300, size: 'max' })
  .map(buildSeries);

test('keeps a short series whole', () => {
  const series = buildSeries([3, 1, 2]);

  expect(downsampleSeries(series, 20)).toBe(series);
});

test('keeps every isolated peak and trough', () => {
  const values = Object.assign(Array(5000).fill(80), { 700: 91, 2501: 62, 4100: 85 });

  const points = downsampleSeries(buildSeries(values), 500);

  expect(points.map(({ value }) => value).filter((value) => value !== 80)).toEqual([91, 62, 85]);
});

test('never exceeds the point count', () => {
  fc.assert(
    fc.property(seriesArbitrary, (series) => {
      expect(downsampleSeries(series, 20).length).toBeLessThanOrEqual(20);
    }),
  );
});

test('keeps the first and last points', () => {
  fc.assert(
    fc.property(seriesArbitrary, (series) => {
      const points = downsampleSeries(series, 20);

      expect([points[0], points.at(-1)]).toEqual([series[0], series.at(-1)]);
    }),
  );
});

test('keeps the points in order of time', () => {
  fc.assert(
    fc.property(seriesArbitrary, (series) => {
      const points = downsampleSeries(series, 20);

      expect(points).toEqual(series.filter((point) => points.includes(point)));
    }),
  );
});
