import { useQuery } from '@tanstack/react-query';
import Swords from 'lucide-react-native/icons/swords';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { TRANSIENT_QUERY_OPTIONS } from '../../../api/queryClient';
import { useApi } from '../../../api/useApi';
import { useHasModal } from '../../../components/ModalQueue';
import { useToast } from '../../../components/Toast';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { openMap } from '../../map/openMap';

/** Shows the newest stored notification in the app, then acknowledges all of them. */
export function useNotificationBanner(): void {
  const { t } = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const hasModal = useHasModal();
  const presentedIdRef = useRef<string>(undefined);
  const { data: notifications = [] } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['notifications'],
    queryFn: ({ signal }) => api.get('/notifications', { signal }),
    enabled: useIsForeground(),
  });
  const newest = notifications.at(-1);

  const presentNewest = useEffectEvent(() => {
    if (!newest || newest.id === presentedIdRef.current) return;
    presentedIdRef.current = newest.id;
    const { id, title, body, cellId } = newest;
    const count = notifications.length - 1;
    showToast({
      tone: 'warning',
      icon: Swords,
      title,
      message: count > 0 ? t('notifications.banner.bodyWithEarlier', { body, count }) : body,
      action: { label: t('notifications.banner.showCell'), onPress: () => openMap({ cellId }) },
    });
    // If this fails, the banner is shown again at the next start.
    api.delete('/notifications', { query: { throughId: id } }).catch(() => undefined);
  });

  // Under a dialog, the banner would time out unread.
  useEffect(() => {
    if (!hasModal) presentNewest();
  }, [hasModal, newest?.id]);
}
