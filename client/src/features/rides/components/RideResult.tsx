import { usePathname } from 'expo-router';

import { AfterModals } from '../../../components/ModalQueue';
import { useIsImportingArchive } from '../../sources/api/useArchiveImports';
import { useIsSyncing } from '../../sources/api/useSourceLinks';
import { useUnseenRides } from '../api/useUnseenRides';
import { RideResultSheet } from './RideResultSheet';

/** Elsewhere the result would interrupt something else. */
const RESULT_PATHS = ['/', '/rides'];

/** Shows what newly imported rides won, once the import that brings them has finished. */
export function RideResult() {
  const unseen = useUnseenRides().data;
  const isSyncing = useIsSyncing();
  const isImportingArchive = useIsImportingArchive();
  const isResultScreen = RESULT_PATHS.includes(usePathname());
  const latestRide = unseen?.latestRides[0];
  if (!latestRide || !isResultScreen || isSyncing || isImportingArchive) return null;

  return (
    <AfterModals>
      <RideResultSheet unseen={unseen} latestRide={latestRide} />
    </AfterModals>
  );
}
