import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useProfile } from '../api/useProfile';
import { useEnqueueProfileUpdate } from '../api/useUpdateProfile';
import { ProfileSyncPill } from './ProfileSyncPill';
import { VisibilityOptions } from './VisibilityOptions';

export function VisibilityScreen() {
  const { t } = useTranslation();
  const profile = useProfile().data;
  const updateProfile = useEnqueueProfileUpdate();
  const header = (
    <View>
      <ScreenHeader isModal title={t('profile.visibility.title')} fallbackHref="/profile" />
      <View className="items-center">
        <ProfileSyncPill fields={['visibility']} />
      </View>
    </View>
  );
  return (
    <Screen header={header}>
      <VisibilityOptions
        value={profile?.visibility}
        onChange={(visibility) => updateProfile({ visibility })}
      />
    </Screen>
  );
}
