import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import type { CellMap, City, Targets } from '../../../api/schema';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroupItem } from '../../../components/ListGroupItem';
import { ListRow } from '../../../components/ListRow';
import { RefetchError } from '../../../components/RefetchError';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { listCellSections, type ListedCell } from '../core/cellList';
import { getCityCenter } from '../core/framing';
import { useMapLayers } from '../hooks/useMapLayers';
import type { Scope } from '../hooks/useScopes';
import { useTerritoryBounds } from '../hooks/useTerritoryBounds';
import { openMap } from '../openMap';
import { CellMapView } from './CellMapView';
import { CellSectionTitle } from './CellSectionTitle';

interface CellListProps {
  scope: Scope;
  homeCity: City;
  cellMap: CellMap;
  targets: Targets;
  query: { error: Error | null; refetch: () => Promise<unknown> };
}

/** This week's cells in words, so that the territory can be read without seeing the map. */
export function CellList({ scope, homeCity, cellMap, targets, query }: CellListProps) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(query.refetch);
  const sections = useMemo(
    () => listCellSections(cellMap, targets, scope.id, getCityCenter(homeCity)),
    [cellMap, targets, scope.id, homeCity],
  );
  if (sections.length === 0) {
    return (
      <EmptyState
        illustration="flag"
        title={t('map.targets.emptyTitle')}
        message={t('map.targets.emptyMessage')}
      />
    );
  }

  return (
    <SectionList
      sections={sections}
      keyExtractor={(cell) => cell.cellId}
      refreshControl={refreshControl}
      // Android would detach the header's map once it scrolls out of view, which resets its overlays.
      removeClippedSubviews={false}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        <View className="gap-3 px-4 pt-2">
          <RefetchError query={query} />
          <TargetMap scope={scope} homeCity={homeCity} cellMap={cellMap} />
        </View>
      }
      renderSectionHeader={({ section }) => (
        <View className="px-5 pb-2.5 pt-5">
          <CellSectionTitle kind={section.key} color={scope.color} cellCount={section.data.length} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <View className="px-4">
          <ListGroupItem index={index} itemCount={section.data.length}>
            <CellRow cell={item} scope={scope} />
          </ListGroupItem>
        </View>
      )}
    />
  );
}

function TargetMap({ scope, homeCity, cellMap }: Pick<CellListProps, 'scope' | 'homeCity' | 'cellMap'>) {
  const { t } = useTranslation();
  const layers = useMapLayers({ scope, cellMap, mode: 'week', areTargetsShown: true });
  const cameraBounds = useTerritoryBounds(cellMap.visitedCellIds, homeCity);
  return (
    <Card isFlush className="aspect-[16/10]">
      <CellMapView
        accessibilityLabel={t('map.targets.mapLabel')}
        layers={layers}
        cameraBounds={cameraBounds}
      />
    </Card>
  );
}

function CellRow({
  cell: { cellId, owner, distanceKm, direction },
  scope,
}: {
  cell: ListedCell;
  scope: Scope;
}) {
  const { t } = useTranslation();
  const kilometers = Math.round(distanceKm);
  const isRivalOwned = owner !== undefined && owner.id !== scope.id;
  return (
    <ListRow
      leading={<Avatar name={owner?.displayName} color={owner?.color} size={32} />}
      title={
        kilometers > 0
          ? t('map.targets.location', { kilometers, direction: t(`map.targets.directions.${direction}`) })
          : t('map.targets.center')
      }
      subtitle={
        isRivalOwned
          ? t('map.targets.ownedBy', { cellId, name: owner.displayName ?? scope.anonymizedName })
          : cellId
      }
      onPress={() => openMap({ scope: scope.value, cellId })}
    />
  );
}
