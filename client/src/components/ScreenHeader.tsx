import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useGoBack } from './useGoBack';

interface ScreenHeaderProps {
  title?: string;
  /** Shows Close instead of Back. */
  isModal?: boolean;
  /** Where Back leads when there is no history. */
  fallbackHref?: Href;
  /** An `IconButton` at the trailing edge. */
  action?: ReactNode;
}

export function ScreenHeader({ title, isModal, fallbackHref, action }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack(fallbackHref);
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-1.5">
      <IconButton
        icon={isModal ? X : ChevronLeft}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={goBack}
      />
      <View className="flex-1">
        {title ? (
          <Text role="heading" variant="subheading" numberOfLines={1} className="text-center">
            {title}
          </Text>
        ) : null}
      </View>
      <View className="min-w-touch">{action}</View>
    </View>
  );
}
