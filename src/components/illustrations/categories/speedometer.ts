import type { Drawing } from '../drawing';
import { buildCirclePath } from '../shape-paths';
import { buildDialPath } from '../tick-paths';

export const SPEEDOMETER: Drawing = [
  { paint: 'tintShape', path: 'M8 50a27 27 0 1 1 48 0z' },
  {
    paint: 'thinOutline',
    path: buildDialPath({
      x: 32,
      y: 38,
      radius: 23,
      startDegrees: 165,
      stepDegrees: 15,
      tickCount: 15,
      tickLengths: [4.5, 2.5],
    }),
  },
  { paint: 'colorLine', path: 'M32 38l12-12' },
  { paint: 'accentShape', path: buildCirclePath(32, 38, 4) },
];
