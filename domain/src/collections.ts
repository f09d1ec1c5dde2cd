/** Keeps the order of `items`, within a group and between groups. Node 20 and Hermes lack `Map.groupBy`. */
export function groupBy<T>(items: T[], getKey: (item: T) => string): [T, ...T[]][] {
  const groupsByKey = new Map<string, [T, ...T[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groupsByKey.get(key);
    if (group) group.push(item);
    else groupsByKey.set(key, [item]);
  }
  return [...groupsByKey.values()];
}

export function indexById<T extends { id: string }>(items: T[]): Map<string, T> {
  return new Map(items.map((item) => [item.id, item]));
}
