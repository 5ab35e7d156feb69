import FileArchive from 'lucide-react-native/icons/file-archive';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ArchiveImport, importResultValues, type ResultCount } from '../../../api/schema';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { InlineSpinner } from '../../../components/InlineSpinner';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { formatNumber, formatTimeAgo } from '../../../i18n/format';
import { openMap } from '../../map/openMap';
import { RESULT_ICONS } from './resultIcons';

export function ArchiveCard({ archive }: { archive: ArchiveImport }) {
  const { t } = useTranslation();
  const now = useNow();
  const { status, fileName, fileCount, processedFileCount, createdAt } = archive;
  const isRunning = status === 'running';
  const resultCounts = importResultValues.flatMap((result) =>
    archive.resultCounts.filter((resultCount) => resultCount.result === result),
  );
  const hasRides = resultCounts.some(({ result }) => result === 'imported');
  const progressText =
    fileCount > 0
      ? t('sources.archive.progress', { processedFileCount, count: fileCount })
      : t('sources.status.syncing');

  return (
    <Card isFlush className="gap-3 px-4 pb-4 pt-1.5">
      <View className="-mb-2">
        <ListRow
          title={fileName}
          subtitle={
            isRunning
              ? progressText
              : t('sources.archive.uploaded', { timeAgo: formatTimeAgo(createdAt, now) })
          }
          leading={<IconTile icon={FileArchive} />}
          trailing={isRunning && <InlineSpinner />}
        />
      </View>
      {isRunning && (
        <ProgressBar label={t('sources.archive.running')} progress={processedFileCount / (fileCount || 1)} />
      )}
      {resultCounts.length > 0 && (
        <View className="gap-1">
          {resultCounts.map((resultCount) => (
            <ResultCountRow key={resultCount.result} {...resultCount} />
          ))}
        </View>
      )}
      {isRunning && (
        <Text variant="caption" tone="muted">
          {t('sources.archive.canClose')}
        </Text>
      )}
      {status === 'failed' && <Notice tone="danger" message={t('sources.archive.failed')} />}
      {status === 'completed' && fileCount === 0 && (
        <Notice tone="warning" message={t('sources.archive.empty')} />
      )}
      {!isRunning && hasRides && (
        <Button
          isCompact
          icon={MapIcon}
          label={t('sources.archive.showOnMap')}
          onPress={() => openMap({ mode: 'explored' })}
        />
      )}
    </Card>
  );
}

function ResultCountRow({ result, count }: ResultCount) {
  const { t } = useTranslation();
  const label = t(`sources.results.${result}.label`);
  const isImported = result === 'imported';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatNumber(count)}`}
      className="flex-row items-center gap-3"
    >
      <Icon icon={RESULT_ICONS[result]} tone={isImported ? 'accent' : 'muted'} />
      <Text variant={isImported ? 'strong' : 'body'} className="flex-1">
        {label}
      </Text>
      <Text variant="number" tone={isImported ? 'accent' : 'foreground'}>
        {formatNumber(count)}
      </Text>
    </View>
  );
}
