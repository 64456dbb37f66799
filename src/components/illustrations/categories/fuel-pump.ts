import type { Drawing } from '../drawing';
import { buildRectPath } from '../shape-paths';

export const FUEL_PUMP: Drawing = [
  { paint: 'tintShape', path: 'M12 54V11a5 5 0 0 1 5-5h20a5 5 0 0 1 5 5v43z' },
  {
    paint: 'surfaceShape',
    path: buildRectPath({ x: 17, y: 12, width: 20, height: 15, radius: 2 }),
  },
  { paint: 'colorLine', strokeWidth: 2, path: 'M27 24l5-8' },
  { paint: 'outline', path: 'M42 33h3a3 3 0 0 1 3 3v9a4.5 4.5 0 0 0 9 0V24' },
  {
    paint: 'accentShape',
    path:
      'M57 27v-7l-7-8-2 2 4 5v5z' + buildRectPath({ x: 8, y: 54, width: 38, height: 5, radius: 1 }),
  },
];
