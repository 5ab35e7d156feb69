import { createURL } from 'expo-linking';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Pack } from '../../../api/schema';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { usePorts } from '../../../ports/PortsContext';
import { WaitingToSyncPill } from '../../offline/components/WaitingToSyncPill';
import type { QueuedEdit } from '../../offline/core/edit';
import { usePendingEdits } from '../../offline/hooks/usePendingEdits';

const MASKED_CODE = '••••••••';

export function InviteCard({ pack }: { pack: Pack }) {
  const { t } = useTranslation();
  const { sharing } = usePorts();
  const showToast = useToast();
  const isRegeneration = (edit: QueuedEdit) =>
    edit.type === 'regenerateInviteCode' && edit.packId === pack.id;
  // The old code is about to stop working, so it is neither shown nor shared.
  const isRegenerating = usePendingEdits().some(isRegeneration);
  const code = isRegenerating ? MASKED_CODE : pack.inviteCode;

  function shareInvite() {
    sharing
      .shareText(t('packs.invite.message', { name: pack.name, code, link: createURL(`join/${code}`) }))
      .catch(() => showToast({ tone: 'danger', message: t('packs.invite.shareFailed') }));
  }

  return (
    <Card className="flex-row flex-wrap items-center justify-between">
      <View className="items-start">
        <Text variant="caption" tone="muted">
          {t('packs.invite.code')}
        </Text>
        <Text selectable variant="headline" className="tracking-[1px]">
          {code.slice(0, 4)} {code.slice(4)}
        </Text>
        <WaitingToSyncPill matches={isRegeneration} />
      </View>
      <Button
        isCompact
        icon={Share}
        label={t('packs.invite.share')}
        isDisabled={isRegenerating}
        onPress={shareInvite}
      />
    </Card>
  );
}
