import {
  getRulerMinimumValue,
  getRulerPosition,
  getRulerRange,
  getRulerValue,
} from './ruler-range';

test('reaches exactly 100 after 1,000 steps of 0.1 from 0', () => {
  let value = 0;
  for (let stepCount = 0; stepCount < 1000; stepCount += 1) {
    value = getRulerValue(getRulerPosition(value, 0.1) + 1, 0.1);
  }

  expect(value).toBe(100);
});

test.each([
  ['kilogram', 20, 0],
  ['kilogram', -1, -Infinity],
  ['degree', 20, -Infinity],
  ['celsius', 20, -273.15],
  ['kelvin', 20, 0],
  [null, 20, -Infinity],
])('the minimum of %s at %d is %d', (unitId, value, expectedValue) => {
  expect(getRulerMinimumValue(unitId, value)).toBe(expectedValue);
});

test('stops at the last whole step above absolute zero', () => {
  expect(getRulerRange(-459.67, 1).minimumPosition).toBe(-459);
});

test('stops at the last value with 12 significant digits', () => {
  expect(getRulerValue(getRulerRange(0, 0.25).maximumPosition, 0.25)).toBe(9_999_999_999.75);
});

test('starts at 0 for an undefined value', () => {
  expect(getRulerPosition(Infinity, 5)).toBe(0);
});
