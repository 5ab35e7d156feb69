import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { targetFormatValues } from '../../../api/schema';
import { useErrorMessage } from '../../../api/useErrorMessage';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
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
import { LoadError } from './LoadError';

export function TargetsScreen() {
  const { t } = useTranslation();
  const { scope } = useScopes(parseMapParams(useLocalSearchParams()).scope);
  const homeCity = useProfile().data?.homeCity;
  const cellMapQuery = useCellMap(scope.value, 'week');
  const targetsQuery = useTargets(scope.value);
  const refetch = () => Promise.all([cellMapQuery.refetch(), targetsQuery.refetch()]);

  function renderContent() {
    const error = cellMapQuery.error ?? targetsQuery.error;
    if (homeCity && cellMapQuery.data && targetsQuery.data) {
      return (
        <CellList
          scope={scope}
          homeCity={homeCity}
          cellMap={cellMapQuery.data}
          targets={targetsQuery.data}
          error={error}
          onRefresh={refetch}
        />
      );
    }
    return error ? <LoadError error={error} onRetry={refetch} /> : <CellListSkeleton />;
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader isModal title={t('map.targets.title')} />}
      footer={scope.canHaveCells && <ExportButtons scope={scope} />}
    >
      <OfflineBar />
      {renderContent()}
    </Screen>
  );
}

function CellListSkeleton() {
  return (
    <SkeletonGroup className="gap-3 px-4 pt-2">
      <Skeleton className="aspect-[16/10]" />
      <Skeleton className="h-9 w-48" />
      <Skeleton className="h-28" />
    </SkeletonGroup>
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
