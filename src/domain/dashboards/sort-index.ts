type SortableItem = { id: string; sortIndex: number };

export function sortBySortIndex<Item extends SortableItem>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => first.sortIndex - second.sortIndex);
}

/** Sets each `sortIndex` to the array index. An item that already has it keeps its identity. */
export function assignSortIndexes<Item extends SortableItem>(items: readonly Item[]): Item[] {
  return items.map((item, sortIndex) =>
    item.sortIndex === sortIndex ? item : { ...item, sortIndex },
  );
}

/** Puts `item` at its `sortIndex`, or last if that is past the end. An existing item moves there. */
export function insertAtSortIndex<Item extends SortableItem>(
  items: readonly Item[],
  item: Item,
): Item[] {
  const otherItems = sortBySortIndex(items).filter(({ id }) => id !== item.id);
  const index = Math.max(item.sortIndex, 0);
  return assignSortIndexes([...otherItems.slice(0, index), item, ...otherItems.slice(index)]);
}
