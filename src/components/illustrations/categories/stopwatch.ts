import type { Drawing } from '../drawing';
import { buildCirclePath } from '../shape-paths';
import { buildDialPath } from '../tick-paths';

export const STOPWATCH: Drawing = [
  { paint: 'tintShape', path: buildCirclePath(32, 37, 23) },
  {
    paint: 'thinOutline',
    path: buildDialPath({
      x: 32,
      y: 37,
      radius: 19.5,
      startDegrees: 0,
      stepDegrees: 15,
      tickCount: 24,
      tickLengths: [4.5, 2.5],
    }),
  },
  { paint: 'colorLine', path: 'M32 37l8-11' },
  {
    paint: 'accentShape',
    path: 'M27 3h10v5h-3v5h-4V8h-3zM48 14l5 5-3 3-5-5z' + buildCirclePath(32, 37, 3),
  },
];
