import type { CardSize } from './card';

type GridSpan = { columnSpan: number; rowSpan: number };

type GridMetrics = { columnWidth: number; rowHeight: number; gap: number };

/** `endRowIndex` is exclusive. */
type RowRange = { startRowIndex: number; endRowIndex: number };

const GRID_SPANS: Record<CardSize, GridSpan> = {
  small: { columnSpan: 1, rowSpan: 1 },
  wide: { columnSpan: 2, rowSpan: 1 },
  large: { columnSpan: 2, rowSpan: 2 },
};

/** The dimensions of a card of `size` in a grid of two columns. */
export function computeCellSize(
  size: CardSize,
  { columnWidth, rowHeight, gap }: GridMetrics,
): { width: number; height: number } {
  const { columnSpan, rowSpan } = GRID_SPANS[size];
  return {
    width: columnSpan * (columnWidth + gap) - gap,
    height: rowSpan * (rowHeight + gap) - gap,
  };
}

/** Adds the rows that each card covers. Cards keep their order, so none fills an earlier gap. */
export function assignGridRows<Item extends { size: CardSize }>(
  cards: readonly Item[],
  columnCount: number,
): (Item & RowRange)[] {
  let startRowIndex = 0;
  let endRowIndex = 0;
  let freeColumnCount = 0;
  return cards.map((card) => {
    const { columnSpan, rowSpan } = GRID_SPANS[card.size];
    if (columnSpan > freeColumnCount) {
      startRowIndex = endRowIndex;
      endRowIndex += rowSpan;
      freeColumnCount = columnCount;
    }
    freeColumnCount -= columnSpan;
    return { ...card, startRowIndex, endRowIndex };
  });
}
