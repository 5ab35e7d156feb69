import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineSpinner } from '../../../components/InlineSpinner';
import { useIsSyncing } from '../../sources/api/useSourceLinks';
import { ReconnectBanner } from '../../sources/components/ReconnectBanner';
import type { MapMode } from '../core/mapRequest';
import type { Scope } from '../hooks/useScopes';
import { MapPill } from './MapPill';
import { ModeSwitch } from './ModeSwitch';
import { ResetCountdown } from './ResetCountdown';
import { ScopeSwitch } from './ScopeSwitch';

interface MapHeaderProps {
  scope: Scope;
  scopes: readonly Scope[];
  mode: MapMode;
  isLocating: boolean;
  onModeChange: (mode: MapMode) => void;
  onScopeChange: (value: string) => void;
}

export function MapHeader({ scope, scopes, mode, isLocating, onModeChange, onScopeChange }: MapHeaderProps) {
  const { t } = useTranslation();
  const isSyncing = useIsSyncing();
  return (
    // A margin, because phones resolve the `top-full` below against the height without padding.
    <View pointerEvents="box-none" className="mt-3 gap-2">
      <View className="flex-row gap-2">
        <ModeSwitch
          className="min-w-48 flex-1 shadow-md"
          isPack={scope.isPack}
          value={mode}
          onChange={onModeChange}
        />
        <ScopeSwitch scope={scope} scopes={scopes} onChange={onScopeChange} />
      </View>
      <ReconnectBanner />
      <View pointerEvents="none" className="items-center">
        {mode === 'week' && <ResetCountdown />}
      </View>
      {/* Out of the layout, so that a passing status does not shift the map's padding. */}
      <View pointerEvents="none" className="absolute inset-x-0 top-full items-center gap-2 pt-2">
        {isSyncing && <MapPill leading={<InlineSpinner />} label={t('map.syncing')} />}
        {isLocating && <MapPill leading={<InlineSpinner />} label={t('map.location.searching')} />}
      </View>
    </View>
  );
}
