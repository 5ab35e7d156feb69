import { useSegments } from 'expo-router';

import { useLiveUpdates } from '../features/live/hooks/useLiveUpdates';
import { useNotifications } from '../features/notifications/hooks/useNotifications';
import { EditRefusalDialog } from '../features/offline/components/EditRefusalDialog';
import { InvitePrompt } from '../features/packs/components/InvitePrompt';
import { WeeklyRecap } from '../features/profile/components/WeeklyRecap';
import { RideResult } from '../features/rides/components/RideResult';
import { useSyncOnOpen } from '../features/sources/hooks/useSyncOnOpen';

/** Mounts what runs for as long as an onboarded user is signed in. */
export function SignedInServices() {
  useLiveUpdates();
  useNotifications();
  useSyncOnOpen();

  // Prompts wait for the last onboarding step, which comes after the profile is complete.
  const isOnboarding = useSegments()[0] === 'onboarding';
  if (isOnboarding) return null;
  return (
    <>
      <EditRefusalDialog />
      <InvitePrompt />
      <WeeklyRecap />
      <RideResult />
    </>
  );
}
