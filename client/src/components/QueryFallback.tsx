import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { SkeletonGroup } from './Skeleton';

interface QueryFallbackProps {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
  errorTitle: string;
  isInline?: boolean;
  /** The `Skeleton`s to show while loading. */
  children: ReactNode;
}

/** Stands where a query's data is missing: its error with Retry, or else skeletons. */
export function QueryFallback({ query, errorTitle, isInline, children }: QueryFallbackProps) {
  if (!query.error) return <SkeletonGroup>{children}</SkeletonGroup>;

  return (
    <ErrorState
      title={errorTitle}
      error={query.error}
      isInline={isInline}
      isRetrying={query.isFetching}
      onRetry={query.refetch}
    />
  );
}
