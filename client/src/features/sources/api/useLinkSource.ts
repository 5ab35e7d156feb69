import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { LinkableSource } from '../../../api/schema';
import { invalidateTopics } from '../../../api/topics';
import { useApi } from '../../../api/useApi';
import { waitForModalDismissal } from '../../../components/ModalQueue';
import { useErrorToast } from '../../../components/useErrorToast';
import { usePorts } from '../../../ports/PortsContext';
import { useViewerId } from '../../../store/SessionContext';
import { parseConsentRedirect } from '../core/consentRedirect';
import { canReadHealthStore } from '../core/healthIssue';
import { createHealthSyncState } from '../core/healthSyncState';
import { createAuthorizationStorage } from './authorizationStorage';
import { createHealthSyncStorage } from './healthSyncStorage';
import { useFinishAuthorization } from './useFinishAuthorization';
import { HEALTH_QUERY_KEY } from './useHealthStatus';
import { useHealthSync } from './useHealthSync';

function useLinkPlatform() {
  const api = useApi();
  const userId = useViewerId();
  const { consentBrowser } = usePorts();
  const finishAuthorization = useFinishAuthorization().mutateAsync;

  return async (source: LinkableSource) => {
    const { url } = await api.post('/sources/{source}/authorization', { path: { source } });
    await createAuthorizationStorage(userId).save({ source, state: new URL(url).searchParams.get('state') });
    // Android can report a closed browser and then deliver the redirect, so the flow stays pending.
    const redirectUrl = await consentBrowser.requestConsent(url);
    if (!redirectUrl) return;

    const grant = parseConsentRedirect(Object.fromEntries(new URL(redirectUrl).searchParams));
    // It shows its own failure.
    await finishAuthorization(grant).catch(() => undefined);
  };
}

function useLinkHealthStore() {
  const api = useApi();
  const userId = useViewerId();
  const queryClient = useQueryClient();
  const { clock, healthStore } = usePorts();
  const syncHealth = useHealthSync().mutate;

  return async () => {
    if (canReadHealthStore(await healthStore.requestAccess())) {
      await api.put('/sources/{source}/link', { path: { source: 'health' }, body: {} });
      await createHealthSyncStorage(userId).save(createHealthSyncState(clock.getNow()));
      syncHealth({ canPrompt: true });
    }
    await queryClient.invalidateQueries({ queryKey: HEALTH_QUERY_KEY });
    await invalidateTopics(queryClient, ['imports']);
  };
}

/** Runs a source's consent flow. Call it as the dialog that introduces the flow closes. */
export function useLinkSource() {
  const linkPlatform = useLinkPlatform();
  const linkHealthStore = useLinkHealthStore();
  return useMutation({
    async mutationFn(source: LinkableSource) {
      await waitForModalDismissal();
      await (source === 'health' ? linkHealthStore() : linkPlatform(source));
    },
    onError: useErrorToast(),
  });
}
