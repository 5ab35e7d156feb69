import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../../theme/useTheme';

/** Decorative: the row's text says what is in progress. */
export function RowSpinner() {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors.accent} />;
}
