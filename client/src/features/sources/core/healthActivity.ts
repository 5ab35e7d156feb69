import { encode } from '@mapbox/polyline';

import type { HealthActivity } from '../../../api/schema';
import type { HealthWorkout, RoutePoint } from '../../../ports/healthStore';

/** A point takes at most 40 bytes of JSON, so one activity stays under the server's 16 MB for a request. */
export const MAX_POINT_COUNT = 250_000;
const MAX_TEXT_LENGTH = 1000;

/** Keeps evenly spaced points, the first and the last among them. */
function downsamplePoints(points: RoutePoint[]): RoutePoint[] {
  const stride = Math.ceil(points.length / MAX_POINT_COUNT);
  return points.filter((_, index) => index % stride === 0 || index === points.length - 1);
}

export function encodeHealthActivity(workout: HealthWorkout, routePoints: RoutePoint[]): HealthActivity {
  const points = downsamplePoints(routePoints);
  const startMs = Date.parse(workout.startedAt);
  return {
    externalId: workout.id,
    title: workout.title?.slice(0, MAX_TEXT_LENGTH),
    deviceName: workout.deviceName?.slice(0, MAX_TEXT_LENGTH),
    startedAt: workout.startedAt,
    isIndoor: workout.isIndoor,
    polyline: encode(points.map(({ latitude, longitude }) => [latitude, longitude])),
    offsetsS: points.map(({ timeMs }) => (timeMs - startMs) / 1000),
  };
}
