import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { TRANSIENT_QUERY_OPTIONS } from '../../../api/queryClient';
import { useApi } from '../../../api/useApi';
import { useErrorMessage } from '../../../api/useErrorMessage';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { SpinnerOverlay } from '../../../components/SpinnerOverlay';
import { lookUpInvite } from '../api/lookUpInvite';
import { usePendingInviteCode, useSetPendingInviteCode } from '../api/usePendingInvite';
import { JoinDialog } from './JoinDialog';

/** Asks whether to join the pack of an opened invite link. */
export function InvitePrompt() {
  const { t } = useTranslation();
  const api = useApi();
  const getErrorMessage = useErrorMessage();
  const code = usePendingInviteCode();
  const { mutate: setPendingCode } = useSetPendingInviteCode();
  const lookup = useQuery({
    queryKey: ['invite', code],
    queryFn: code === undefined ? skipToken : () => lookUpInvite(api, code),
    ...TRANSIENT_QUERY_OPTIONS,
    gcTime: 0,
  });
  const forgetInvite = () => setPendingCode(null);

  if (lookup.data) return <JoinDialog invite={lookup.data} onClose={forgetInvite} />;
  if (!lookup.error) return <SpinnerOverlay isBusy={lookup.isFetching} label={t('common.loading')} />;
  return (
    <Dialog
      isOpen
      title={t('packs.join.failedTitle')}
      message={getErrorMessage(lookup.error)}
      footer={<Button label={t('common.close')} onPress={forgetInvite} />}
      onClose={forgetInvite}
    />
  );
}
