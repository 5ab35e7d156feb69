import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../../api/useErrorMessage';
import { ErrorState } from '../../../components/ErrorState';
import { ListGroup } from '../../../components/ListGroup';
import { Screen } from '../../../components/Screen';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { OfflineBar } from '../../offline/components/OfflineBar';
import { useSourceLinks } from '../api/useSourceLinks';
import { useSyncSources } from '../hooks/useSyncSources';
import { ImportFilesRow } from './ImportFilesRow';
import { RowsSkeleton } from './RowsSkeleton';
import { SourceList } from './SourceList';

interface ConnectSourcesProps {
  header: ReactNode;
  footer?: ReactNode;
  /** A row under "Import files". */
  extraRow?: ReactNode;
}

/** The screen that onboarding and the Profile share. */
export function ConnectSources({ header, footer, extraRow }: ConnectSourcesProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const syncSources = useSyncSources();
  const links = useSourceLinks();
  const refreshControl = useRefreshControl(() => Promise.all([syncSources(), links.refetch()]));
  return (
    <Screen
      header={
        <>
          {header}
          <OfflineBar />
        </>
      }
      footer={footer}
      refreshControl={refreshControl}
    >
      <ScreenTitle title={t('sources.connect.title')} description={t('sources.connect.description')} />
      {links.isPending && <RowsSkeleton />}
      {links.isError && !(isOffline && links.data) && (
        <ErrorState
          isInline
          title={t('sources.connect.loadError')}
          message={getErrorMessage(links.error)}
          onRetry={() => void links.refetch()}
        />
      )}
      {links.data && <SourceList links={links.data} />}
      <ListGroup>
        <ImportFilesRow />
        {extraRow}
      </ListGroup>
    </Screen>
  );
}
