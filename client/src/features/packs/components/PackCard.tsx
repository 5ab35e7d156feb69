import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Pack } from '../../../api/schema';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useProfile } from '../../profile/api/useProfile';
import { PackSyncPill } from './PackSyncPill';

export function PackCard({ pack }: { pack: Pack }) {
  const { t } = useTranslation();
  const profile = useProfile().data;

  return (
    <Card onPress={() => router.navigate(`/pack/${pack.id}`)}>
      <View className="flex-row items-center gap-3">
        <Avatar name={pack.name} color={pack.color} size={48} />
        <View className="flex-1 gap-0.5">
          <Text variant="subheading">{pack.name}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="caption" tone="muted">
              {t('packs.memberCount', { count: pack.memberCount })}
            </Text>
            {pack.ownerId === profile?.id && <Pill tone="accent" label={t('packs.owner')} />}
            {pack.id === profile?.defaultPackId && <Pill color={pack.color} label={t('packs.default')} />}
            <PackSyncPill packId={pack.id} />
          </View>
        </View>
        <Icon icon={ChevronRight} />
      </View>
      <Divider />
      <StatRow>
        <Stat tone="accent" value={pack.ownedCellCount} label={t('packs.list.owned')} />
        <Stat
          value={pack.rank ? t('common.format.rank', { rank: pack.rank }) : t('common.format.noValue')}
          label={t('common.format.inCity', { city: profile?.homeCity?.name ?? '' })}
        />
        <Stat value={pack.exploredCellCount} label={t('packs.list.explored')} />
      </StatRow>
    </Card>
  );
}
