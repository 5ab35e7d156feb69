import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { useNow } from '../../../hooks/useNow';
import { formatCountdown } from '../../../i18n/format';
import { useProfile } from '../../profile/api/useProfile';
import { MapPill } from './MapPill';

export function ResetCountdown() {
  const { t } = useTranslation();
  const now = useNow();
  const { data: profile, hasWeekEnded } = useProfile();
  if (!profile || hasWeekEnded) return null;
  return (
    <MapPill
      leading={<Icon icon={Timer} tone="accent" size={15} />}
      label={t('map.resetsIn', { countdown: formatCountdown(profile.resetsAt, now) })}
    />
  );
}
