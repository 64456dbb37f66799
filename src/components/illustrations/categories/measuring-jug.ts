import type { Drawing } from '../drawing';
import { buildTickColumnPath } from '../tick-paths';

export const MEASURING_JUG: Drawing = [
  { paint: 'tintFill', path: 'M15 29h30l1 25-3 3H17l-3-3z' },
  { paint: 'outline', path: 'M9 9h35l2 44a4 4 0 0 1-4 4H18a4 4 0 0 1-4-4l1.5-35z' },
  {
    paint: 'accentShape',
    path: 'M44.5 16H52a6 6 0 0 1 6 6v12a10 10 0 0 1-12.4 9.7l-.2-4A6.5 6.5 0 0 0 54 34V23a3 3 0 0 0-3-3h-6.5z',
  },
  { paint: 'colorLine', strokeWidth: 1.5, path: 'M15.5 29h29' },
  {
    paint: 'thinOutline',
    path: buildTickColumnPath({ x: 22, y: 20, spacing: 5, tickCount: 7, tickLengths: [8, 4] }),
  },
];
