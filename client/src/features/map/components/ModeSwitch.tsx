import { useTranslation } from 'react-i18next';

import { SegmentedControl, type ChoiceProps } from '../../../components/SegmentedControl';
import type { MapMode } from '../core/mapRequest';

interface ModeSwitchProps extends Omit<ChoiceProps<MapMode>, 'label' | 'options'> {
  isPack: boolean;
}

export function ModeSwitch({ isPack, ...choiceProps }: ModeSwitchProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      {...choiceProps}
      label={t('map.mode.label')}
      options={[
        { value: 'week', label: t('map.mode.week') },
        { value: 'explored', label: t(isPack ? 'map.mode.packExplored' : 'map.mode.explored') },
      ]}
    />
  );
}
