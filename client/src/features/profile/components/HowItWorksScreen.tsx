import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Illustration } from '../../../components/Illustration';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';

/** Each names both an illustration and its text. */
const TOPICS = ['route', 'flag', 'ring', 'pack', 'podium', 'block'] as const;

export function HowItWorksScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader isModal title={t('profile.howItWorks.title')} fallbackHref="/profile" />}>
      {TOPICS.map((topic) => (
        <Card key={topic} accessible className="flex-row items-center">
          <Illustration name={topic} width={90} />
          <View className="flex-1 gap-1">
            <Text role="heading" variant="subheading">
              {t(`profile.howItWorks.${topic}.title`)}
            </Text>
            <Text variant="caption" tone="muted">
              {t(`profile.howItWorks.${topic}.text`)}
            </Text>
          </View>
        </Card>
      ))}
    </Screen>
  );
}
