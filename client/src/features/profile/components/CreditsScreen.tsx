import Constants from 'expo-constants';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Logo } from '../../../components/Logo';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useOpenUrl } from '../../../components/useOpenUrl';

const SECTIONS = [
  {
    name: 'data',
    credits: [
      { name: 'geoNames', url: 'https://www.geonames.org' },
      { name: 'geoNamesLicense', url: 'https://creativecommons.org/licenses/by/4.0/' },
    ],
  },
  {
    name: 'design',
    credits: [
      { name: 'inter', url: 'https://fonts.google.com/specimen/Inter' },
      { name: 'barlow', url: 'https://fonts.google.com/specimen/Barlow+Condensed' },
      { name: 'lucide', url: 'https://lucide.dev/license' },
    ],
  },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const version = Constants.expoConfig?.version;
  return (
    <Screen header={<ScreenHeader isModal title={t('profile.credits.title')} fallbackHref="/profile" />}>
      <View className="items-center py-4">
        <Logo size={64} />
        <Text variant="title" className="pt-3">
          {t('common.appName')}
        </Text>
        {version ? (
          <Text variant="caption" tone="muted">
            {t('profile.credits.version', { version })}
          </Text>
        ) : null}
      </View>
      {SECTIONS.map((section) => (
        <Fragment key={section.name}>
          <SectionHeader title={t(`profile.credits.${section.name}`)} />
          <ListGroup>
            {section.credits.map(({ name, url }) => (
              <ListRow
                key={name}
                title={t(`profile.credits.${name}.title`)}
                subtitle={t(`profile.credits.${name}.text`)}
                trailing={<Icon icon={ExternalLink} size={18} />}
                onPress={() => openUrl(url)}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
