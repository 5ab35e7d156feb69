import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { QueryFallback } from '../../../components/QueryFallback';
import { RefetchError } from '../../../components/RefetchError';
import { Screen } from '../../../components/Screen';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { OfflineBar } from '../../offline/components/OfflineBar';
import { useSourceLinks } from '../api/useSourceLinks';
import { useManualSync } from '../hooks/useSyncSources';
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
  const syncSources = useManualSync();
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
      {links.data ? (
        <>
          <RefetchError query={links} />
          <SourceList links={links.data} />
        </>
      ) : (
        <QueryFallback isInline query={links} errorTitle={t('sources.connect.loadFailed')}>
          <RowsSkeleton />
        </QueryFallback>
      )}
      <ListGroup>
        <ImportFilesRow />
        {extraRow}
      </ListGroup>
    </Screen>
  );
}
