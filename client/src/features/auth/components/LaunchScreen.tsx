import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { Logo } from '../../../components/Logo';
import { Screen } from '../../../components/Screen';
import { SkeletonGroup } from '../../../components/Skeleton';
import { useSessionActions } from '../../../store/SessionContext';
import { useProfile } from '../../profile/api/useProfile';

/** Shown between sign-in and the first profile response, which decides between onboarding and the map. */
export function LaunchScreen() {
  const { t } = useTranslation();
  const { signOut } = useSessionActions();
  const { error, refetch } = useProfile();

  if (error) {
    return (
      <Screen footer={<Button variant="ghost" label={t('profile.signOut.action')} onPress={signOut} />}>
        <ErrorState title={t('profile.loadFailed')} error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <View className="flex-1 items-center justify-center bg-background">
      <SkeletonGroup>
        <Logo size={96} />
      </SkeletonGroup>
    </View>
  );
}
