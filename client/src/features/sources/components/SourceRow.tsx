import { useTranslation } from 'react-i18next';

import type { SourceLink } from '../../../api/schema';
import { IconTile } from '../../../components/IconTile';
import { InlineSpinner } from '../../../components/InlineSpinner';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { useNow } from '../../../hooks/useNow';
import { describeIdleLink, describeLinkProgress, type LinkActivity } from '../core/linkStatus';
import { getSourceName } from '../core/sourceNames';
import { SOURCE_ICONS } from './sourceIcons';

export interface SourceRowProps extends LinkActivity {
  link: SourceLink;
  onPress: () => void;
}

export function SourceRow({ link, onPress, ...activity }: SourceRowProps) {
  const { t } = useTranslation();
  const now = useNow();
  const progress = describeLinkProgress(link, activity, now);
  const statusPills = {
    unlinked: undefined,
    linked: <Pill tone="accent" label={t('sources.status.linked')} />,
    error: <Pill tone="warning" label={t('sources.status.reconnect')} />,
  };
  // An unavailable source stays pressable while it has a link to remove.
  const isPressable = link.isAvailable || link.status !== 'unlinked';
  return (
    <ListRow
      title={getSourceName(link.source)}
      subtitle={progress ?? describeIdleLink(link, activity, now)}
      leading={<IconTile icon={SOURCE_ICONS[link.source]} />}
      trailing={progress ? <InlineSpinner /> : link.isAvailable && statusPills[link.status]}
      onPress={isPressable ? onPress : undefined}
    />
  );
}
