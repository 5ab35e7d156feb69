import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Ride } from '../../../api/schema';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useOpenUrl } from '../../../components/useOpenUrl';
import { getSourceName } from '../core/sourceNames';

/** The credit and the link back that Strava and Wahoo require on a ride's page. */
export function SourceAttribution({ ride }: { ride: Pick<Ride, 'source' | 'sourceUrl'> }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { source, sourceUrl } = ride;
  if (source !== 'strava' && source !== 'wahoo') return null;

  const name = getSourceName(source);
  return (
    <View className="items-center">
      {sourceUrl ? (
        <Button
          variant="link"
          icon={ExternalLink}
          label={t('sources.attribution.viewOn', { name })}
          onPress={() => openUrl(sourceUrl)}
        />
      ) : null}
      <Text variant="caption" tone="muted">
        {t('sources.attribution.poweredBy', { name })}
      </Text>
    </View>
  );
}
