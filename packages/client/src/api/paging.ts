import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** What follows the rows that have been loaded. */
export type PagingStatus = 'loading' | 'failed' | 'has_more' | 'complete';

export function getPagingStatus(query: UseInfiniteQueryResult): PagingStatus {
  if (query.isPending || query.isFetchingNextPage) {
    return 'loading';
  }
  if (query.isError) {
    return 'failed';
  }
  return query.hasNextPage ? 'has_more' : 'complete';
}

/** Loads the next page, or repeats the request that failed. */
export function loadMorePages(query: UseInfiniteQueryResult): void {
  void (query.hasNextPage && !query.isRefetchError ? query.fetchNextPage() : query.refetch());
}
