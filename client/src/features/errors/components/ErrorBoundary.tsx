import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { UiProvider } from '../../../components/UiProvider';
import { usePorts } from '../../../ports/PortsContext';
import { ErrorScreen } from './ErrorScreen';

/** Replaces the root layout after a render error. `retry` mounts a new navigator, at its first screen. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = usePorts();
  useEffect(() => crashReporter.recordError(error), [crashReporter, error]);

  return (
    <UiProvider>
      <ErrorScreen kind="crash" onLeave={() => void retry()} />
    </UiProvider>
  );
}
