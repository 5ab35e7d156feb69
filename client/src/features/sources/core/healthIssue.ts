import type { SourceLink } from '../../../api/schema';
import type { HealthAccess } from '../../../ports/healthStore';
import { areRoutesUnreadable, type HealthSyncState } from './healthSyncState';

/** What this phone knows about its health store. A field is undefined until it has been read. */
export interface HealthStatus {
  access: HealthAccess | undefined;
  /** Null unless the user linked the health store on this phone. */
  syncState: HealthSyncState | null | undefined;
}

export function canReadHealthStore(access: HealthAccess): boolean {
  return access === 'granted' || access === 'nothing_readable';
}

/** Finds what the user has to change outside the app before rides can be read. */
export function findHealthIssue({ access, syncState }: HealthStatus) {
  if (access === 'update_required' || access === 'denied') return access;
  if (syncState && (access === 'nothing_readable' || areRoutesUnreadable(syncState)))
    return 'nothing_readable';
  return undefined;
}

/** The server knows only that `health` was linked; whether it works depends on this phone. */
export function applyHealthStatus(link: SourceLink, { access, syncState }: HealthStatus): SourceLink {
  if (link.source !== 'health' || access === undefined) return link;
  if (access === 'unsupported') return { ...link, isAvailable: false };
  const isBroken = link.status === 'linked' && (syncState === null || !canReadHealthStore(access));
  return isBroken ? { ...link, status: 'error' } : link;
}
