import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { describeError } from '@/core/errors';

import { ErrorState } from './EmptyState';
import { SkeletonList } from './Skeleton';

/** Stands in for data from the server while it is on its way, or says why it didn't come. */
export function QueryPlaceholder({ query }: { readonly query: UseQueryResult }): ReactElement {
  if (!query.isError || query.isFetching) return <SkeletonList />;
  return <ErrorState message={describeError(query.error)} onRetry={() => void query.refetch()} />;
}
