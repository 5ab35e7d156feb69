import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../../api/useErrorMessage';
import { ErrorState } from '../../../components/ErrorState';
import { SectionHeader } from '../../../components/SectionHeader';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useArchiveImports } from '../api/useArchiveImports';
import { ArchiveCard } from './ArchiveCard';

export function ArchiveList() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const { data: archives = [], error, refetch } = useArchiveImports();
  return (
    <>
      {archives.length > 0 && (
        <SectionHeader title={t('sources.archive.listTitle')} detail={t('sources.archive.listDetail')} />
      )}
      {error && !isOffline && (
        <ErrorState
          isInline
          title={t('sources.archive.loadError')}
          message={getErrorMessage(error)}
          onRetry={() => void refetch()}
        />
      )}
      {archives.map((archive) => (
        <ArchiveCard key={archive.id} archive={archive} />
      ))}
    </>
  );
}
