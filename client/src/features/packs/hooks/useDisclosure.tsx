import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pack } from '../../../api/schema';
import { Avatar } from '../../../components/Avatar';
import { Bullet } from '../../../components/Bullet';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { Edit } from '../../offline/core/edit';
import { useEditQueue } from '../../offline/hooks/useEditQueue';

/**
 * `enqueueAfterDisclosure` queues an edit that shows rides on a pack's map, first asking the user if they have not
 * accepted that pack's disclosure yet. The caller renders `disclosureDialog`.
 */
export function useDisclosure(subject: 'ride' | 'newRides') {
  const { t } = useTranslation();
  const { enqueueEdit } = useEditQueue();
  const [request, setRequest] = useState<{ pack: Pack; edit: Edit }>();

  function enqueueAfterDisclosure(pack: Pack, edit: Edit) {
    if (pack.isDisclosureAccepted) enqueueEdit(edit);
    else setRequest({ pack, edit });
  }

  const disclosureDialog = request && (
    <ConfirmDialog
      isOpen
      leading={<Avatar name={request.pack.name} color={request.pack.color} size={48} />}
      title={t('packs.disclosure.title', { name: request.pack.name })}
      confirmLabel={t('packs.disclosure.confirm')}
      cancelLabel={t('common.notNow')}
      onClose={() => setRequest(undefined)}
      onConfirm={() => {
        enqueueEdit({ type: 'acceptDisclosure', packId: request.pack.id });
        enqueueEdit(request.edit);
        setRequest(undefined);
      }}
    >
      <Bullet icon={Eye} text={t(`packs.disclosure.${subject}`)} />
      <Bullet icon={History} text={t('packs.disclosure.history')} />
      <Bullet icon={Lock} text={t('packs.disclosure.privacy')} />
    </ConfirmDialog>
  );

  return { enqueueAfterDisclosure, disclosureDialog };
}
