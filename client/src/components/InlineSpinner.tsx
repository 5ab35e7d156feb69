import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme/useTheme';

/** Decorative: the text beside it says what is in progress. */
export function InlineSpinner() {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors.accent} />;
}
