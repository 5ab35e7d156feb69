import { useEffect } from 'react';

import { useIsOffline } from '../../../hooks/useIsOffline';
import { usePorts } from '../../../ports/PortsContext';
import { useUserScope } from '../../../store/SessionContext';
import { registerInstallation } from '../api/registerInstallation';

/** Registers this installation with the server, and its background task with the system. */
export function useInstallationRegistration(): void {
  const { backgroundTask, crashReporter } = usePorts();
  const { api, session } = useUserScope();
  const isOffline = useIsOffline();

  useEffect(() => {
    // A failed registration is repeated after the next reconnection or start.
    if (session && !isOffline) registerInstallation(api, session.userId).catch(() => undefined);
  }, [api, isOffline, session]);

  useEffect(() => {
    if (session) backgroundTask.register().catch((error: unknown) => crashReporter.recordError(error));
  }, [backgroundTask, crashReporter, session]);
}
