import type { Drawing } from '../drawing';
import { buildCirclePath } from '../shape-paths';
import { buildDialPath } from '../tick-paths';

export const RUNNING_SHOE: Drawing = [
  {
    paint: 'tintShape',
    path: 'M5 49c-1-7 0-14 2.5-21 3 0 4 5 9 5 4 0 5-4 6.5-7.5 3 0 5 4 9 7.5 6 5 13 7.5 21 9.5 4 1 6.5 3 6.5 5.5C48 53 24 49 5 49z',
  },
  { paint: 'surfaceShape', path: buildCirclePath(47, 19, 11) },
  {
    paint: 'thinOutline',
    path:
      buildDialPath({
        x: 47,
        y: 19,
        radius: 8.5,
        startDegrees: 0,
        stepDegrees: 45,
        tickCount: 8,
        tickLengths: [2],
      }) +
      'M28 29.5l-3 3M32 33l-2.5 3M36.5 36l-2.5 3M41 38.5l-2.5 3M5 39c6 0 10 4 11 10M51 42c-3 2-4 5-4 8',
  },
  { paint: 'colorLine', strokeWidth: 2, path: 'M47 19.5l3.5-4.5M22.5 44.5l3.5-5M28 45.5l3-4' },
  {
    paint: 'accentShape',
    path:
      'M4 49c20 0 44 4 56.5-1.5C61 53 54 57 46 57H8c-4 0-5-4-4-8z' +
      'M43.5 2.5h7v3h-2V8h-3V5.5h-2z',
  },
];
