import { type Cell, parseCellId } from '../../client/src/features/map/core/cells';
import { unprojectPoint } from '../../client/src/features/map/core/utm';

const SPEED_KMH = 24;
const STEP_KM = 0.05;
const MS_PER_HOUR = 3_600_000;

/** A cell id stands for the cell's centre. An object is an exact UTM position in kilometres. */
export type Waypoint = string | Cell;

export interface GpxOptions {
  startedAt: Date;
  title?: string;
}

/** Has the shape that Playwright's `setFiles` takes. */
export interface GpxFile {
  name: string;
  mimeType: string;
  buffer: Buffer<ArrayBuffer>;
}

function toUtmPosition(waypoint: Waypoint): Cell {
  if (typeof waypoint !== 'string') return waypoint;
  const { zone, easting, northing } = parseCellId(waypoint);
  return { zone, easting: easting + 0.5, northing: northing + 0.5 };
}

function* interpolateTrack(positions: Cell[]): Generator<Cell & { distanceKm: number }> {
  let distanceKm = 0;
  yield { ...positions[0], distanceKm };
  for (const [index, end] of positions.slice(1).entries()) {
    const start = positions[index];
    const lengthKm = Math.hypot(end.easting - start.easting, end.northing - start.northing);
    const stepCount = Math.ceil(lengthKm / STEP_KM);
    for (let step = 1; step <= stepCount; step += 1) {
      distanceKm += lengthKm / stepCount;
      const easting = start.easting + ((end.easting - start.easting) * step) / stepCount;
      const northing = start.northing + ((end.northing - start.northing) * step) / stepCount;
      yield { zone: start.zone, easting, northing, distanceKm };
    }
  }
}

/** Builds a ride in straight lines through `waypoints`, which must lie in one UTM zone. */
export function buildGpxFile(waypoints: Waypoint[], { startedAt, title = 'Test ride' }: GpxOptions): GpxFile {
  const points = Array.from(interpolateTrack(waypoints.map(toUtmPosition)), (point) => {
    const { latitude, longitude } = unprojectPoint(point, point.zone);
    const time = new Date(startedAt.getTime() + (point.distanceKm / SPEED_KMH) * MS_PER_HOUR);
    return `<trkpt lat="${latitude.toFixed(6)}" lon="${longitude.toFixed(6)}"><time>${time.toISOString()}</time></trkpt>`;
  });
  const escapedTitle = title.replace(/[<>&]/g, (character) => `&#${character.charCodeAt(0)};`);
  const gpx = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Spokeland tests" xmlns="http://www.topografix.com/GPX/1/1">
<trk><name>${escapedTitle}</name><type>cycling</type><trkseg>
${points.join('\n')}
</trkseg></trk>
</gpx>`;
  return { name: 'ride.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(gpx) };
}
