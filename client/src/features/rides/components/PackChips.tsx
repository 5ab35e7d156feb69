import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Ride } from '../../../api/schema';
import { ChipGroup } from '../../../components/ChipGroup';
import { Text } from '../../../components/Text';
import { usePackAssignment } from '../hooks/usePackAssignment';

const NO_PACK = 'none';

/** Assigns a ride with one tap. Renders nothing without packs or after the ride's week. */
export function PackChips({ ride, label }: { ride: Ride; label: string }) {
  const { t } = useTranslation();
  const { packs, isEditable, assignPack, disclosureDialog } = usePackAssignment(ride);
  if (!isEditable || packs.length === 0) return null;

  return (
    <View className="gap-0.5">
      <Text aria-hidden variant="label" tone="muted" numberOfLines={1}>
        {label}
      </Text>
      <ChipGroup
        label={label}
        options={[
          { value: NO_PACK, label: t('rides.pack.none') },
          ...packs.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={ride.packId ?? NO_PACK}
        onChange={(packId) => assignPack(packs.find(({ id }) => id === packId))}
      />
      {disclosureDialog}
    </View>
  );
}
