interface Identified {
  id: string;
}

export function replaceItem<T extends Identified>(items: T[], id: string, update: (item: T) => T): T[] {
  return items.map((item) => (item.id === id ? update(item) : item));
}

export function removeItem<T extends Identified>(items: T[], id: string): T[] {
  return items.filter((item) => item.id !== id);
}

/** Moves `item` if `items` has it already. `index` is clamped to the list. */
export function insertItem<T extends Identified>(items: T[], item: T, index: number): T[] {
  const otherItems = removeItem(items, item.id);
  const clampedIndex = Math.max(0, index);
  return [...otherItems.slice(0, clampedIndex), item, ...otherItems.slice(clampedIndex)];
}
