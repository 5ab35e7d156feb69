import { useColorScheme } from 'react-native';

import { type Palette, PALETTES } from './palettes';

/** Returns the system's colour scheme and its tokens, for icons, SVG and props that take no class. */
export function useTheme(): { scheme: 'light' | 'dark'; colors: Palette } {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return { scheme, colors: PALETTES[scheme] };
}
