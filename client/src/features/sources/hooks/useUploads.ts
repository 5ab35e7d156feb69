import { useStore } from 'zustand';

import { useUserScope } from '../../../store/SessionContext';
import { summarizeUploads } from '../core/upload';

export function useUploads() {
  const { uploadQueue } = useUserScope();
  const uploads = useStore(uploadQueue.store, (state) => state.uploads);
  return { uploadQueue, uploads, summary: summarizeUploads(uploads) };
}
