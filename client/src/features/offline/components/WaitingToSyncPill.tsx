import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../../components/Pill';
import type { QueuedEdit } from '../core/edit';
import { useIsWaitingToSync } from '../hooks/useIsWaitingToSync';

/** Renders only while a matching edit waits for the network or for a retry. */
export function WaitingToSyncPill({ matches }: { matches: (edit: QueuedEdit) => boolean }) {
  const { t } = useTranslation();
  if (!useIsWaitingToSync(matches)) return null;

  return <Pill tone="warning" icon={Clock} label={t('offline.waitingToSync')} />;
}
