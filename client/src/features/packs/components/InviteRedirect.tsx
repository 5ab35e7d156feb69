import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/Toast';
import { useSession } from '../../../store/SessionContext';
import { useProfile } from '../../profile/api/useProfile';
import { useSetPendingInviteCode } from '../api/usePendingInvite';

/** The target of an invite link. It stores the code for `InvitePrompt`, which waits until the user is onboarded. */
export function InviteRedirect() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { code } = useLocalSearchParams<{ code: string }>();
  const { mutate: setPendingCode } = useSetPendingInviteCode();
  const isSignedIn = useSession() !== null;
  const isOnboarded = useProfile().data?.isOnboarded;

  useEffect(() => {
    setPendingCode(code);
    if (isSignedIn) {
      router.dismissTo(isOnboarded ? '/packs' : '/onboarding/profile');
    } else {
      showToast({ message: t('packs.join.signInFirst') });
      router.dismissTo('/welcome');
    }
  }, [code, isOnboarded, isSignedIn, setPendingCode, showToast, t]);

  return null;
}
