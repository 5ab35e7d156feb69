import { router } from 'expo-router';

import { useSession } from '../../../store/SessionContext';
import { useProfile } from '../../profile/api/useProfile';
import { ErrorScreen } from './ErrorScreen';

export function NotFoundScreen() {
  const session = useSession();
  const { data: profile } = useProfile();

  // The router ignores a navigation to a guarded route.
  function openFirstScreen() {
    if (!session) router.dismissTo('/welcome');
    else router.dismissTo(profile?.isOnboarded ? '/' : '/onboarding/profile');
  }

  return <ErrorScreen kind="notFound" onLeave={openFirstScreen} />;
}
