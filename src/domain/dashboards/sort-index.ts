type SortableItem = { id: string; sortIndex: number };

export function sortBySortIndex<Item extends SortableItem>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => first.sortIndex - second.sortIndex);
}

/** Returns `item` itself if it already has `sortIndex`, so that its view does not render again. */
export function setSortIndex<Item extends SortableItem>(item: Item, sortIndex: number): Item {
  return item.sortIndex === sortIndex ? item : { ...item, sortIndex };
}

/** Puts `item` at its `sortIndex`, or last if that is past the end. An existing item moves there. */
export function insertAtSortIndex<Item extends SortableItem>(
  items: readonly Item[],
  item: Item,
): Item[] {
  const otherItems = sortBySortIndex(items).filter(({ id }) => id !== item.id);
  const index = Math.max(item.sortIndex, 0);
  return [...otherItems.slice(0, index), item, ...otherItems.slice(index)].map(setSortIndex);
}
