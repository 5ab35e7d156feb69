import { createContext, type PropsWithChildren, useEffect, useState } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { usePorts } from '../ports/PortsContext';
import { type ConnectivityMonitor, createConnectivityMonitor } from './connectivityMonitor';

const ConnectivityContext = createContext<ConnectivityMonitor | null>(null);

export function ConnectivityProvider({ children }: PropsWithChildren) {
  const ports = usePorts();
  const [monitor] = useState(() => createConnectivityMonitor(ports));
  useEffect(() => monitor.start(), [monitor]);

  return <ConnectivityContext value={monitor}>{children}</ConnectivityContext>;
}

export function useConnectivity(): ConnectivityMonitor {
  return useRequiredContext(ConnectivityContext, 'ConnectivityContext');
}
