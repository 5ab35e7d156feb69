import type {
  CellMap,
  CellOwner,
  City,
  Notification,
  Pack,
  Profile,
  Ride,
  RideDetail,
  Session,
  SourceLink,
  UnseenRides,
} from '../../src/api/schema';

/** Friday, 20:00 in Berlin: 2 days and 4 hours before the reset. */
export const TEST_NOW = new Date('2025-05-09T18:00:00Z');
export const CURRENT_WEEK = { weekKey: '2025-W19', resetsAt: '2025-05-11T22:00:00Z' };
export const NEXT_WEEK = { weekKey: '2025-W20', resetsAt: '2025-05-18T22:00:00Z' };

export const TEST_SESSION: Session = { token: 'token-1', userId: '1' };

export const BERLIN: City = {
  id: '2950159',
  name: 'Berlin',
  region: 'Berlin',
  countryCode: 'DE',
  countryName: 'Germany',
  lat: 52.52437,
  lon: 13.41053,
  timeZone: 'Europe/Berlin',
};

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: TEST_SESSION.userId,
    email: 'mara@example.com',
    isOnboarded: true,
    displayName: 'Mara',
    color: '#22c55e',
    homeCity: BERLIN,
    visibility: 'public',
    isCellTakenNotificationEnabled: true,
    isSundayReminderEnabled: false,
    level: 1,
    levelThreshold: 0,
    nextLevelThreshold: 5,
    stats: { distinctCells: 0, rides: 0, distanceM: 0, rings: 0 },
    ...CURRENT_WEEK,
    reminderTimes: ['2025-05-11T16:00:00Z', '2025-05-18T16:00:00Z'],
    ...overrides,
  };
}

export function buildPack(overrides: Partial<Pack> = {}): Pack {
  return {
    id: '10',
    name: 'Night Owls',
    color: '#7c3aed',
    ownerId: TEST_SESSION.userId,
    inviteCode: 'K7M2QX9P',
    memberCount: 1,
    isDisclosureAccepted: false,
    resetsAt: CURRENT_WEEK.resetsAt,
    ownedCellCount: 0,
    exploredCellCount: 0,
    ...overrides,
  };
}

export function buildRide(overrides: Partial<Ride> = {}): Ride {
  return {
    id: '100',
    title: 'Morning ride',
    source: 'file',
    startedAt: '2025-05-08T06:00:00Z',
    endedAt: '2025-05-08T06:40:00Z',
    distanceM: 12_000,
    weekKey: CURRENT_WEEK.weekKey,
    weekEndsAt: CURRENT_WEEK.resetsAt,
    hidden: false,
    isPrivateAtSource: false,
    isLate: false,
    ringCount: 0,
    newCellCount: 2,
    takenCellCount: 2,
    crossedCellIds: ['33U-389-5819', '33U-390-5819'],
    ringCellIds: [],
    previewPolylines: ['_zp_I_ysoA_Xo}@'],
    ...overrides,
  };
}

export function buildRideDetail(
  rideOverrides: Partial<Ride> = {},
  detailOverrides: Partial<RideDetail> = {},
): RideDetail {
  const ride = buildRide(rideOverrides);
  const visits = ride.crossedCellIds.map((cellId) => ({ cellId, traversalCount: 1, viaRing: false }));
  return { ride, polylines: ride.previewPolylines, visits, ringAreasKm2: [], ...detailOverrides };
}

export function buildUnseenRides(ride: Ride, overrides: Partial<UnseenRides> = {}): UnseenRides {
  return {
    lastRideId: ride.id,
    rideCount: 1,
    distanceM: ride.distanceM,
    newCellCount: ride.newCellCount,
    takenCellCount: ride.takenCellCount,
    ringCellCount: ride.ringCellIds.length,
    latestRides: [ride],
    ...overrides,
  };
}

export function buildCellOwner(overrides: Partial<CellOwner> = {}): CellOwner {
  return {
    id: TEST_SESSION.userId,
    displayName: 'Mara',
    color: '#22c55e',
    isAnonymized: false,
    cellIds: ['33U-389-5819', '33U-390-5819'],
    ...overrides,
  };
}

export function buildCellMap(overrides: Partial<CellMap> = {}): CellMap {
  return { ...CURRENT_WEEK, visitedCellIds: [], enclosedCellIds: [], owners: [], ...overrides };
}

export function buildSourceLink(overrides: Partial<SourceLink> = {}): SourceLink {
  return {
    source: 'strava',
    isAvailable: true,
    status: 'unlinked',
    isSyncing: false,
    importedCount: 0,
    skippedCount: 0,
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: '1000',
    title: 'Your cell was taken',
    body: 'Jonas took 1 of your squares.',
    cellId: '33U-389-5819',
    createdAt: TEST_NOW.toISOString(),
    ...overrides,
  };
}
