import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { WaitingToSyncPill } from '../../offline/components/WaitingToSyncPill';
import type { QueuedEdit } from '../../offline/core/edit';

/** A queued create or join, which has no pack to open yet. */
export function PendingPackCard({ edit }: { edit: QueuedEdit }) {
  const { t } = useTranslation();
  const newPack = edit.type === 'createPack' ? edit.body : undefined;

  return (
    <ListGroup>
      <ListRow
        title={newPack?.name ?? t('packs.list.pendingJoin')}
        leading={newPack ? <Avatar {...newPack} size={48} /> : <IconTile icon={Ticket} />}
        badge={<WaitingToSyncPill matches={({ id }) => id === edit.id} />}
      />
    </ListGroup>
  );
}
