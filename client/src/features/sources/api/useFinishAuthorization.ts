import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { AuthorizationGrant } from '../../../api/schema';
import { useApi } from '../../../api/useApi';
import { useToast } from '../../../components/Toast';
import { useErrorToast } from '../../../components/useErrorToast';
import { useViewerId } from '../../../store/SessionContext';
import { getSourceName } from '../core/sourceNames';
import { createAuthorizationStorage } from './authorizationStorage';
import { invalidateImports } from './invalidateImports';

/** The server exchanges the code with the platform before it responds. */
const LINK_TIMEOUT_MS = 60_000;

/**
 * Finishes a platform's consent flow and shows the result. Android delivers the redirect twice, to the
 * browser session and as a deep link: the scope runs the two in turn, and the second finds no pending flow.
 */
export function useFinishAuthorization() {
  const { t } = useTranslation();
  const api = useApi();
  const userId = useViewerId();
  const queryClient = useQueryClient();
  const showToast = useToast();

  async function finishAuthorization(grant: AuthorizationGrant) {
    const source = await createAuthorizationStorage(userId).takeSource(grant.state);
    if (!source) return;
    const name = getSourceName(source);
    if (!grant.code) return showToast({ tone: 'warning', message: t('sources.link.refused', { name }) });

    await api.put('/sources/{source}/link', { path: { source }, body: grant, timeoutMs: LINK_TIMEOUT_MS });
    await invalidateImports(queryClient);
    showToast({ message: t('sources.link.success', { name }) });
  }

  return useMutation({
    scope: { id: 'finish-authorization' },
    mutationFn: finishAuthorization,
    onError: useErrorToast(),
  });
}
