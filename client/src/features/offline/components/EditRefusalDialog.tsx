import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useErrorMessage } from '../../../api/useErrorMessage';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { useUserScope } from '../../../store/SessionContext';

/** A dialog rather than a toast, because the user may have made the edit long ago and believe it saved. */
export function EditRefusalDialog() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { editQueue } = useUserScope();
  const refusal = useStore(editQueue.store, (state) => state.refusals[0]);
  if (!refusal) return null;

  const dismissRefusal = () => editQueue.dismissRefusal(refusal.edit.id);
  return (
    <Dialog
      isOpen
      onClose={dismissRefusal}
      title={t(`offline.refusalTitles.${refusal.edit.type}`)}
      message={getErrorMessage(refusal.error)}
      footer={<Button label={t('offline.dismissRefusal')} onPress={dismissRefusal} />}
    />
  );
}
