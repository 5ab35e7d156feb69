import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useProfile } from '../api/useProfile';
import { useEnqueueProfileUpdate } from '../api/useUpdateProfile';
import { VisibilityOptions } from './VisibilityOptions';

export function VisibilityScreen() {
  const { t } = useTranslation();
  const profile = useProfile().data;
  const updateProfile = useEnqueueProfileUpdate();
  return (
    <Screen header={<ScreenHeader isModal title={t('profile.visibility.title')} fallbackHref="/profile" />}>
      <VisibilityOptions
        value={profile?.visibility}
        onChange={(visibility) => updateProfile({ visibility })}
      />
    </Screen>
  );
}
