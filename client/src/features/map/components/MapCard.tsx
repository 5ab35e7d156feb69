import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListGroup } from '../../../components/ListGroup';
import { QueryFallback } from '../../../components/QueryFallback';
import { Text } from '../../../components/Text';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useCellMap } from '../api/useCellMap';
import type { MapSelection } from '../core/mapRequest';
import type { Scope } from '../hooks/useScopes';
import { MapStats } from './MapStats';
import { RidesRow } from './RidesRow';
import { StatsSkeleton } from './StatsSkeleton';
import { TargetLegend } from './TargetLegend';

interface MapCardProps extends Pick<MapSelection, 'mode' | 'areTargetsShown'> {
  scope: Scope;
}

/** The card at the foot of the Map: a summary of the cells, or what to do when there are none. */
export function MapCard({ scope, mode, areTargetsShown }: MapCardProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data: cellMap, ...query } = useCellMap(scope.value, mode);
  // The offline bar already explains cached cells.
  const isErrorShown = query.isError && !(isOffline && cellMap);
  const isEmpty = cellMap?.visitedCellIds.length === 0;

  function renderSummary() {
    if (!cellMap || isErrorShown) {
      return (
        <QueryFallback isInline query={query} errorTitle={t('map.loadFailed')}>
          <StatsSkeleton />
        </QueryFallback>
      );
    }
    if (isEmpty) return <Prompt name={scope.isPack ? 'noPackRides' : 'noRidesThisWeek'} />;
    return <MapStats scope={scope} mode={mode} cellMap={cellMap} />;
  }

  if (mode === 'week' && areTargetsShown) return <TargetLegend scope={scope} />;
  if (isEmpty && !isErrorShown && !scope.canHaveCells) {
    return (
      <Card>
        <Prompt name="noRides" />
        <Button label={t('map.prompt.noRides.action')} onPress={() => router.navigate('/sources')} />
      </Card>
    );
  }
  return (
    <ListGroup>
      <View className="py-3">{renderSummary()}</View>
      <RidesRow />
    </ListGroup>
  );
}

function Prompt({ name }: { name: 'noRides' | 'noRidesThisWeek' | 'noPackRides' }) {
  const { t } = useTranslation();
  return (
    <View className="gap-0.5">
      <Text role="heading" variant="subheading">
        {t(`map.prompt.${name}.title`)}
      </Text>
      <Text variant="caption" tone="muted">
        {t(`map.prompt.${name}.message`)}
      </Text>
    </View>
  );
}
