import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { usePorts } from '../../../ports/PortsContext';
import { useProfile } from '../../profile/api/useProfile';
import { useNotificationPermission } from './useNotificationPermission';

const NO_TIMES: string[] = [];

/** Keeps the scheduled notifications equal to the profile's `reminderTimes`, which are in the city's time zone. */
export function useSundayReminder(): void {
  const { t } = useTranslation();
  const { clock, crashReporter, notifications } = usePorts();
  const { data: profile } = useProfile();
  const { permission } = useNotificationPermission();
  const reminderTimes = profile && (profile.isSundayReminderEnabled ? profile.reminderTimes : NO_TIMES);

  useEffect(() => {
    if (!reminderTimes || !permission) return;
    let isCurrent = true;

    async function replaceReminders(isoTimes: string[]) {
      await notifications.cancelScheduled();
      const content = { title: t('notifications.reminder.title'), body: t('notifications.reminder.body') };
      for (const isoTime of isoTimes) {
        const showAt = new Date(isoTime);
        if (isCurrent && showAt > clock.getNow()) {
          await notifications.schedule({ ...content, id: `reminder-${isoTime}`, showAt });
        }
      }
    }

    replaceReminders(permission === 'granted' ? reminderTimes : NO_TIMES).catch((error: unknown) =>
      crashReporter.recordError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [clock, crashReporter, notifications, permission, reminderTimes, t]);
}
