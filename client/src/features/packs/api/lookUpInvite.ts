import type { ApiClient } from '../../../api/apiClient';
import { ApiError } from '../../../api/apiError';
import type { PackPreview } from '../../../api/schema';

export interface ResolvedInvite {
  code: string;
  /** Absent while offline; the join can still be queued. */
  pack?: PackPreview;
}

/** Rejects if the server refuses the code. */
export async function lookUpInvite(api: ApiClient, code: string): Promise<ResolvedInvite> {
  try {
    return { code, pack: await api.post('/packs/preview', { body: { code } }) };
  } catch (error) {
    if (error instanceof ApiError && error.isOutage) return { code };
    throw error;
  }
}
