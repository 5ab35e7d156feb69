import { Stack } from 'expo-router';

import { useProfile } from '../../src/features/profile/api/useProfile';

/** Saving the visibility completes the profile, and the guards then leave only the last step. */
export default function OnboardingLayout() {
  const isOnboarded = useProfile().data?.isOnboarded === true;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="profile" />
        <Stack.Screen name="visibility" />
      </Stack.Protected>
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="sources" />
      </Stack.Protected>
    </Stack>
  );
}
