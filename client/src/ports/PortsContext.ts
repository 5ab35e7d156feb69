import { createContext } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Ports } from './ports';

export const PortsContext = createContext<Ports | null>(null);

export function usePorts(): Ports {
  return useRequiredContext(PortsContext, 'PortsContext');
}
