import type { Drawing } from '../drawing';
import { buildTickColumnPath, buildTickRowPath } from '../tick-paths';

export const SET_SQUARE: Drawing = [
  { paint: 'tintShape', path: 'M9 7v49h49zM21 35v11h11z' },
  {
    paint: 'thinOutline',
    path:
      buildTickColumnPath({ x: 9, y: 19, spacing: 4, tickCount: 9, tickLengths: [5, 2.5] }) +
      buildTickRowPath({ x: 14, y: 56, spacing: 4, tickCount: 9, tickLengths: [-2.5, -5] }),
  },
  { paint: 'accentShape', path: 'M27 11l4-4 24 24 2 6-6-2z' },
];
