import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../../components/SectionHeader';
import { useNow } from '../../../hooks/useNow';
import { formatDate } from '../../../i18n/format';
import { parseWeekKey, shiftWeekKey } from '../../map/core/weekKey';
import { useProfile } from '../../profile/api/useProfile';

export function WeekHeading({ weekKey }: { weekKey: string }) {
  const { t } = useTranslation();
  const now = useNow();
  const { data: profile, hasWeekEnded } = useProfile();
  const currentWeekKey = hasWeekEnded ? undefined : profile?.weekKey;

  if (weekKey === currentWeekKey) return <SectionHeader title={t('rides.list.thisWeek')} />;
  if (shiftWeekKey(weekKey, 1) === currentWeekKey) return <SectionHeader title={t('rides.list.lastWeek')} />;
  return (
    <SectionHeader title={t('rides.list.weekOf', { date: formatDate(parseWeekKey(weekKey).monday, now) })} />
  );
}
