import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { UiProvider } from '../src/components/UiProvider';
import { RootStack } from '../src/navigation/RootStack';
import { FONT_ASSETS } from '../src/theme/fonts';

export { ErrorBoundary } from '../src/features/errors/components/ErrorBoundary';

void preventAutoHideAsync();

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // If the fonts fail to load, the system font takes their place.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <UiProvider>
      <RootStack />
    </UiProvider>
  );
}
