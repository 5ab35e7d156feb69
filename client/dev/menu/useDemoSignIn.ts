import { useQuery } from '@tanstack/react-query';

import { useSessionActions } from '../../src/store/SessionContext';
import { devApi } from '../devPorts';

export function useDemoSignIn() {
  const { signIn, signOut } = useSessionActions();
  // The dev server may still be compiling or seeding when the app opens.
  const { data: users = [] } = useQuery({
    queryKey: ['demoUsers'],
    queryFn: () => devApi.listDemoUsers(),
    retry: true,
    retryDelay: 2000,
  });

  async function signInAs(email: string) {
    await signOut();
    await signIn(await devApi.createSession(email));
  }

  return { users, signInAs };
}
