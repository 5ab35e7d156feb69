import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../api/apiError';
import { useErrorMessage } from '../../../api/useErrorMessage';
import { useToast } from '../../../components/Toast';
import { useRequestCode } from '../api/useRequestCode';
import { useVerifyCode } from '../api/useVerifyCode';
import { CODE_LENGTH } from '../core/signInCode';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

export function useCodeEntry(email: string) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [resendDelaySeconds, startResendDelay] = useCountdown(RESEND_DELAY_SECONDS);
  const [lockSeconds, startLock] = useCountdown(0);

  function handleError(error: Error) {
    const apiError = error instanceof ApiError ? error : undefined;
    if (apiError?.code === 'locked' && apiError.retryAfterS) {
      setCode('');
      setErrorMessage(undefined);
      startLock(apiError.retryAfterS);
      return;
    }
    // After any other failure, such as a lost connection, the digits stay for another attempt.
    if (apiError?.code === 'wrong_code' || apiError?.code === 'expired_code') setCode('');
    if (apiError?.code === 'expired_code') startResendDelay(0);
    setErrorMessage(getErrorMessage(error));
  }

  function submitCode(submittedCode = code) {
    if (submittedCode.length < CODE_LENGTH) setErrorMessage(t('auth.code.incomplete'));
    else verifyCode.mutate({ email, code: submittedCode }, { onError: handleError });
  }

  function changeCode(nextCode: string) {
    if (nextCode === code || verifyCode.isPending) return;
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  function handleResent() {
    setCode('');
    setErrorMessage(undefined);
    startResendDelay(RESEND_DELAY_SECONDS);
    showToast({ message: t('auth.code.resent') });
  }

  return {
    code,
    errorMessage,
    resendDelaySeconds,
    lockSeconds,
    isVerifying: verifyCode.isPending,
    isResending: requestCode.isPending,
    changeCode,
    submitCode,
    resendCode: () => requestCode.mutate(email, { onSuccess: handleResent, onError: handleError }),
  };
}
