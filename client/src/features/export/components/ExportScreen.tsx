import { useLocalSearchParams } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/ChipGroup';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import type { MapStyle, MapViewHandle } from '../../../ports/mapView';
import { useTheme } from '../../../theme/useTheme';
import { useCellMap } from '../../map/api/useCellMap';
import { ModeSwitch } from '../../map/components/ModeSwitch';
import { getOwnedCellIds } from '../../map/core/layers';
import { parseMapParams } from '../../map/core/mapRequest';
import { useScopes } from '../../map/hooks/useScopes';
import { OfflineBar } from '../../offline/components/OfflineBar';
import { ExportActions } from './ExportActions';
import { ExportPreview } from './ExportPreview';
import { StylePicker } from './StylePicker';

export function ExportScreen() {
  const { t } = useTranslation();
  const initialSelection = parseMapParams(useLocalSearchParams());
  const [scopeValue, setScopeValue] = useState(initialSelection.scope);
  const [mode, setMode] = useState(initialSelection.mode);
  const [mapStyle, setMapStyle] = useState<MapStyle>(useTheme().scheme);
  const [isMapLoaded, setIsMapLoaded] = useState(false);
  const mapRef = useRef<MapViewHandle>(null);

  const { scope, scopes } = useScopes(scopeValue);
  const { data: cellMap, error, refetch } = useCellMap(scope.value, mode);
  const cellIds = useMemo(
    () => cellMap && (mode === 'week' ? getOwnedCellIds(cellMap, scope.id) : cellMap.visitedCellIds),
    [cellMap, mode, scope.id],
  );

  return (
    <Screen
      header={
        <>
          <ScreenHeader isModal title={t('export.title')} />
          <OfflineBar />
        </>
      }
      footer={<ExportActions mapRef={mapRef} isReady={isMapLoaded && Boolean(cellIds?.length)} />}
    >
      <ExportPreview
        mapRef={mapRef}
        mapStyle={mapStyle}
        scope={scope}
        cellIds={cellIds}
        weekKey={mode === 'week' ? cellMap?.weekKey : undefined}
        error={error}
        onRetry={refetch}
        onLoad={() => setIsMapLoaded(true)}
      />
      <SectionHeader title={t('export.style.label')} />
      <StylePicker value={mapStyle} color={scope.color} onChange={setMapStyle} />
      <SectionHeader title={t('export.territory')} />
      <ModeSwitch isPack={scope.isPack} value={mode} onChange={setMode} />
      {scopes.length > 1 && (
        <ChipGroup
          label={t('export.territory')}
          options={scopes}
          value={scope.value}
          onChange={setScopeValue}
        />
      )}
    </Screen>
  );
}
