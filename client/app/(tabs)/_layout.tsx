import { Tabs } from 'expo-router/js-tabs';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBar } from '../../src/navigation/TabBar';

export default function TabsLayout() {
  // The tab bar covers the bottom inset.
  const screenInsets = { ...useSafeAreaInsets(), bottom: 0 };
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      )}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
