import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Session } from '../api/schema';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { usePorts } from '../ports/PortsContext';
import { useConnectivity } from './ConnectivityContext';
import { SessionManager } from './SessionManager';
import type { UserScope } from './userScope';

type SessionActions = Pick<SessionManager, 'signIn' | 'signOut' | 'deleteAccount' | 'endSession'>;

const SessionActionsContext = createContext<SessionActions | null>(null);
const UserScopeContext = createContext<UserScope | null>(null);

/** Renders `children` once the stored session and its cache are restored. */
export function SessionProvider({ children }: PropsWithChildren) {
  const ports = usePorts();
  const connectivity = useConnectivity();
  const [manager] = useState(() => new SessionManager(ports, connectivity));
  useEffect(() => manager.start(), [manager]);

  const scope = useStore(manager.store, (state) => state.scope);
  if (!scope) return null;

  return (
    <SessionActionsContext value={manager}>
      <UserScopeContext value={scope}>
        <QueryClientProvider client={scope.queryClient}>{children}</QueryClientProvider>
      </UserScopeContext>
    </SessionActionsContext>
  );
}

export function useUserScope(): UserScope {
  return useRequiredContext(UserScopeContext, 'UserScopeContext');
}

export function useSession(): Session | null {
  return useUserScope().session;
}

export function useSessionActions(): SessionActions {
  return useRequiredContext(SessionActionsContext, 'SessionActionsContext');
}

/** Empty during the one render between signing out and leaving the screen. */
export function useViewerId(): string {
  return useSession()?.userId ?? '';
}
