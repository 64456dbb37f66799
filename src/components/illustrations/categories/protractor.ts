import type { Drawing } from '../drawing';
import { buildCirclePath } from '../shape-paths';
import { buildDialPath } from '../tick-paths';

export const PROTRACTOR: Drawing = [
  { paint: 'tintShape', path: 'M3 44a29 29 0 0 1 58 0v6H3zM17 43h30a15 15 0 0 0-30 0z' },
  {
    paint: 'thinOutline',
    path: buildDialPath({
      x: 32,
      y: 44,
      radius: 29,
      startDegrees: 190,
      stepDegrees: 10,
      tickCount: 17,
      tickLengths: [4.5, 2.5],
    }),
  },
  { paint: 'accentShape', path: 'M30.5 42.5L53 10l3 2-22.5 32.5z' },
  { paint: 'accentShape', path: buildCirclePath(32, 43.5, 3.2) },
];
