import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { targetFormatValues } from '../../../api/schema';
import { useErrorMessage } from '../../../api/useErrorMessage';
import { Button } from '../../../components/Button';
import { QueryFallback } from '../../../components/QueryFallback';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { OfflineBar } from '../../offline/components/OfflineBar';
import { useProfile } from '../../profile/api/useProfile';
import { useCellMap } from '../api/useCellMap';
import { useShareTargets } from '../api/useShareTargets';
import { useTargets } from '../api/useTargets';
import { parseMapParams } from '../core/mapRequest';
import { useScopes, type Scope } from '../hooks/useScopes';
import { CellList } from './CellList';

export function TargetsScreen() {
  const { t } = useTranslation();
  const { scope } = useScopes(parseMapParams(useLocalSearchParams()).scope);
  const homeCity = useProfile().data?.homeCity;
  const cellMapQuery = useCellMap(scope.value, 'week');
  const targetsQuery = useTargets(scope.value);
  const query = {
    error: cellMapQuery.error ?? targetsQuery.error,
    isFetching: cellMapQuery.isFetching || targetsQuery.isFetching,
    refetch: () => Promise.all([cellMapQuery.refetch(), targetsQuery.refetch()]),
  };

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader isModal title={t('map.targets.title')} />}
      footer={scope.canHaveCells && <ExportButtons scope={scope} />}
    >
      <OfflineBar />
      {homeCity && cellMapQuery.data && targetsQuery.data ? (
        <CellList
          scope={scope}
          homeCity={homeCity}
          cellMap={cellMapQuery.data}
          targets={targetsQuery.data}
          query={query}
        />
      ) : (
        <View className="flex-1 px-4 pt-2">
          <QueryFallback query={query} errorTitle={t('map.loadFailed')}>
            <Skeleton className="aspect-[16/10]" />
            <Skeleton className="h-9 w-48" />
            <Skeleton className="h-28" />
          </QueryFallback>
        </View>
      )}
    </Screen>
  );
}

function ExportButtons({ scope }: { scope: Scope }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { mutate: shareTargets, isPending, variables: pendingFormat } = useShareTargets(scope.value);
  const onError = (error: Error) =>
    showToast({ tone: 'danger', title: t('map.targets.exportFailed'), message: getErrorMessage(error) });

  return (
    <>
      <Text variant="caption" tone="muted" className="pb-1 text-center">
        {t('map.targets.exportHint')}
      </Text>
      <View className="flex-row gap-3">
        {targetFormatValues.map((format) => (
          <Button
            key={format}
            variant="secondary"
            className="flex-1"
            label={t(`map.targets.export.${format}`)}
            isLoading={isPending && format === pendingFormat}
            isDisabled={isPending}
            onPress={() => shareTargets(format, { onError })}
          />
        ))}
      </View>
    </>
  );
}
