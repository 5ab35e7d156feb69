import { useEffect, useEffectEvent } from 'react';

import type { NotificationTap } from '../../../ports/localNotifications';
import { usePorts } from '../../../ports/PortsContext';
import { useOpenMap } from '../../map/hooks/useOpenMap';
import { useInstallationRegistration } from './useInstallationRegistration';
import { useNotificationBanner } from './useNotificationBanner';
import { useSundayReminder } from './useSundayReminder';

/** Runs the signed-in rider's notifications. Mount it once; `SessionManager` clears them at sign-out. */
export function useNotifications(): void {
  const { notifications } = usePorts();
  const openMap = useOpenMap();

  useInstallationRegistration();
  useSundayReminder();
  useNotificationBanner(openCell);

  function openCell(cellId: string) {
    openMap({ scope: 'me', mode: 'week', cellId });
  }

  // The reminder has no cell: opening the app is what syncs the rides.
  const handleTap = useEffectEvent(({ cellId }: NotificationTap) => cellId && openCell(cellId));
  useEffect(() => notifications.subscribeToTaps((tap) => handleTap(tap)), [notifications]);
}
