import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Pack } from '../../../api/schema';
import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { useProfile } from '../../profile/api/useProfile';
import { PackSyncPill } from './PackSyncPill';

const MAX_TITLE_LENGTH = 16;

export function PackHeading({ pack }: { pack: Pack }) {
  const { t } = useTranslation();
  const city = useProfile().data?.homeCity?.name ?? '';
  const facts = [
    t('packs.memberCount', { count: pack.memberCount }),
    pack.rank && t('packs.rankInCity', { rank: pack.rank, city }),
    t('common.format.cellCount', { count: pack.ownedCellCount }),
  ];

  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={pack.name} color={pack.color} size={56} />
      <View className="flex-1 items-start gap-0.5">
        <Text
          role="heading"
          variant={pack.name.length > MAX_TITLE_LENGTH ? 'subheading' : 'title'}
          className="max-w-full"
        >
          {pack.name}
        </Text>
        <Text variant="caption" tone="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        <PackSyncPill packId={pack.id} />
      </View>
    </View>
  );
}
