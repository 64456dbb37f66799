import type { Drawing } from '../drawing';
import { buildCirclePath } from '../shape-paths';
import { buildDialPath } from '../tick-paths';

export const PRESSURE_GAUGE: Drawing = [
  { paint: 'brass', path: 'M28 48.7V54h-4v7h16v-7h-4v-5.3' + buildCirclePath(32, 26, 23) },
  { paint: 'paper', path: buildCirclePath(32, 26, 19.5) },
  { paint: 'tint', path: buildCirclePath(32, 26, 19) },
  {
    paint: 'detail',
    path: buildDialPath({
      x: 32,
      y: 26,
      radius: 16.5,
      startDegrees: 135,
      stepDegrees: 22.5,
      tickCount: 13,
      tickLengths: [4.5, 2.5],
    }),
  },
  { paint: 'colorLine', path: 'M32 26l-9-7' },
  { paint: 'brass', path: buildCirclePath(32, 26, 2.6) },
];
