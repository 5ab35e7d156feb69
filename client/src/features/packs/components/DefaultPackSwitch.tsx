import Bike from 'lucide-react-native/icons/bike';
import { useTranslation } from 'react-i18next';

import type { Pack } from '../../../api/schema';
import { ListGroup } from '../../../components/ListGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { WaitingToSyncPill } from '../../offline/components/WaitingToSyncPill';
import { useEditQueue } from '../../offline/hooks/useEditQueue';
import { useProfile } from '../../profile/api/useProfile';
import { useDisclosure } from '../hooks/useDisclosure';

export function DefaultPackSwitch({ pack }: { pack: Pack }) {
  const { t } = useTranslation();
  const { enqueueEdit } = useEditQueue();
  const { enqueueAfterDisclosure, disclosureDialog } = useDisclosure('newRides');
  const defaultPackId = useProfile().data?.defaultPackId;

  function setIsDefault(isDefault: boolean) {
    if (isDefault) enqueueAfterDisclosure(pack, { type: 'updateProfile', body: { defaultPackId: pack.id } });
    else enqueueEdit({ type: 'updateProfile', body: { defaultPackId: null } });
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={Bike}
          title={t('packs.detail.isDefault')}
          subtitle={t('packs.detail.isDefaultHint')}
          badge={
            <WaitingToSyncPill
              matches={(edit) => edit.type === 'updateProfile' && 'defaultPackId' in edit.body}
            />
          }
          value={defaultPackId === pack.id}
          onChange={setIsDefault}
        />
      </ListGroup>
      {disclosureDialog}
    </>
  );
}
