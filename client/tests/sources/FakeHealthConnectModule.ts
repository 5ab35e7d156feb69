interface Permission {
  accessType: string;
  recordType: string;
}

const LOCATIONS = [{ latitude: 52.5, longitude: 13.4, time: '2025-05-08T06:00:01.250Z' }];
const CHANGES_PAGE_SIZE = 2;

export function buildSession(id: string, overrides = {}) {
  return {
    exerciseType: 8,
    startTime: '2025-05-08T06:00:00Z',
    endTime: '2025-05-08T06:40:00Z',
    title: null,
    exerciseRoute: { type: 'DATA', route: LOCATIONS },
    metadata: { id, device: null, recordingMethod: 1 },
    ...overrides,
  };
}

/** Follows the Kotlin module of react-native-health-connect, below the package's own JavaScript. */
export class FakeHealthConnectModule {
  sdkStatus = 3;
  isInitialized = false;
  isPermissionRefused = false;
  isRouteRefused = false;
  isTokenExpired = false;
  grantedPermissions: Permission[] = [];
  sessions = [buildSession('A')];
  routePromptCount = 0;
  settingsOpenCount = 0;

  async getSdkStatus() {
    return this.sdkStatus;
  }

  async initialize() {
    if (this.sdkStatus !== 3) throw new Error('Service not available');
    this.isInitialized = true;
    return true;
  }

  openHealthConnectSettings() {
    this.settingsOpenCount += 1;
  }

  async getGrantedPermissions() {
    this.requireClient();
    return this.grantedPermissions;
  }

  async requestPermission(permissions: Permission[]) {
    this.requireClient();
    if (permissions.some(({ recordType }) => recordType === 'ExerciseRoute')) {
      throw new Error('Record type is not valid');
    }
    if (!this.isPermissionRefused) this.grantedPermissions = permissions;
    return this.grantedPermissions;
  }

  async readRecords(_recordType: string, { pageSize, pageToken }: { pageSize: number; pageToken?: string }) {
    this.requireClient();
    const startIndex = Number(pageToken ?? 0);
    const endIndex = startIndex + pageSize;
    return {
      records: this.sessions.slice(startIndex, endIndex),
      pageToken: endIndex < this.sessions.length ? String(endIndex) : null,
    };
  }

  async readRecord(_recordType: string, id: string) {
    this.requireClient();
    const session = this.sessions.find(({ metadata }) => metadata.id === id);
    if (!session) throw new Error('No records');
    return session;
  }

  async getChanges({ changesToken }: { changesToken?: string }) {
    this.requireClient();
    const startIndex = Number(changesToken ?? this.sessions.length);
    const sessions = this.sessions.slice(startIndex, startIndex + CHANGES_PAGE_SIZE);
    const endIndex = startIndex + sessions.length;
    return {
      upsertionChanges: sessions.map((session) => ({
        record: { ...session, recordType: 'ExerciseSession' },
      })),
      deletionChanges: [],
      nextChangesToken: String(endIndex),
      hasMore: endIndex < this.sessions.length,
      changesTokenExpired: changesToken !== undefined && this.isTokenExpired,
    };
  }

  async requestExerciseRoute() {
    this.requireClient();
    this.routePromptCount += 1;
    if (this.isRouteRefused) throw new Error('Request to access exercise route denied');
    return LOCATIONS;
  }

  private requireClient() {
    if (!this.isInitialized) throw new Error('Health Connect client is not initialized');
  }
}
