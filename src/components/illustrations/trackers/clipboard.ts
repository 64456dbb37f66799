import type { Drawing } from '../drawing';
import { buildCirclePath, buildRectPath } from '../shape-paths';
import { buildTickColumnPath, buildTickRowPath } from '../tick-paths';

export const CLIPBOARD: Drawing = [
  { paint: 'tintShape', path: buildRectPath({ x: 10, y: 8, width: 44, height: 53, radius: 4 }) },
  { paint: 'surfaceShape', path: 'M15 15h34v41H15z' },
  {
    paint: 'thinOutline',
    path:
      'M20 24v27h25' +
      buildTickColumnPath({ x: 20, y: 27, spacing: 5, tickCount: 5, tickLengths: [2] }) +
      buildTickRowPath({ x: 25, y: 51, spacing: 5, tickCount: 4, tickLengths: [-2] }),
  },
  { paint: 'colorLine', path: 'M25 43l6-8 5 4 8-12' },
  { paint: 'accentShape', path: 'M22 18v-5a3 3 0 0 1 3-3h2V8a5 5 0 0 1 10 0v2h2a3 3 0 0 1 3 3v5z' },
  { paint: 'surfaceShape', strokeWidth: 1, path: buildCirclePath(32, 8.2, 1.7) },
];
