import { buildDialPath, buildTickColumnPath, buildTickRowPath } from './tick-paths';

test('repeats the tick lengths along a row', () => {
  const path = buildTickRowPath({ x: 10, y: 50, spacing: 4, tickCount: 3, tickLengths: [-6, -3] });

  expect(path).toBe('M10 50v-6M14 50v-3M18 50v-6');
});

test('spaces a column of ticks downward', () => {
  const path = buildTickColumnPath({ x: 10, y: 20, spacing: 5, tickCount: 2, tickLengths: [8] });

  expect(path).toBe('M10 20h8M10 25h8');
});

test('points dial ticks at the center', () => {
  const path = buildDialPath({
    x: 32,
    y: 32,
    radius: 20,
    startDegrees: 0,
    stepDegrees: 90,
    tickCount: 2,
    tickLengths: [5],
  });

  expect(path).toBe('M52.00 32.00L47.00 32.00M32.00 52.00L32.00 47.00');
});
