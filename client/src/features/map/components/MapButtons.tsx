import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Navigation from 'lucide-react-native/icons/navigation';
import Share from 'lucide-react-native/icons/share';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import type { MapSelection } from '../core/mapRequest';
import type { Scope } from '../hooks/useScopes';

interface MapButtonsProps extends Pick<MapSelection, 'mode' | 'areTargetsShown'> {
  scope: Scope;
  onChange: (changes: Partial<MapSelection>) => void;
  onLocate: () => void;
}

export function MapButtons({ scope, mode, areTargetsShown = false, onChange, onLocate }: MapButtonsProps) {
  const { t } = useTranslation();
  return (
    <>
      {scope.canHaveCells && mode === 'week' && (
        <MapButton
          icon={Flag}
          label={t('map.actions.highlightTargets')}
          isSelected={areTargetsShown}
          onPress={() => onChange({ areTargetsShown: !areTargetsShown })}
        />
      )}
      {scope.canHaveCells && (
        <MapButton
          icon={Share}
          label={t('map.actions.export')}
          onPress={() => router.navigate({ pathname: '/export', params: { scope: scope.value, mode } })}
        />
      )}
      <MapButton icon={Navigation} label={t('map.actions.locate')} onPress={onLocate} />
    </>
  );
}

function MapButton(props: ComponentProps<typeof IconButton>) {
  return (
    <View className="rounded-control bg-surface shadow-md">
      <IconButton isFloating {...props} />
    </View>
  );
}
