import type { ImportResult } from '../../../api/schema';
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

export function describeSkippedFile(fileName: string, result: ImportResult): string {
  if (/\.zip$/i.test(fileName) && (result === 'invalid_format' || result === 'limit_exceeded')) {
    return i18n.t(`sources.archive.refusals.${result}`);
  }
  return i18n.t('sources.files.row.skipped', {
    label: i18n.t(`sources.results.${result}.label`),
    detail: i18n.t(`sources.results.${result}.detail`),
  });
}
