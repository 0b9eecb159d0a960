import { useEffect, useState } from 'react';

/** Returns the last of `items` for `durationMs` after it is appended, and otherwise undefined. */
export function useLatestItem<Item>(items: Item[], durationMs: number): Item | undefined {
  const [expiredItems, setExpiredItems] = useState(items);

  useEffect(() => {
    const timer = setTimeout(() => setExpiredItems(items), durationMs);
    return () => clearTimeout(timer);
  }, [items, durationMs]);

  return items.findLast((item) => !expiredItems.includes(item));
}
