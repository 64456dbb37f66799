import type { Drawing } from '../drawing';
import { buildCirclePath } from '../shape-paths';
import { buildDialPath } from '../tick-paths';

export const MEASURING_WHEEL: Drawing = [
  { paint: 'tintShape', path: buildCirclePath(24, 41, 19) + buildCirclePath(24, 41, 11.5) },
  {
    paint: 'thinOutline',
    path:
      buildDialPath({
        x: 24,
        y: 41,
        radius: 19,
        startDegrees: 0,
        stepDegrees: 15,
        tickCount: 24,
        tickLengths: [4.5, 2.5],
      }) +
      buildDialPath({
        x: 24,
        y: 41,
        radius: 11.5,
        startDegrees: 10,
        stepDegrees: 60,
        tickCount: 6,
        tickLengths: [11.5],
      }),
  },
  { paint: 'accentShape', path: 'M22.5 39.7L48.5 7H59a2 2 0 0 1 0 4h-8.5l-25 31.3z' },
  { paint: 'surfaceShape', path: 'M39.5 13.5l8.6 6.8-5.6 7-8.6-6.8z' },
  { paint: 'colorLine', strokeWidth: 2, path: 'M39.2 19l3.6 2.9' },
  { paint: 'accentShape', path: buildCirclePath(24, 41, 3.6) },
];
