import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { type Palette, palettes } from './palettes';

// react-native-web's useColorScheme resubscribes on each render, and so misses a change during which a
// parent rendered first. This subscription is stable.
function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

const getScheme = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

/** Returns the system's colour scheme and its tokens, for icons, SVG and props that take no class. */
export function useTheme(): { scheme: 'light' | 'dark'; colors: Palette } {
  const scheme = useSyncExternalStore(subscribeToAppearance, getScheme);
  return { scheme, colors: palettes[scheme] };
}
