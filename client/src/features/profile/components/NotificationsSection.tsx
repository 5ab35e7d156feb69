import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../../api/schema';
import { ListGroup } from '../../../components/ListGroup';
import { Notice } from '../../../components/Notice';
import { SectionHeader } from '../../../components/SectionHeader';
import { SwitchRow } from '../../../components/SwitchRow';
import { usePorts } from '../../../ports/PortsContext';
import { useNotificationPermission } from '../../notifications/hooks/useNotificationPermission';
import { useEnqueueProfileUpdate } from '../api/useUpdateProfile';
import { ProfileSyncPill } from './ProfileSyncPill';

const SETTINGS = [
  { field: 'isCellTakenNotificationEnabled', titleKey: 'profile.notifications.cellTaken', icon: Bell },
  { field: 'isSundayReminderEnabled', titleKey: 'profile.notifications.sundayReminder', icon: CalendarClock },
] as const;

export function NotificationsSection({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { systemSettings } = usePorts();
  const { permission, requestPermission } = useNotificationPermission();
  const updateProfile = useEnqueueProfileUpdate();
  const isAnyEnabled = SETTINGS.some(({ field }) => profile[field]);

  function changeSetting(field: (typeof SETTINGS)[number]['field'], isEnabled: boolean) {
    updateProfile({ [field]: isEnabled });
    if (isEnabled) void requestPermission();
  }

  return (
    <>
      <SectionHeader title={t('profile.sections.notifications')} />
      <ListGroup>
        {SETTINGS.map(({ field, titleKey, icon }) => (
          <SwitchRow
            key={field}
            icon={icon}
            title={t(titleKey)}
            badge={<ProfileSyncPill fields={[field]} />}
            value={profile[field]}
            onChange={(isEnabled) => changeSetting(field, isEnabled)}
          />
        ))}
      </ListGroup>
      {isAnyEnabled && permission === 'undetermined' && (
        <Notice
          message={t('profile.notifications.undetermined')}
          action={{ label: t('profile.notifications.allow'), onPress: requestPermission }}
        />
      )}
      {isAnyEnabled && permission === 'denied' && (
        <Notice
          tone="warning"
          icon={BellOff}
          message={t('profile.notifications.denied')}
          action={{ label: t('common.openSettings'), onPress: () => systemSettings.open() }}
        />
      )}
    </>
  );
}
