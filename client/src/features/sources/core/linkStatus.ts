import type { MutationStatus } from '@tanstack/react-query';
import { isAfter } from 'date-fns/isAfter';

import type { SourceLink } from '../../../api/schema';
import { i18n } from '../../../i18n';
import { formatCountdown, formatTimeAgo } from '../../../i18n/format';

export interface LinkActivity {
  isLinking: boolean;
  /** For `health`, whose sync runs on the phone. */
  healthSync?: { status: MutationStatus | undefined; remainingCount: number };
}

/** Describes the work in progress on `link`, or returns undefined when there is none. */
export function describeLinkProgress(link: SourceLink, { isLinking, healthSync }: LinkActivity, now: Date) {
  if (isLinking) return i18n.t('sources.status.linking');
  if (!link.isAvailable || link.status !== 'linked') return undefined;

  if (healthSync?.status === 'pending') {
    const count = healthSync.remainingCount;
    return count > 0 ? i18n.t('sources.status.remaining', { count }) : i18n.t('sources.status.syncing');
  }
  if (!link.isSyncing || (link.retryAt && isAfter(link.retryAt, now))) return undefined;
  const count = link.importedCount;
  return count > 0 ? i18n.t('sources.status.importing', { count }) : i18n.t('sources.status.syncing');
}

export function describeIdleLink(link: SourceLink, { healthSync }: LinkActivity, now: Date): string {
  const { source, isAvailable, status, retryAt, lastSyncAt, importedCount } = link;
  if (!isAvailable)
    return i18n.t(source === 'health' ? 'sources.status.unsupported' : 'sources.status.unavailable');
  if (status === 'unlinked') return i18n.t('sources.status.unlinked');
  if (status === 'linked' && healthSync?.status === 'error') return i18n.t('sources.status.failed');
  if (status === 'linked' && retryAt) {
    return i18n.t('sources.status.delayed', { countdown: formatCountdown(retryAt, now) });
  }
  if (!lastSyncAt) return i18n.t('sources.status.neverSynced');
  const timeAgo = formatTimeAgo(lastSyncAt, now);
  if (status === 'error') return i18n.t('sources.status.lastSynced', { timeAgo });
  if (importedCount > 0) return i18n.t('sources.status.syncedWithRides', { timeAgo, count: importedCount });
  return i18n.t('sources.status.synced', { timeAgo });
}
