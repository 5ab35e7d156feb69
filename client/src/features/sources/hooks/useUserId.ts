import { useSession } from '../../../store/SessionContext';

/** Empty during the one render between signing out and leaving the screen. */
export function useUserId(): string {
  return useSession()?.userId ?? '';
}
