import type { ImportOutcome, UploadReport } from '../../../api/schema';
import type { PickedFile } from '../../../ports/filePicker';

// Decimal units, as phones show file sizes. The server's limits are the larger binary ones, which leaves
// room for the multipart framing.
export const MAX_RIDE_FILE_MB = 256;
export const MAX_ARCHIVE_GB = 2;

export type UploadState =
  | { status: 'queued' | 'too_large' | 'cancelled' }
  | { status: 'uploading'; progress: number }
  | { status: 'failed'; error: unknown }
  | { status: 'completed'; report: UploadReport };

export type Upload = { id: string; file: PickedFile } & UploadState;

/** Any other name may be an archive: the server goes by a file's content. */
export function isRideFileName(name: string): boolean {
  return /\.(fit|gpx|tcx)(\.gz)?$/i.test(name);
}

export function isTooLarge({ name, sizeBytes = 0 }: PickedFile): boolean {
  return sizeBytes > (isRideFileName(name) ? MAX_RIDE_FILE_MB * 1e6 : MAX_ARCHIVE_GB * 1e9);
}

export function isPending({ status }: Upload): boolean {
  return status === 'queued' || status === 'uploading';
}

export function canRetry({ status }: Upload): boolean {
  return status === 'failed' || status === 'cancelled';
}

export function isUploadedArchive(upload: Upload): boolean {
  return upload.status === 'completed' && upload.report.results.length === 0;
}

/** A multi-sport file has several outcomes, and an archive none. */
function listOutcomes(upload: Upload): ImportOutcome[] {
  if (upload.status === 'too_large') return [{ result: 'limit_exceeded' }];
  return upload.status === 'completed' ? upload.report.results : [];
}

export function summarizeUploads(uploads: readonly Upload[]) {
  const outcomes = uploads.flatMap(listOutcomes);
  const importedCount = outcomes.filter(({ result }) => result === 'imported').length;
  return {
    fileCount: uploads.length,
    finishedCount: uploads.filter((upload) => !isPending(upload)).length,
    activeUpload: uploads.find((upload) => upload.status === 'uploading'),
    importedCount,
    skippedCount: outcomes.length - importedCount,
    unsentCount: uploads.filter(canRetry).length,
  };
}

export type UploadSummary = ReturnType<typeof summarizeUploads>;
