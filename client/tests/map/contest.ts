import { buildCellMap, buildCellOwner, buildPack, buildProfile, CURRENT_WEEK } from '../support/fixtures';
import { renderApp } from '../support/renderApp';

export const OWN_CELL_ID = '33U-389-5819';
export const RIVAL_CELL_ID = '33U-390-5819';
export const PACK_CELL_ID = '33U-389-5820';
export const EXPLORED_CELL_ID = '33U-388-5819';

export const VIEWER = buildCellOwner({ cellIds: [OWN_CELL_ID] });
export const RIVAL = buildCellOwner({
  id: '2',
  displayName: 'Jonas',
  color: '#ef4444',
  cellIds: [RIVAL_CELL_ID],
});
export const PACK = buildPack();

function getCellMap({ query }) {
  if (query.scope === PACK.id) {
    const owner = buildCellOwner({
      id: PACK.id,
      displayName: PACK.name,
      color: PACK.color,
      cellIds: [PACK_CELL_ID],
    });
    return buildCellMap({ visitedCellIds: [PACK_CELL_ID], owners: [owner] });
  }
  if (query.week === 'all')
    return buildCellMap({ visitedCellIds: [EXPLORED_CELL_ID, OWN_CELL_ID, RIVAL_CELL_ID] });
  return buildCellMap({ visitedCellIds: [OWN_CELL_ID, RIVAL_CELL_ID], owners: [VIEWER, RIVAL] });
}

/** The viewer rode two cells this week, owns one of them, and belongs to one pack. */
export const CONTEST_ROUTES = {
  'GET /me': buildProfile({ stats: { distinctCells: 3, rides: 2, distanceM: 9000, rings: 0 } }),
  'GET /cells': getCellMap,
  'GET /targets': { ...CURRENT_WEEK, withinReachCellIds: [RIVAL_CELL_ID], atRiskCellIds: [] },
  'GET /packs': [PACK],
};

export function renderContest({ routes, ...options } = {}) {
  return renderApp({ ...options, routes: { ...CONTEST_ROUTES, ...routes } });
}
