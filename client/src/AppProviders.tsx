import { focusManager } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect } from 'react';

import { useIsForeground } from './hooks/useIsForeground';
import type { Ports } from './ports/ports';
import { PortsContext } from './ports/PortsContext';
import { ConnectivityProvider } from './store/ConnectivityContext';
import { SessionProvider } from './store/SessionContext';

export function AppProviders({ ports, children }: PropsWithChildren<{ ports: Ports }>) {
  const isForeground = useIsForeground();
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  return (
    <PortsContext value={ports}>
      <ConnectivityProvider>
        <SessionProvider>{children}</SessionProvider>
      </ConnectivityProvider>
    </PortsContext>
  );
}
