import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { SignOutDialog } from './SignOutDialog';

export function AccountSection({ email }: { email: string }) {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  return (
    <>
      <SectionHeader title={t('profile.sections.account')} />
      <ListGroup>
        <ListRow
          icon={LogOut}
          title={t('profile.signOut.action')}
          subtitle={email}
          hasChevron={false}
          onPress={() => setOpenDialog('signOut')}
        />
        <ListRow
          icon={Trash}
          title={t('profile.deleteAccount.action')}
          isDestructive
          hasChevron={false}
          onPress={() => setOpenDialog('deleteAccount')}
        />
      </ListGroup>
      {openDialog === 'signOut' && <SignOutDialog email={email} onClose={closeDialog} />}
      {openDialog === 'deleteAccount' && <DeleteAccountDialog onClose={closeDialog} />}
    </>
  );
}
