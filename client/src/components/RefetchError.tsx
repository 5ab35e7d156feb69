import { ErrorState } from './ErrorState';
import { useIsOffline } from '../hooks/useIsOffline';

interface RefetchErrorProps {
  query: { error: unknown; refetch: () => unknown };
  title: string;
}

/** A query's failure above the content that stays. Offline, the screen already names the cause. */
export function RefetchError({ query, title }: RefetchErrorProps) {
  const isOffline = useIsOffline();
  if (!query.error || isOffline) return null;
  return <ErrorState isInline title={title} error={query.error} onRetry={query.refetch} />;
}
