/** Returns "1 star" or "3 stars". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "Mum", "Mum and Dad" or "Mum, Dad and Gran". */
export function formatList(items: readonly string[], conjunction: 'and' | 'or'): string {
  const leadingItems = items.slice(0, -1).join(', ');
  return [leadingItems, ...items.slice(-1)].filter(Boolean).join(` ${conjunction} `);
}
