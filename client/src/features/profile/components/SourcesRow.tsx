import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { useSourceLinks } from '../../sources/api/useSourceLinks';
import { getSourceName } from '../../sources/core/sourceNames';

export function SourcesRow() {
  const { t } = useTranslation();
  const links = useSourceLinks().data?.filter((link) => link.status !== 'unlinked');
  const names = links?.map((link) => getSourceName(link.source)).join(', ');
  const hasError = links?.some((link) => link.status === 'error');
  return (
    <ListRow
      icon={Link}
      title={t('profile.sources.title')}
      subtitle={names === '' ? t('profile.sources.none') : names}
      trailing={hasError && <Pill tone="warning" label={t('profile.sources.needsAttention')} />}
      onPress={() => router.navigate('/sources')}
    />
  );
}
