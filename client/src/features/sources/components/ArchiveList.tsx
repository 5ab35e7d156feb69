import { useTranslation } from 'react-i18next';

import { RefetchError } from '../../../components/RefetchError';
import { SectionHeader } from '../../../components/SectionHeader';
import { useArchiveImports } from '../api/useArchiveImports';
import { ArchiveCard } from './ArchiveCard';

export function ArchiveList() {
  const { t } = useTranslation();
  const query = useArchiveImports();
  const archives = query.data ?? [];
  return (
    <>
      {archives.length > 0 && (
        <SectionHeader title={t('sources.archive.listTitle')} detail={t('sources.archive.listDetail')} />
      )}
      <RefetchError query={query} title={t('sources.archive.loadFailed')} />
      {archives.map((archive) => (
        <ArchiveCard key={archive.id} archive={archive} />
      ))}
    </>
  );
}
