import { router } from 'expo-router';
import ListX from 'lucide-react-native/icons/list-x';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ConnectSources } from './ConnectSources';

export function SourcesScreen() {
  const { t } = useTranslation();
  return (
    <ConnectSources
      header={<ScreenHeader title={t('sources.connect.header')} />}
      extraRow={
        <ListRow
          title={t('sources.skipped.title')}
          subtitle={t('sources.skipped.subtitle')}
          leading={<IconTile icon={ListX} />}
          onPress={() => router.navigate('/sources/skipped')}
        />
      }
    />
  );
}
