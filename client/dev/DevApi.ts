import { type AxiosInstance, create as createAxios } from 'axios';

import { type ApiClient, createApiClient } from '../src/api/apiClient';
import type { Color, LinkableSource, Session, Visibility } from '../src/api/schema';
import type { Transport } from '../src/ports/transport';

export type FakeSource = Exclude<LinkableSource, 'health'>;
export type RideFixture = 'five_cells' | 'ring' | 'contested';

interface DemoUser {
  email: string;
  displayName: string;
  color: Color;
  visibility: Visibility;
}

interface Mail {
  to: string;
  subject: string;
  body: string;
}

interface SentNotification {
  userId: string;
  title: string;
  body: string;
}

/** The dev server's /dev routes, for the dev menu and the browser tests. */
export class DevApi {
  private readonly http: AxiosInstance;

  constructor(private readonly transport: Pick<Transport, 'apiUrl' | 'httpAdapter'>) {
    this.http = createAxios({ baseURL: `${transport.apiUrl}/dev`, adapter: transport.httpAdapter });
  }

  createApiClient(session?: Session): ApiClient {
    return createApiClient({ transport: this.transport, token: session?.token });
  }

  async listDemoUsers(): Promise<DemoUser[]> {
    return (await this.http.get<DemoUser[]>('/users')).data;
  }

  async listSentNotifications(): Promise<SentNotification[]> {
    return (await this.http.get<SentNotification[]>('/notifications')).data;
  }

  /** Finds the last sign-in code mailed to `email`, or without it to anyone. */
  async findLastCode(email?: string): Promise<{ email: string; code: string } | null> {
    const mail = (await this.http.get<Mail[]>('/mail', { params: { to: email } })).data.at(-1);
    const code = mail?.body.match(/\b\d{6}\b/)?.[0];
    return mail && code ? { email: mail.to, code } : null;
  }

  /** Goes through the real sign-in, reading the code from the mail sink. */
  async createSession(email: string): Promise<Session> {
    const api = this.createApiClient();
    await api.post('/auth/code', { body: { email } });
    const lastCode = await this.findLastCode(email);
    if (!lastCode) throw new Error(`create session: the mail sink holds no code for ${email}`);
    return api.post('/auth/verify', { body: lastCode });
  }

  async getClock(): Promise<Date> {
    return new Date((await this.http.get<{ now: string }>('/clock')).data.now);
  }

  /** The clock keeps running from `now`. */
  async setClock(now: Date): Promise<void> {
    await this.http.put('/clock', { now: now.toISOString() });
  }

  async resetClock(): Promise<void> {
    await this.http.delete('/clock');
  }

  /** On a second source, a fixture is the same ride; queued again on one source, it is another ride. */
  async queueRide({ token }: Session, source: FakeSource, fixture: RideFixture): Promise<void> {
    await this.http.post(
      `/sources/${source}/rides`,
      { fixture },
      { headers: { Authorization: `Bearer ${token}` } },
    );
  }

  async revokeLink({ token }: Session, source: FakeSource): Promise<void> {
    await this.http.post(`/sources/${source}/revoke`, {}, { headers: { Authorization: `Bearer ${token}` } });
  }
}
