import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Profile } from '../../../api/schema';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { formatCityName } from '../core/city';
import { ProfileSyncPill } from './ProfileSyncPill';

const MAX_TITLE_LENGTH = 12;

export function ProfileHeader({ profile: { displayName = '', color, homeCity } }: { profile: Profile }) {
  const { t } = useTranslation();
  return (
    <View className="-mr-2 flex-row items-center gap-3 py-1">
      <Avatar name={displayName} color={color} size={60} />
      <View className="flex-1">
        <Text role="heading" variant={displayName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
          {displayName}
        </Text>
        {homeCity && (
          <Text variant="caption" tone="muted">
            {formatCityName(homeCity)}
          </Text>
        )}
        <View className="flex-row">
          <ProfileSyncPill fields={['displayName', 'color']} />
        </View>
      </View>
      <IconButton
        icon={Pencil}
        tone="muted"
        label={t('profile.identity.title')}
        onPress={() => router.navigate('/edit-profile')}
      />
    </View>
  );
}
