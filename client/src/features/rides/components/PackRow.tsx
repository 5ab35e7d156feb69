import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Pack, Ride } from '../../../api/schema';
import { Avatar } from '../../../components/Avatar';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RadioRow } from '../../../components/RadioRow';
import { Sheet } from '../../../components/Sheet';
import { usePackAssignment } from '../hooks/usePackAssignment';

/** Says which pack a ride counts for, and opens the picker until the ride's week ends. */
export function PackRow({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const { packs, isEditable, assignPack, disclosureDialog } = usePackAssignment(ride);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function getTitle(): string {
    const assignedPack = packs.find(({ id }) => id === ride.packId);
    if (assignedPack) return t('rides.pack.assigned', { name: assignedPack.name });
    if (!isEditable) return t(ride.packId ? 'rides.pack.assignedToFormerPack' : 'rides.pack.unassignedEnded');
    return t('rides.pack.unassigned');
  }

  function pickPack(pack: Pack | undefined) {
    setIsPickerOpen(false);
    assignPack(pack);
  }

  const row = { icon: Users, title: getTitle() };
  if (!isEditable) return <ListRow {...row} subtitle={t('rides.pack.ended')} />;
  if (packs.length === 0) {
    return <ListRow {...row} subtitle={t('rides.pack.noPacks')} onPress={() => router.dismissTo('/packs')} />;
  }
  return (
    <>
      <ListRow {...row} subtitle={t('rides.pack.editable')} onPress={() => setIsPickerOpen(true)} />
      <Sheet isOpen={isPickerOpen} title={t('rides.pack.pickerTitle')} onClose={() => setIsPickerOpen(false)}>
        <View role="radiogroup" aria-label={t('rides.pack.pickerTitle')}>
          {packs.map((pack) => (
            <RadioRow
              key={pack.id}
              leading={<Avatar name={pack.name} color={pack.color} size={44} />}
              title={pack.name}
              isSelected={pack.id === ride.packId}
              onPress={() => pickPack(pack)}
            />
          ))}
          <RadioRow
            leading={<IconTile icon={User} />}
            title={t('rides.pack.none')}
            isSelected={!ride.packId}
            onPress={() => pickPack(undefined)}
          />
        </View>
      </Sheet>
      {disclosureDialog}
    </>
  );
}
