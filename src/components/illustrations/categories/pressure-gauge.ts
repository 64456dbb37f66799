import type { Drawing } from '../drawing';
import { buildCirclePath } from '../shape-paths';
import { buildDialPath } from '../tick-paths';

export const PRESSURE_GAUGE: Drawing = [
  { paint: 'accentShape', path: 'M28 48.7V54h-4v7h16v-7h-4v-5.3' + buildCirclePath(32, 26, 23) },
  { paint: 'surfaceShape', path: buildCirclePath(32, 26, 19.5) },
  { paint: 'tintFill', path: buildCirclePath(32, 26, 19) },
  {
    paint: 'thinOutline',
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
  { paint: 'accentShape', path: buildCirclePath(32, 26, 2.6) },
];
