import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import type { ApiClient } from '../../../api/apiClient';
import type { PickedFile } from '../../../ports/filePicker';
import { canRetry, isPending, isTooLarge, type Upload, type UploadState } from '../core/upload';
import { invalidateImports } from './invalidateImports';

/** Uploads picked files one request at a time. It belongs to the session, so it outlives the import screen. */
export class UploadQueue {
  readonly store = createStore<{ uploads: Upload[] }>(() => ({ uploads: [] }));
  private activeRequest: AbortController | undefined;

  constructor(
    private readonly api: ApiClient,
    private readonly queryClient: QueryClient,
  ) {}

  /** Joins the running batch, or starts a new one that keeps only the uploads still to be retried. */
  addFiles(files: readonly PickedFile[]): void {
    if (files.length === 0) return;
    const keptUploads = this.activeRequest ? this.uploads : this.uploads.filter(canRetry);
    const newUploads = files.map((file): Upload => ({
      id: randomUUID(),
      file,
      status: isTooLarge(file) ? 'too_large' : 'queued',
    }));
    this.store.setState({ uploads: [...keptUploads, ...newUploads] });
    void this.processQueue();
  }

  retry(): void {
    this.uploads.filter(canRetry).forEach((upload) => this.setUploadState(upload, { status: 'queued' }));
    void this.processQueue();
  }

  cancel(): void {
    this.uploads.filter(isPending).forEach((upload) => this.setUploadState(upload, { status: 'cancelled' }));
    this.activeRequest?.abort();
  }

  private get uploads(): Upload[] {
    return this.store.getState().uploads;
  }

  private async processQueue(): Promise<void> {
    const upload = this.uploads.find(({ status }) => status === 'queued');
    if (this.activeRequest || !upload) return;

    this.activeRequest = new AbortController();
    await this.sendUpload(upload, this.activeRequest.signal);
    this.activeRequest = undefined;
    await (this.uploads.some(isPending) ? this.processQueue() : invalidateImports(this.queryClient));
  }

  private async sendUpload(upload: Upload, signal: AbortSignal): Promise<void> {
    // Progress events are throttled, so one can follow the response or the cancellation.
    const updateWhileUploading = (state: UploadState) => {
      const isUploading = this.uploads.some(({ id, status }) => id === upload.id && status === 'uploading');
      if (isUploading) this.setUploadState(upload, state);
    };

    this.setUploadState(upload, { status: 'uploading', progress: 0 });
    try {
      const body = new FormData();
      upload.file.appendTo(body, 'file');
      const report = await this.api.post('/rides/upload', {
        body,
        signal,
        onUploadProgress: ({ progress = 0 }) => updateWhileUploading({ status: 'uploading', progress }),
      });
      updateWhileUploading({ status: 'completed', report });
    } catch (error) {
      updateWhileUploading({ status: 'failed', error });
    }
  }

  private setUploadState({ id, file }: Upload, state: UploadState): void {
    this.store.setState({
      uploads: this.uploads.map((upload) => (upload.id === id ? { id, file, ...state } : upload)),
    });
  }
}
