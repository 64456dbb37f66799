import type { Drawing } from '../drawing';
import { buildRectPath } from '../shape-paths';
import { buildTickColumnPath } from '../tick-paths';

export const STADIOMETER: Drawing = [
  { paint: 'tintShape', path: 'M35 55V5a2 2 0 0 1 2-2h10a2 2 0 0 1 2 2v50z' },
  {
    paint: 'thinOutline',
    path: buildTickColumnPath({ x: 35, y: 23, spacing: 4, tickCount: 8, tickLengths: [7, 3.5] }),
  },
  {
    paint: 'accentShape',
    path:
      'M13 15h13l7-6h18v10H13z' + buildRectPath({ x: 9, y: 55, width: 46, height: 5, radius: 1 }),
  },
  {
    paint: 'colorLine',
    strokeWidth: 2,
    path: 'M22 24v26M18.5 27.5L22 24l3.5 3.5M18.5 46.5L22 50l3.5-3.5',
  },
];
