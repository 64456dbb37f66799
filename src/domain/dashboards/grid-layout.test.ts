import type { CardSize } from './card';
import { assignGridRows, computeCellSize } from './grid-layout';

test.each<[CardSize[], number, number[]]>([
  [['small', 'small', 'small'], 2, [0, 0, 1]],
  [['large', 'wide', 'small'], 2, [0, 2, 3]],
  [['small', 'wide', 'small'], 2, [0, 1, 2]],
  [['small', 'small', 'large', 'small'], 1, [0, 1, 2, 4]],
])('%j in %i columns start at rows %j', (sizes, columnCount, expectedRowIndexes) => {
  const cards = assignGridRows(
    sizes.map((size) => ({ size })),
    columnCount,
  );

  expect(cards.map(({ startRowIndex }) => startRowIndex)).toEqual(expectedRowIndexes);
});

test.each([
  ['small', 173, 148],
  ['wide', 358, 148],
  ['large', 358, 308],
] as const)('a %s cell is %i by %i', (size, width, height) => {
  expect(computeCellSize(size, { columnWidth: 173, rowHeight: 148, gap: 12 })).toEqual({
    width,
    height,
  });
});
