import { useQueryClient } from '@tanstack/react-query';
import { type ErrorBoundaryProps, router } from 'expo-router';
import { useEffect } from 'react';

import { UiProvider } from '../../../components/UiProvider';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { usePorts } from '../../../ports/PortsContext';
import { ErrorScreen } from './ErrorScreen';

/** Replaces the root layout after a render error. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = usePorts();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  useEffect(() => crashReporter.recordError(error), [crashReporter, error]);

  function restartNavigation() {
    // A cached response that caused the error would cause it again before any refetch.
    // Offline, the cache is all that the user has, so it stays.
    if (!isOffline) queryClient.removeQueries({ type: 'inactive' });
    router.replace('/');
    void retry();
  }

  return (
    <UiProvider>
      <ErrorScreen kind="crash" onLeave={restartNavigation} />
    </UiProvider>
  );
}
