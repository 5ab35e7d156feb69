import { z } from 'zod';

import type { Ride } from '../../../api/schema';
import type { Bounds } from '../../../ports/mapView';
import { isCellId } from './cells';
import { frameMainTerritory, frameSelectedCell } from './framing';

/** A scope is this value or the id of one of the viewer's packs. */
export const ME_SCOPE = 'me';
export const PACK_ID_PATTERN = /^\d{1,18}$/;

export type MapMode = 'week' | 'explored';

/** What another screen asks the Map to show. */
export interface MapRequest {
  scope?: string;
  mode?: MapMode;
  /** Moves to this cell and opens its sheet. */
  cellId?: string;
  /** Moves to these cells. */
  focusCellIds?: readonly string[];
}

export interface MapSelection {
  scope: string;
  mode: MapMode;
  cellId?: string;
  areTargetsShown?: boolean;
  /** Without it, the camera follows the scope's territory. */
  cameraBounds?: Bounds;
}

const longitudeSchema = z.number().min(-360).max(360);
const latitudeSchema = z.number().min(-90).max(90);
const boundsSchema = z
  .string()
  .transform((text) => text.split(',').map(Number))
  .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]))
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .refine(({ west, south, east, north }) => west < east && south < north);

// A link from outside the app can carry anything, so each invalid parameter falls back to its default.
const paramsSchema = z.object({
  scope: z.string().regex(PACK_ID_PATTERN).catch(ME_SCOPE),
  mode: z.enum(['week', 'explored']).catch('week'),
  cellId: z.string().refine(isCellId).optional().catch(undefined),
  bounds: boundsSchema.optional().catch(undefined),
});

/** Encodes `request` as route parameters. `focusCellIds` can be thousands, so only their bounds travel. */
export function formatMapParams({
  scope = ME_SCOPE,
  mode = 'week',
  cellId = '',
  focusCellIds = [],
}: MapRequest) {
  const bounds = frameMainTerritory(focusCellIds);
  return {
    scope,
    mode,
    cellId,
    bounds: bounds ? [bounds.west, bounds.south, bounds.east, bounds.north].join() : '',
  };
}

export function parseMapParams(params: object): MapSelection {
  const { scope, mode, cellId, bounds } = paramsSchema.parse(params);
  return { scope, mode, cellId, cameraBounds: cellId ? frameSelectedCell(cellId) : bounds };
}

/** Asks for the cells of newly imported rides: this week's if there are any, otherwise on the explored map. */
export function createNewRidesRequest(rides: readonly Ride[], currentWeekKey: string): MapRequest {
  const visibleRides = rides.filter((ride) => !ride.hidden);
  const currentRides = visibleRides.filter((ride) => ride.weekKey === currentWeekKey);
  const hasCurrentRide = currentRides.length > 0;
  return {
    mode: hasCurrentRide ? 'week' : 'explored',
    focusCellIds: (hasCurrentRide ? currentRides : visibleRides).flatMap((ride) => ride.crossedCellIds),
  };
}
