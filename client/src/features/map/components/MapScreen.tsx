import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { City } from '../../../api/schema';
import type { Bounds, Position } from '../../../ports/mapView';
import { useWatchPosition } from '../../live/hooks/useWatchPosition';
import { useProfile } from '../../profile/api/useProfile';
import { useCellMap } from '../api/useCellMap';
import { getBoundsCenter } from '../core/bounds';
import { findCellId } from '../core/cells';
import { frameNeighborhood, frameSelectedCell, getCityCenter } from '../core/framing';
import type { MapMode, MapSelection } from '../core/mapRequest';
import { getRemoteBbox } from '../core/remoteArea';
import { useLocate } from '../hooks/useLocate';
import { useMapLayers } from '../hooks/useMapLayers';
import { useMapPadding } from '../hooks/useMapPadding';
import { useMapSelection } from '../hooks/useMapSelection';
import { useScopes } from '../hooks/useScopes';
import { useTerritoryBounds } from '../hooks/useTerritoryBounds';
import { useValueOnFocus } from '../hooks/useValueOnFocus';
import { CellMapView } from './CellMapView';
import { CellSheet } from './CellSheet';
import { MapButtons } from './MapButtons';
import { MapCard } from './MapCard';
import { MapControls } from './MapControls';
import { MapHeader } from './MapHeader';

const FOLLOW_TERRITORY: Partial<MapSelection> = { cellId: undefined, cameraBounds: undefined };

export function MapScreen() {
  const { homeCity, weekKey } = useProfile().data ?? {};
  return homeCity && weekKey ? <CityMap key={homeCity.id} homeCity={homeCity} weekKey={weekKey} /> : null;
}

function CityMap({ homeCity, weekKey }: { homeCity: City; weekKey: string }) {
  const { t } = useTranslation();
  const { selection, updateSelection } = useMapSelection(weekKey);
  const { scope, scopes } = useScopes(selection.scope);
  const [viewport, setViewport] = useState<Bounds>();
  const { data: cellMap } = useCellMap(scope.value, selection.mode);
  const remoteBbox = viewport && getRemoteBbox(viewport, getCityCenter(homeCity));
  const layers = useMapLayers({ ...selection, scope, cellMap, remoteBbox });
  const territoryBounds = useTerritoryBounds(cellMap?.visitedCellIds, homeCity);
  // A covered screen's map is detached, and would lose a camera movement.
  const cameraBounds = useValueOnFocus(selection.cameraBounds ?? territoryBounds);
  const isSheetOpen = selection.cellId !== undefined;
  const { padding, onSheetLayout, ...layoutHandlers } = useMapPadding(isSheetOpen);
  const { locate, isLocating, userPosition } = useLocate((position) =>
    updateSelection({ cameraBounds: frameNeighborhood(position) }),
  );
  const center = viewport && getBoundsCenter(viewport);
  useWatchPosition(center && { lat: center.latitude, lon: center.longitude });

  function changeMode(mode: MapMode) {
    // Far from home, as after importing an old holiday ride, this week's map is usually an empty grid.
    updateSelection(mode === 'week' && remoteBbox ? { ...FOLLOW_TERRITORY, mode } : { mode });
  }

  function toggleCell(position: Position) {
    const cellId = findCellId(position);
    if (!cellId || cellId === selection.cellId) return updateSelection({ cellId: undefined });
    void selectionAsync();
    updateSelection({ cellId, cameraBounds: frameSelectedCell(cellId, viewport) });
  }

  return (
    <View className="flex-1 bg-background">
      {/* A touch fixes the camera, which until then follows the territory. */}
      <View className="absolute inset-0" onTouchStart={() => updateSelection({ cameraBounds })}>
        <CellMapView
          isInteractive
          accessibilityLabel={t('map.label')}
          cameraBounds={cameraBounds}
          layers={layers}
          padding={padding}
          userPosition={userPosition}
          onPress={toggleCell}
          onViewportChange={setViewport}
        />
      </View>
      <MapControls
        {...layoutHandlers}
        header={
          <MapHeader
            scope={scope}
            scopes={scopes}
            mode={selection.mode}
            isLocating={isLocating}
            onModeChange={changeMode}
            onScopeChange={(value) => updateSelection({ ...FOLLOW_TERRITORY, scope: value })}
          />
        }
        buttons={
          !isSheetOpen && (
            <MapButtons {...selection} scope={scope} onChange={updateSelection} onLocate={locate} />
          )
        }
        card={<MapCard {...selection} scope={scope} />}
      />
      <CellSheet
        cellId={selection.cellId}
        scope={scope}
        onLayout={onSheetLayout}
        onClose={() => updateSelection({ cellId: undefined })}
      />
    </View>
  );
}
