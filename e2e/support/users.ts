import { randomBytes } from 'node:crypto';

import { addMinutes, subDays } from 'date-fns';

import type { ApiClient } from '../../client/src/api/apiClient';
import type { Color, Session, Visibility } from '../../client/src/api/schema';
import type { DevServer } from './DevServer';
import { buildGpxFile, type GpxOptions, type Waypoint } from './gpx';

const RIDE_INTERVAL_MINUTES = 90;

export interface UserOptions {
  displayName?: string;
  color?: Color;
  visibility?: Visibility;
  cityName?: string;
}

interface UploadOptions extends Partial<GpxOptions> {
  /** By default the ride is marked as seen, so that the ride result does not cover the screen. */
  isUnseen?: boolean;
}

export interface TestUser {
  id: string;
  email: string;
  displayName: string;
  color: Color;
  session: Session;
  api: ApiClient;
  /** Imports a ride and returns its id. By default it is dated this week, after the test's earlier rides. */
  uploadRide(waypoints: Waypoint[], options?: UploadOptions): Promise<string>;
}

/** Creates the users of one test through the API. */
export class UserFactory {
  private rideCount = 0;

  constructor(private readonly server: DevServer) {}

  async createUser(options: UserOptions = {}): Promise<TestUser> {
    const suffix = randomBytes(3).toString('hex');
    const {
      displayName = `Rider ${suffix}`,
      color = '#22c55e',
      visibility = 'public',
      cityName = 'Berlin',
    } = options;
    const user = await this.signIn({ email: `rider-${suffix}@example.com`, displayName, color });
    const [city] = await user.api.get('/cities', { query: { q: cityName } });
    await user.api.patch('/me', { body: { displayName, color, visibility, homeCityId: city.id } });
    return user;
  }

  async signInDemoUser(): Promise<TestUser> {
    const [user] = await this.server.listDemoUsers();
    if (!user) throw new Error('sign in demo user: expected a seeded server; set the isSeeded option');
    return this.signIn(user);
  }

  private async signIn({
    email,
    displayName,
    color,
  }: Pick<TestUser, 'email' | 'displayName' | 'color'>): Promise<TestUser> {
    const session = await this.server.createSession(email);
    const api = this.server.createApiClient(session);
    const uploadRide: TestUser['uploadRide'] = (waypoints, options) =>
      this.uploadRide(api, waypoints, options);
    return { id: session.userId, email, displayName, color, session, api, uploadRide };
  }

  private async uploadRide(
    api: ApiClient,
    waypoints: Waypoint[],
    options: UploadOptions = {},
  ): Promise<string> {
    const startedAt = options.startedAt ?? (await this.getNextStartTime());
    const { name, buffer } = buildGpxFile(waypoints, { ...options, startedAt });
    const body = new FormData();
    body.append('file', new Blob([buffer]), name);

    const [{ result, rideId }] = (await api.post('/rides/upload', { body })).results;
    if (result !== 'imported' || !rideId)
      throw new Error(`upload ride: expected "imported", found "${result}"`);
    if (!options.isUnseen) await api.patch('/me', { body: { lastSeenRideId: rideId } });
    return rideId;
  }

  private async getNextStartTime(): Promise<Date> {
    const offsetMinutes = RIDE_INTERVAL_MINUTES * this.rideCount++;
    return addMinutes(subDays(await this.server.getClock(), 3), offsetMinutes);
  }
}
