/**
 * Splits the result of a keyset query into one page and the cursor of the next.
 * @param rows Up to `pageSize + 1` rows. The extra row shows that another page follows.
 */
export function splitPage<Row>(
  rows: Row[],
  pageSize: number,
  getCursor: (lastRow: Row) => string,
): [pageRows: Row[], nextCursor: string | null] {
  const pageRows = rows.slice(0, pageSize);
  const lastRow = pageRows.at(-1);
  const hasNextPage = lastRow !== undefined && rows.length > pageSize;
  return [pageRows, hasNextPage ? getCursor(lastRow) : null];
}
