/** Returns a copy of `items` ordered by `getKey`. Items with equal keys keep their order. */
export function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
  direction: 'ascending' | 'descending' = 'ascending',
): Item[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return [...items].sort((first, second) => {
    const firstKey = getKey(first);
    const secondKey = getKey(second);
    if (firstKey === secondKey) {
      return 0;
    }
    return firstKey < secondKey ? -sign : sign;
  });
}

/** Equivalent to `Map.groupBy`, which Hermes lacks. */
export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}
