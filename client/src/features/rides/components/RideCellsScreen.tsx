import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { ListGroupItem } from '../../../components/ListGroupItem';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { openMap } from '../../map/openMap';
import { useRideDetail } from '../api/useRideDetail';
import { RideFallback } from './RideFallback';

export function RideCellsScreen() {
  const { t } = useTranslation();
  const query = useRideDetail(useLocalSearchParams<{ rideId: string }>().rideId);
  if (!query.data) return <RideFallback query={query} />;
  const { visits } = query.data;

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          isModal
          title={t('common.format.cellCount', { count: visits.length })}
          fallbackHref="/rides"
        />
      }
    >
      <FlatList
        data={visits}
        keyExtractor={(visit) => visit.cellId}
        renderItem={({ item: { cellId, viaRing, traversalCount }, index }) => (
          <ListGroupItem index={index} itemCount={visits.length}>
            <ListRow
              hasChevron
              title={cellId}
              trailing={
                viaRing ? (
                  <Pill tone="accent" label={t('rides.visits.viaRing')} />
                ) : (
                  <Pill label={t('rides.visits.traversalCount', { count: traversalCount })} />
                )
              }
              onPress={() => openMap({ cellId })}
            />
          </ListGroupItem>
        )}
        contentContainerClassName="px-4 pb-4 pt-2"
      />
    </Screen>
  );
}
