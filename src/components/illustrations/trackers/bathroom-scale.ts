import type { Drawing } from '../drawing';
import { buildCirclePath } from '../shape-paths';
import { buildDialPath } from '../tick-paths';

export const BATHROOM_SCALE: Drawing = [
  {
    paint: 'tintShape',
    path: 'M14 16h36a7 7 0 0 1 7 7.5l-2.2 30a7 7 0 0 1-7 6.5H16.2a7 7 0 0 1-7-6.5L7 23.5a7 7 0 0 1 7-7.5z',
  },
  { paint: 'accentShape', path: buildCirclePath(32, 19, 15.5) },
  { paint: 'surfaceShape', path: buildCirclePath(32, 19, 12) },
  {
    paint: 'thinOutline',
    path:
      buildDialPath({
        x: 32,
        y: 19,
        radius: 9.5,
        startDegrees: 150,
        stepDegrees: 30,
        tickCount: 9,
        tickLengths: [3, 1.8],
      }) + 'M15.5 38l1 15M20.5 39l.7 15M25.5 41l.4 13M48.5 38l-1 15M43.5 39l-.7 15M38.5 41l-.4 13',
  },
  { paint: 'colorLine', strokeWidth: 2, path: 'M32 21l3-6' },
  { paint: 'accentShape', strokeWidth: 1, path: buildCirclePath(32, 21.5, 1.9) },
];
