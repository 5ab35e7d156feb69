import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';

export function SourcesRow() {
  const { t } = useTranslation();
  return <ListRow icon={Link} title={t('profile.sources.title')} onPress={() => router.push('/sources')} />;
}
