import { linkableSourceValues } from '../../src/api/schema';
import type { Routes } from './FakeBackend';
import { buildCellMap, buildProfile, buildSourceLink, CURRENT_WEEK } from './fixtures';

/** What the server returns for an onboarded user without rides, packs or sources. */
export const DEFAULT_ROUTES: Routes = {
  'GET /healthz': undefined,
  'DELETE /auth/session': undefined,
  'GET /me': buildProfile(),
  'PATCH /me': buildProfile(),
  'PUT /me/installation': undefined,
  'GET /me/explorer': { maxSquareSide: 0, maxClusterCellIds: [] },
  'GET /me/weeks': { items: [] },
  'GET /me/unseen-rides': {
    rideCount: 0,
    distanceM: 0,
    newCellCount: 0,
    takenCellCount: 0,
    ringCellCount: 0,
    latestRides: [],
  },
  'GET /cells': buildCellMap(),
  'GET /cells/{cellId}': ({ path }) => ({
    ...CURRENT_WEEK,
    cellId: path.cellId,
    owner: null,
    topEntries: [],
    viewerTraversalCount: 0,
    requiredTraversalCount: 1,
  }),
  'GET /targets': { ...CURRENT_WEEK, withinReachCellIds: [], atRiskCellIds: [] },
  'GET /rides': { items: [] },
  'POST /rides/import': { link: buildSourceLink(), results: [] },
  'GET /skipped-activities': { items: [] },
  'GET /archive-imports': [],
  'GET /sources': linkableSourceValues.map((source) => buildSourceLink({ source })),
  'GET /leaderboards': { ...CURRENT_WEEK, items: [], pinnedRows: [] },
  'GET /packs': [],
  'GET /packs/{packId}/members': { resetsAt: CURRENT_WEEK.resetsAt, items: [] },
  'GET /notifications': [],
  'DELETE /notifications': undefined,
};
