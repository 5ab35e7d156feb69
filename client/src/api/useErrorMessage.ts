import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from './apiError';

/** Returns a function that words any thrown value for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();

  return useCallback(
    (error) => {
      if (!(error instanceof ApiError)) return t('errors.unexpected');
      const { code, field, retryAfterS } = error;
      if (code === 'invalid_name' && field === 'name') return t('errors.invalidPackName');
      if ((code === 'locked' || code === 'rate_limited') && retryAfterS) {
        return t(`errors.timedCodes.${code}`, { count: Math.ceil(retryAfterS / 60) });
      }
      return t(`errors.codes.${code}`);
    },
    [t],
  );
}
