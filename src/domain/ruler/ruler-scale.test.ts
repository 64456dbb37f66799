import { AUTO_FORMAT } from '@testing/format-options';

import { getUnit } from '../units/units';
import { formatRulerLabel, getTickPattern } from './ruler-scale';

test.each([
  [1500, 'gram', '1,500'],
  [-10, 'celsius', '−10'],
  [70, 'foot-inch', '5′10″'],
  [7.5, 'fractional-inch', '7 1/2'],
  [175, 'stone-pound', '12 st 7'],
  [1500, 'hour-minute-second', '25:00'],
  [3660, 'hour-minute-second', '1:01:00'],
  [330, 'pace-per-kilometer', '5:30'],
])('labels %d %s as %s', (value, unitId, expectedLabel) => {
  expect(formatRulerLabel(value, getUnit(unitId), AUTO_FORMAT)).toBe(expectedLabel);
});

test('marks fractional inches in halves, quarters, eighths and sixteenths', () => {
  expect(getTickPattern(getUnit('fractional-inch'))).toEqual([0, 3, 2, 3, 1, 3, 2, 3]);
});
