import { usePathname } from 'expo-router';

import { useArchiveImports } from '../../sources/api/useArchiveImports';
import { useSourceLinks } from '../../sources/api/useSourceLinks';
import { useUnseenRides } from '../api/useUnseenRides';
import { RideResultSheet } from './RideResultSheet';

/** Elsewhere the result would interrupt something else. */
const RESULT_PATHS = ['/', '/rides'];

/** Shows what newly imported rides won, once the import that brings them has finished. */
export function RideResult() {
  const unseen = useUnseenRides().data;
  const isSyncing = useSourceLinks().data?.some((link) => link.isSyncing && !link.retryAt);
  const isImportingArchive = useArchiveImports().data?.some(({ status }) => status === 'running');
  const isResultScreen = RESULT_PATHS.includes(usePathname());
  const latestRide = unseen?.latestRides[0];
  if (!latestRide || !isResultScreen || isSyncing || isImportingArchive) return null;

  return <RideResultSheet unseen={unseen} latestRide={latestRide} />;
}
