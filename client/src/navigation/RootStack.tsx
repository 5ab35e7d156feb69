import { Stack } from 'expo-router';

import { LaunchScreen } from '../features/auth/components/LaunchScreen';
import { useProfile } from '../features/profile/api/useProfile';
import { useSession } from '../store/SessionContext';
import { SignedInServices } from './SignedInServices';

/**
 * Guards the routes. A link to a guarded route opens the first available one instead, so the order matters:
 * the tabs once onboarded, onboarding once signed in, otherwise sign-in.
 */
export function RootStack() {
  const isSignedIn = useSession() !== null;
  const profile = useProfile().data;
  if (isSignedIn && !profile) return <LaunchScreen />;

  const isOnboarded = isSignedIn && profile?.isOnboarded === true;
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" />
          {/* Not a native modal, which on iOS would cover the sheets and toasts drawn at the root. */}
          <Stack.Screen name="(modals)" options={{ animation: 'slide_from_bottom' }} />
          <Stack.Screen name="pack/[packId]" />
          <Stack.Screen name="rides/index" />
          <Stack.Screen name="rides/[rideId]" />
          <Stack.Screen name="source-callback" />
          <Stack.Screen name="sources/index" />
          <Stack.Screen name="sources/import" />
          <Stack.Screen name="sources/skipped" />
          <Stack.Screen name="week/[weekKey]" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
        <Stack.Screen name="join/[code]" />
      </Stack>
      {isOnboarded && <SignedInServices />}
    </>
  );
}
