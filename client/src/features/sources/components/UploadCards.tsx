import MapIcon from 'lucide-react-native/icons/map';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { openMap } from '../../map/openMap';
import { MAX_ARCHIVE_GB, MAX_RIDE_FILE_MB } from '../core/upload';
import { describeUploadProgress } from '../core/uploadText';
import { useUploads } from '../hooks/useUploads';

export function UploadIntroCard() {
  const { t } = useTranslation();
  return (
    <Card isFlush>
      <EmptyState
        illustration="route"
        title={t('sources.files.introTitle')}
        message={t('sources.files.introMessage')}
      >
        <Text variant="caption" tone="muted" className="text-center">
          {t('sources.files.limits', { fileMb: MAX_RIDE_FILE_MB, archiveGb: MAX_ARCHIVE_GB })}
        </Text>
      </EmptyState>
    </Card>
  );
}

export function UploadProgressCard() {
  const { t } = useTranslation();
  const { uploadQueue, summary } = useUploads();
  const title = describeUploadProgress(summary);
  const progress = (summary.finishedCount + (summary.activeUpload?.progress ?? 0)) / summary.fileCount;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
        <Text variant="number" tone="accent">
          {t('sources.files.percent', { percent: Math.floor(progress * 100) })}
        </Text>
      </View>
      <ProgressBar label={title} progress={progress} />
      <Text variant="caption" tone="muted">
        {t('sources.files.keepOpen')}
      </Text>
      <Button variant="secondary" isCompact label={t('common.cancel')} onPress={() => uploadQueue.cancel()} />
    </Card>
  );
}

export function UploadResultCard() {
  const { t } = useTranslation();
  const { uploadQueue, summary } = useUploads();
  const { importedCount, skippedCount, unsentCount } = summary;
  const hasRides = importedCount > 0;
  const title = hasRides
    ? t('sources.files.importedTitle', { count: importedCount })
    : t('sources.files.nothingImported');
  useAnnouncement(title);
  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <StatRow>
        <Stat
          value={importedCount}
          label={t('sources.files.imported')}
          tone={hasRides ? 'accent' : undefined}
        />
        <Stat value={skippedCount} label={t('sources.files.skipped')} />
        {unsentCount > 0 && <Stat value={unsentCount} label={t('sources.files.unsent')} tone="danger" />}
      </StatRow>
      {hasRides && <Button isCompact icon={MapIcon} label={t('sources.files.showOnMap')} onPress={openMap} />}
      {unsentCount > 0 && (
        <Button
          variant="secondary"
          isCompact
          icon={RotateCw}
          label={t('sources.files.retry', { count: unsentCount })}
          onPress={() => uploadQueue.retry()}
        />
      )}
    </Card>
  );
}
