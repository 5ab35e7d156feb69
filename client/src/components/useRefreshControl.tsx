import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../theme/useTheme';

/** Returns a list's `refreshControl`. It spins for a pull only, not for background refetches. */
export function useRefreshControl(refresh: () => Promise<unknown>) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    // The screen shows a failure through its query's state.
    await Promise.allSettled([refresh()]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
