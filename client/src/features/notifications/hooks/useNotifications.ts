import { useEffect } from 'react';

import { usePorts } from '../../../ports/PortsContext';
import { openMap } from '../../map/openMap';
import { useInstallationRegistration } from './useInstallationRegistration';
import { useNotificationBanner } from './useNotificationBanner';
import { useSundayReminder } from './useSundayReminder';

/** Runs the signed-in user's notifications. Mount it once; `SessionManager` clears them at sign-out. */
export function useNotifications(): void {
  const { notifications } = usePorts();

  useInstallationRegistration();
  useSundayReminder();
  useNotificationBanner();

  // The reminder has no cell: opening the app is what syncs the rides.
  useEffect(
    () => notifications.subscribeToTaps(({ cellId }) => cellId && openMap({ cellId })),
    [notifications],
  );
}
