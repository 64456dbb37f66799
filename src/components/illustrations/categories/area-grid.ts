import type { Drawing } from '../drawing';
import { buildRectPath } from '../shape-paths';

export const AREA_GRID: Drawing = [
  { paint: 'tintShape', path: buildRectPath({ x: 7, y: 13, width: 44, height: 44, radius: 2 }) },
  {
    paint: 'thinOutline',
    strokeWidth: 0.7,
    path: 'M18 13v44M29 13v44M40 13v44M7 24h44M7 35h44M7 46h44',
  },
  { paint: 'accentShape', path: 'M7 35h22v22H7z' },
  { paint: 'thinOutline', path: 'M7 6h44M7 3.5v5M51 3.5v5M58 13v44M55.5 13h5M55.5 57h5' },
];
