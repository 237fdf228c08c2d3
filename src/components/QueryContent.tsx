import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { LoadFailure } from './LoadFailure';

/** The part of a plain or paged query result that the state components read. */
export type QueryState<Data = unknown> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'isFetching' | 'isPaused' | 'dataUpdatedAt'
> & {
  refetch: () => Promise<unknown>;
  isRefetchError: boolean;
};

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  /** Shows a failure as a notice, for one section of a screen. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the data if there is any, and otherwise the loading, failed or offline state. */
export function QueryContent<Data>({
  query,
  skeleton,
  isInline,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused || (query.error && !query.isFetching)) {
    return (
      <LoadFailure
        error={query.isPaused ? null : query.error}
        onRetry={query.refetch}
        isInline={isInline}
      />
    );
  }
  return skeleton;
}
