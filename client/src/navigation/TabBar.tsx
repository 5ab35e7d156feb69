import type { BottomTabBarProps } from 'expo-router/js-tabs';
import MapIcon from 'lucide-react-native/icons/map';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { OfflineBar } from '../features/offline/components/OfflineBar';

const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.map', icon: MapIcon },
  { routeName: 'leaderboards', labelKey: 'common.tabs.leaderboards', icon: Trophy },
  { routeName: 'packs', labelKey: 'common.tabs.packs', icon: Users },
  { routeName: 'profile', labelKey: 'common.tabs.profile', icon: User },
] as const;

/** React Native gives the `tab` role no trait on iOS, so VoiceOver would read a tab as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View className="bg-surface" style={{ paddingBottom: insets.bottom }}>
      <OfflineBar />
      <View role="tablist" className="flex-row border-t border-border">
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const tone = isSelected ? 'accent' : 'muted';
          return (
            <Pressable
              key={routeName}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              className="min-h-14 flex-1 items-center justify-center gap-1 py-1.5 active:opacity-60"
            >
              <Icon icon={icon} tone={tone} size={24} />
              <Text
                variant="tag"
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
              >
                {t(labelKey)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
