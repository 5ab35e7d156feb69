import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryFallback } from '../../../components/QueryFallback';
import { RefetchError } from '../../../components/RefetchError';
import { Screen } from '../../../components/Screen';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { Skeleton } from '../../../components/Skeleton';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { usePendingEdits } from '../../offline/hooks/usePendingEdits';
import { usePacks } from '../api/usePacks';
import { PackCard } from './PackCard';
import { PendingPackCard } from './PendingPackCard';

export function PacksScreen() {
  const { t } = useTranslation();
  const query = usePacks();
  const refreshControl = useRefreshControl(query.refetch);
  const pendingEdits = usePendingEdits().filter(({ type }) => type === 'createPack' || type === 'joinPack');
  const isEmpty = query.data?.length === 0 && pendingEdits.length === 0;

  return (
    <Screen refreshControl={refreshControl}>
      <View className="pt-2">
        <ScreenTitle
          title={t('packs.list.title')}
          description={isEmpty ? undefined : t('packs.list.description')}
        />
      </View>
      {query.data && <RefetchError query={query} />}
      {query.data?.map((pack) => <PackCard key={pack.id} pack={pack} />) ?? (
        <QueryFallback query={query} errorTitle={t('packs.loadFailed')}>
          <Skeleton className="h-40" />
          <Skeleton className="h-40" />
        </QueryFallback>
      )}
      {pendingEdits.map((edit) => (
        <PendingPackCard key={edit.id} edit={edit} />
      ))}
      {isEmpty ? (
        <EmptyState
          illustration="pack"
          title={t('packs.list.emptyTitle')}
          message={t('packs.list.emptyMessage')}
        >
          <AddPackButtons />
        </EmptyState>
      ) : (
        query.data && <AddPackButtons />
      )}
    </Screen>
  );
}

function AddPackButtons() {
  const { t } = useTranslation();
  return (
    <View className="mt-auto gap-2 pt-1">
      <Button icon={Plus} label={t('packs.list.create')} onPress={() => router.navigate('/create-pack')} />
      <Button
        variant="secondary"
        icon={Ticket}
        label={t('packs.list.join')}
        onPress={() => router.navigate('/join-pack')}
      />
    </View>
  );
}
