import { useQueryClient } from '@tanstack/react-query';

import { invalidateTopics } from '../../../api/topics';
import { RefetchError } from '../../../components/RefetchError';
import { Screen } from '../../../components/Screen';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { useProfile } from '../api/useProfile';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { ExplorerCards } from './ExplorerCards';
import { LevelCard } from './LevelCard';
import { NotificationsSection } from './NotificationsSection';
import { ProfileHeader } from './ProfileHeader';
import { RidingSection } from './RidingSection';
import { WeeksCard } from './WeeksCard';

export function ProfileScreen() {
  const queryClient = useQueryClient();
  const refreshProfile = () => invalidateTopics(queryClient, ['rides', 'territory', 'imports']);
  const refreshControl = useRefreshControl(refreshProfile);
  const { data: profile, error, hasWeekEnded } = useProfile();
  // The root guard renders the tabs only for a complete profile.
  if (!profile?.color) return null;

  return (
    <Screen refreshControl={refreshControl}>
      <ProfileHeader profile={profile} />
      <RefetchError query={{ error, refetch: refreshProfile }} />
      <LevelCard profile={profile} />
      <WeeksCard weekKey={profile.weekKey} hasWeekEnded={hasWeekEnded} color={profile.color} />
      <ExplorerCards color={profile.color} />
      <RidingSection profile={profile} />
      <NotificationsSection profile={profile} />
      <AboutSection />
      <AccountSection email={profile.email} />
    </Screen>
  );
}
