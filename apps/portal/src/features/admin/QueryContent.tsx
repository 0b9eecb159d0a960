import { getErrorMessage } from '@daily-routine/client/api/error-message';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { LoadingSkeleton } from '../../components/LoadingSkeleton';

interface QueryContentProps {
  query: UseQueryResult;
  children?: ReactNode;
}

/** Shows the loading or error state until `query` has data, and `children` from then on. */
export function QueryContent({ query, children }: QueryContentProps): ReactNode {
  if (query.data !== undefined) {
    return children;
  }
  if (query.isError) {
    return <ErrorState description={getErrorMessage(query.error)} onRetry={query.refetch} />;
  }
  return <LoadingSkeleton rowCount={5} />;
}
