import { i18n } from '../../../i18n';
import { isRideFileName, MAX_ARCHIVE_GB, MAX_RIDE_FILE_MB, type UploadSummary } from './upload';

export function describeUploadProgress({ fileCount, finishedCount }: UploadSummary): string {
  if (fileCount === 1) return i18n.t('sources.files.uploading');
  return i18n.t('sources.files.uploadingCount', { position: finishedCount + 1, fileCount });
}

export function describeSizeLimit(fileName: string): string {
  return isRideFileName(fileName)
    ? i18n.t('sources.files.row.fileTooLarge', { fileMb: MAX_RIDE_FILE_MB })
    : i18n.t('sources.files.row.archiveTooLarge', { archiveGb: MAX_ARCHIVE_GB });
}
