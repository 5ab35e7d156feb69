import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Pack, PackMember } from '../../../api/schema';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../i18n/format';
import { useViewerId } from '../../../store/SessionContext';

interface MemberRowProps {
  pack: Pack;
  member: PackMember;
  onRemove: () => void;
}

export function MemberRow({ pack, member, onRemove }: MemberRowProps) {
  const { t } = useTranslation();
  const isOwner = member.id === pack.ownerId;
  const canRemove = useViewerId() === pack.ownerId && !isOwner;

  return (
    <View className="min-h-14 flex-row items-center gap-3 py-1.5">
      <Avatar name={member.displayName} color={member.color} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Text variant="strong" className="max-w-full">
          {member.displayName}
        </Text>
        {isOwner && <Pill tone="accent" label={t('packs.owner')} />}
      </View>
      {canRemove && (
        <IconButton
          icon={UserMinus}
          tone="muted"
          label={t('packs.members.remove', { name: member.displayName })}
          onPress={onRemove}
        />
      )}
      <View
        accessible
        role="group"
        aria-label={t('packs.members.traversalCount', { count: member.traversalCount })}
      >
        <Text variant="number" className="min-w-8 text-right">
          {formatNumber(member.traversalCount)}
        </Text>
      </View>
    </View>
  );
}
