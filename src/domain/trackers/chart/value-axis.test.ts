import fc from 'fast-check';

import { AUTO_FORMAT } from '@testing/format-options';

import { formatRulerLabel } from '../../ruler/ruler-scale';
import { getUnit, UNITS } from '../../units/units';
import { createValueAxis } from './value-axis';

test.each([
  ['kilogram', 78.7, 81.4, ['79', '80', '81']],
  ['kilogram', 80, 80, ['79', '80', '81']],
  ['kilogram', 80.1, 80.4, ['80.1', '80.2', '80.3', '80.4']],
  ['kilometer', 0, 0, ['0', '0.5', '1']],
  ['kilometer', 0, 21, ['0', '5', '10', '15', '20']],
  ['stone-pound', 168, 190, ['12 st 0', '12 st 7', '13 st 0', '13 st 7']],
  ['foot-inch', 36, 58, ['3′0″', '3′6″', '4′0″', '4′6″', '5′0″']],
  ['fractional-inch', 33, 34, ['33', '33 1/4', '33 1/2', '33 3/4', '34']],
  ['hour-minute-second', 1477, 1590, ['24:30', '25:00', '25:30', '26:00', '26:30']],
  ['hour-minute-second', 6728, 7900, ['1:55:00', '2:00:00', '2:05:00', '2:10:00']],
] as const)(
  'labels %s from %d to %d with round values',
  (unitId, minimum, maximum, expectedLabels) => {
    const unit = getUnit(unitId);

    const { tickValues } = createValueAxis({ minimum, maximum }, unit, 0);

    expect(tickValues.map((value) => formatRulerLabel(value, unit, AUTO_FORMAT))).toEqual(
      expectedLabels,
    );
  },
);

describe('for any unit and values', () => {
  const valueArbitrary = fc
    .double({ min: -1e15, max: 1e15, noNaN: true })
    .map((value) => Number(value.toFixed(18)));
  const axisArbitrary = fc
    .tuple(fc.constantFrom(...UNITS), fc.array(valueArbitrary, { minLength: 1, maxLength: 2 }))
    .map(([unit, values]) => {
      const interval = { minimum: Math.min(...values), maximum: Math.max(...values) };
      return { values, axis: createValueAxis(interval, unit, -Infinity) };
    });

  test('contains the values', () => {
    fc.assert(
      fc.property(axisArbitrary, ({ values, axis }) => {
        expect(values.filter((value) => value > axis.minimum && value < axis.maximum)).toEqual(
          values,
        );
      }),
    );
  });

  test('has 2 to 7 distinct ticks', () => {
    fc.assert(
      fc.property(axisArbitrary, ({ axis }) => {
        expect([2, 3, 4, 5, 6, 7]).toContain(new Set(axis.tickValues).size);
      }),
    );
  });
});
