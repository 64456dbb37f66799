import type { Drawing } from '../drawing';
import { buildRectPath } from '../shape-paths';

const BIT_ROWS = [
  [0, 1, 0, 0, 1, 0, 0],
  [1, 0, 1, 0, 0, 0, 1],
  [0, 1, 0, 0, 0, 1, 0],
];

function buildCellPath(rowIndex: number, columnIndex: number): string {
  const x = 12 + columnIndex * 6.3;
  const y = 22 + rowIndex * 8;
  return buildRectPath({ x, y, width: 3.2, height: 5, radius: 0.6 });
}

function buildCellsPath(bitValue: 0 | 1): string {
  return BIT_ROWS.flatMap((bits, rowIndex) =>
    bits.map((bit, columnIndex) => (bit === bitValue ? buildCellPath(rowIndex, columnIndex) : '')),
  ).join('');
}

export const PUNCHED_CARD: Drawing = [
  { paint: 'tintShape', path: 'M12 15h46a2 2 0 0 1 2 2v30a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V23z' },
  { paint: 'colorFill', fillOpacity: 0.45, path: buildCellsPath(0) },
  { paint: 'accentShape', strokeWidth: 0.8, path: buildCellsPath(1) },
];
