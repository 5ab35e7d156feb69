import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

/** The bundled font files, keyed by the family names in tailwind.config.js. */
export const FONT_ASSETS = {
  BarlowCondensed_600SemiBold,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
};
