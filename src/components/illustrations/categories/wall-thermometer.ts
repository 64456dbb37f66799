import type { Drawing } from '../drawing';
import { buildCirclePath, buildRectPath } from '../shape-paths';
import { buildTickColumnPath } from '../tick-paths';

export const WALL_THERMOMETER: Drawing = [
  { paint: 'tintShape', path: buildRectPath({ x: 17, y: 3, width: 30, height: 58, radius: 8 }) },
  { paint: 'surfaceShape', path: 'M25 16a3.5 3.5 0 0 1 7 0v26.5a7 7 0 1 1-7 0z' },
  {
    paint: 'colorFill',
    path: 'M27.2 24a1.3 1.3 0 0 1 2.6 0v23h-2.6z' + buildCirclePath(28.5, 48.5, 4.3),
  },
  {
    paint: 'thinOutline',
    path: buildTickColumnPath({ x: 36, y: 16, spacing: 4, tickCount: 7, tickLengths: [6, 3] }),
  },
  { paint: 'accentShape', strokeWidth: 1, path: buildCirclePath(32, 7.8, 1.8) },
];
