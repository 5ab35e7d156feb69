import { useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { City } from '../../../api/schema';
import { IconButton } from '../../../components/IconButton';
import { useGoBack } from '../../../components/useGoBack';
import { useViewerId } from '../../../store/SessionContext';
import { NotFoundScreen } from '../../errors/components/NotFoundScreen';
import { useProfile } from '../../profile/api/useProfile';
import { useViewerColor } from '../../profile/hooks/useViewerColor';
import { usePastCellMap } from '../api/useCellMap';
import { createVisitedLayer, createWeekLayers } from '../core/layers';
import { isWeekKey } from '../core/weekKey';
import { useMapPadding } from '../hooks/useMapPadding';
import { useTerritoryBounds } from '../hooks/useTerritoryBounds';
import { CellMapView } from './CellMapView';
import { MapControls } from './MapControls';
import { PastWeekCard } from './PastWeekCard';

export function PastWeekScreen() {
  const { weekKey } = useLocalSearchParams<{ weekKey: string }>();
  const { data: profile } = useProfile();
  if (!profile?.homeCity || !isWeekKey(weekKey) || weekKey > profile.weekKey) return <NotFoundScreen />;
  return <WeekMap weekKey={weekKey} homeCity={profile.homeCity} hasNextWeek={weekKey < profile.weekKey} />;
}

interface WeekMapProps {
  weekKey: string;
  homeCity: City;
  hasNextWeek: boolean;
}

function WeekMap({ weekKey, homeCity, hasNextWeek }: WeekMapProps) {
  const { t } = useTranslation();
  const goBack = useGoBack('/profile');
  const id = useViewerId();
  const color = useViewerColor();
  const { data: cellMap } = usePastCellMap(weekKey);
  const layers = useMemo(
    () => (cellMap ? [createVisitedLayer(cellMap, color), ...createWeekLayers(cellMap, { id, color })] : []),
    [cellMap, id, color],
  );
  const cameraBounds = useTerritoryBounds(cellMap?.visitedCellIds, homeCity);
  const { padding, onHeaderLayout, onCardLayout } = useMapPadding();

  return (
    <View className="flex-1 bg-background">
      <View className="absolute inset-0">
        <CellMapView
          isInteractive
          accessibilityLabel={t('map.week.mapLabel')}
          cameraBounds={cameraBounds}
          layers={layers}
          padding={padding}
        />
      </View>
      <MapControls
        header={
          <View className="self-start pt-3">
            <IconButton isFloating icon={ChevronLeft} label={t('common.back')} onPress={goBack} />
          </View>
        }
        card={<PastWeekCard weekKey={weekKey} hasNextWeek={hasNextWeek} />}
        onHeaderLayout={onHeaderLayout}
        onCardLayout={onCardLayout}
      />
    </View>
  );
}
