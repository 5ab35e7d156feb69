import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/IconTile';
import { InlineSpinner } from '../../../components/InlineSpinner';
import { ListRow } from '../../../components/ListRow';
import { useIsImportingArchive } from '../api/useArchiveImports';
import { describeUploadProgress } from '../core/uploadText';
import { useUploads } from '../hooks/useUploads';
import { SOURCE_ICONS } from './sourceIcons';

export function ImportFilesRow() {
  const { t } = useTranslation();
  const { summary } = useUploads();
  const isImportingArchive = useIsImportingArchive();

  function getSubtitle() {
    if (summary.activeUpload) return describeUploadProgress(summary);
    if (isImportingArchive) return t('sources.archive.running');
    if (summary.unsentCount > 0) return t('sources.files.unsentCount', { count: summary.unsentCount });
    return t('sources.files.subtitle');
  }

  return (
    <ListRow
      title={t('sources.files.title')}
      subtitle={getSubtitle()}
      leading={<IconTile icon={SOURCE_ICONS.file} />}
      trailing={summary.activeUpload || isImportingArchive ? <InlineSpinner /> : undefined}
      onPress={() => router.navigate('/sources/import')}
    />
  );
}
