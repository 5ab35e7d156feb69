import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice, type NoticeProps } from '../../../components/Notice';
import { useErrorToast } from '../../../components/useErrorToast';
import { usePorts } from '../../../ports/PortsContext';
import { useHealthStatus } from '../api/useHealthStatus';
import { useHealthSync, useHealthSyncStatus } from '../api/useHealthSync';
import { findHealthIssue, type HealthStatus } from '../core/healthIssue';
import { countBlockedWorkouts } from '../core/healthSyncState';
import { SourceRow, type SourceRowProps } from './SourceRow';

export function HealthRow({ link, isLinking, onPress }: SourceRowProps) {
  const { healthStore } = usePorts();
  const showErrorToast = useErrorToast();
  const healthStatus = useHealthStatus();
  const status = useHealthSyncStatus();
  const openSettings = () => void healthStore.openSettings().catch(showErrorToast);
  // Unlinking on another phone leaves this phone's state behind.
  const syncState = link.status === 'unlinked' ? null : healthStatus.syncState;
  const notice = useHealthNotice({ ...healthStatus, syncState }, openSettings);

  const remainingCount = syncState?.queue.filter((workout) => !workout.blockedBy).length ?? 0;
  const isInstallRequired = healthStatus.access === 'update_required' && link.status === 'unlinked';
  return (
    <View>
      <SourceRow
        link={link}
        isLinking={isLinking}
        healthSync={{ status, remainingCount }}
        onPress={isInstallRequired ? openSettings : onPress}
      />
      {notice && (
        <View className="pb-4">
          <Notice tone="warning" {...notice} />
        </View>
      )}
    </View>
  );
}

function useHealthNotice(healthStatus: HealthStatus, openSettings: () => void): NoticeProps | undefined {
  const { t } = useTranslation();
  const syncHealth = useHealthSync().mutate;

  const action = { label: t('common.openSettings'), onPress: openSettings };
  const issueNotices = {
    denied: { message: t('sources.health.denied'), action },
    nothing_readable: {
      title: t('sources.health.denied'),
      message: t('sources.health.nothingReadable'),
      action,
    },
    update_required: {
      message: t('sources.health.updateRequired'),
      action: { ...action, label: t('sources.health.install') },
    },
  };
  const issue = findHealthIssue(healthStatus);
  if (issue) return issueNotices[issue];

  const count = countBlockedWorkouts(healthStatus.syncState, ['consent_required', 'consent_refused']);
  if (count === 0) return undefined;
  return {
    message: t('sources.health.consentRequired', { count }),
    action: { label: t('sources.health.allowRoutes'), onPress: () => syncHealth({ canPrompt: true }) },
  };
}
