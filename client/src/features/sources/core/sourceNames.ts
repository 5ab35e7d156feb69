import type { Ride, RideSource, SourceLink } from '../../../api/schema';
import { i18n } from '../../../i18n';

export function getSourceName(source: RideSource): string {
  if (source !== 'health') return i18n.t(`sources.names.${source}`);
  return i18n.t(
    process.env.EXPO_OS === 'android' ? 'sources.names.healthConnect' : 'sources.names.appleHealth',
  );
}

/**
 * "Wahoo", "Garmin Edge 540", "Strava · Garmin Edge 540". Garmin requires its name and the device model
 * beside its data, also when the data came through Strava.
 */
export function formatRideOrigin({ source, deviceName = '' }: Pick<Ride, 'source' | 'deviceName'>): string {
  const sourceName = getSourceName(source);
  const isGarminDevice = /^garmin\b/i.test(deviceName);
  if (source === 'garmin') return isGarminDevice ? deviceName : `${sourceName} ${deviceName}`.trim();
  return source === 'strava' && isGarminDevice ? `${sourceName} · ${deviceName}` : sourceName;
}

/** "Ride data: Garmin, Strava", for an image made from rides. Undefined without a linked platform. */
export function formatPlatformCredit(links: readonly SourceLink[]): string | undefined {
  const names = links
    .filter(({ source, status }) => source !== 'health' && status !== 'unlinked')
    .map(({ source }) => getSourceName(source));
  return names.length > 0 ? i18n.t('sources.attribution.credit', { names: names.join(', ') }) : undefined;
}
