import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '../../../components/Logo';
import { Text } from '../../../components/Text';
import { EmailForm } from './EmailForm';
import { TerritoryArtwork } from './TerritoryArtwork';

/** Room under the caret for the field's error message and the submit button. */
const KEYBOARD_CLEARANCE = 140;
const MIN_HERO_WINDOW_HEIGHT = 640;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < MIN_HERO_WINDOW_HEIGHT;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
    >
      <View className={clsx('min-h-40 grow', !isCompact && '-mb-9')}>
        <TerritoryArtwork />
      </View>
      <View className="gap-4 px-6 pb-4">
        <View className="flex-row items-center gap-2.5">
          <Logo />
          <Text variant="heading">{t('common.appName')}</Text>
        </View>
        <View className="gap-2">
          <Text role="heading" variant={isCompact ? 'headline' : 'hero'}>
            {t('auth.welcome.headline')}
          </Text>
          <Text tone="muted">{t('auth.welcome.description')}</Text>
        </View>
        <EmailForm />
        <Text variant="caption" tone="muted" className="text-center">
          {t('auth.welcome.footnote')}
        </Text>
      </View>
    </KeyboardAwareScrollView>
  );
}
