import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../../api/schema';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { useProfile } from '../api/useProfile';
import { useEnqueueProfileUpdate } from '../api/useUpdateProfile';
import { useRecapWeeks } from '../api/useWeeks';
import { findDueRecap } from '../core/recap';
import { RecapSummary } from './RecapSummary';

/** Shows last week's result once, on the first open after a reset. */
export function WeeklyRecap() {
  const { data: profile, hasWeekEnded } = useProfile();
  return profile && !hasWeekEnded ? <RecapDialog profile={profile} /> : null;
}

function RecapDialog({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const updateProfile = useEnqueueProfileUpdate();
  const weeks = useRecapWeeks(profile.weekKey).data?.items ?? [];
  const recap = findDueRecap(weeks, profile.lastRecapWeekKey);
  if (!recap) return null;

  const { weekKey } = recap.week;
  const markSeen = () => updateProfile({ lastRecapWeekKey: weekKey });

  function openWeek() {
    markSeen();
    router.navigate(`/week/${weekKey}`);
  }

  return (
    <Dialog
      isOpen
      leading={<RecapSummary recap={recap} />}
      title={t('profile.recap.title')}
      message={t('profile.recap.message')}
      onClose={markSeen}
      footer={
        <>
          <Button label={t('profile.recap.start')} onPress={markSeen} />
          <Button variant="ghost" label={t('profile.recap.open')} onPress={openWeek} />
        </>
      }
    />
  );
}
