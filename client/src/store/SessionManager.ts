import { createStore } from 'zustand';

import type { Session } from '../api/schema';
import { createEditStorage } from '../features/offline/api/editStorage';
import type { Ports } from '../ports/ports';
import type { ConnectivityMonitor } from './connectivityMonitor';
import { readSession, SESSION_KEY } from './sessionStorage';
import { openUserScope, type UserScope } from './userScope';
import { clearUserStorage } from './userStorage';

/** Starts and ends sessions. Unsent edits outlive a session and replay at that user's next sign-in. */
export class SessionManager {
  /** `scope` is null until the stored session has been read. */
  readonly store = createStore<{ scope: UserScope | null }>(() => ({ scope: null }));
  private lastTransition: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly ports: Ports,
    private readonly connectivity: ConnectivityMonitor,
  ) {}

  /** Restores the stored session. Returns the function that closes the current scope. */
  start(): () => void {
    void this.runTransition(async () => this.openScope(await readSession(this.ports.secureStorage)));
    return () => void this.runTransition(() => this.scope?.close());
  }

  signIn = (session: Session): Promise<void> =>
    this.runTransition(async () => {
      await this.ports.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
      await this.discardScope();
      await this.openScope(session);
    });

  signOut = async (): Promise<void> => {
    if (!this.scope?.session) return;
    // Signing out must work offline: a token that is not revoked is erased all the same, and expires.
    this.scope.api.delete('/auth/session').catch(() => undefined);
    await this.endSession(this.scope.session);
  };

  deleteAccount = async (): Promise<void> => {
    if (!this.scope?.session) return;
    const { api, session } = this.scope;
    await api.delete('/me');
    await this.endSession(session);
    await createEditStorage(session.userId).save([]);
  };

  /** Does nothing unless `session` is still the current one. */
  endSession = (session: Session): Promise<void> =>
    this.runTransition(async () => {
      if (this.scope?.session !== session) return;
      await this.ports.secureStorage.removeItem(SESSION_KEY);
      await this.discardScope();
      await this.openScope(null);
    });

  private get scope(): UserScope | null {
    return this.store.getState().scope;
  }

  /** Transitions run one at a time, since several requests can report a 401 at once. */
  private runTransition(transition: () => Promise<void> | void): Promise<void> {
    const result = this.lastTransition.then(transition);
    this.lastTransition = result.catch((error: unknown) => this.ports.crashReporter.recordError(error));
    return result;
  }

  private async openScope(session: Session | null): Promise<void> {
    const scope = await openUserScope({
      session,
      ports: this.ports,
      connectivity: this.connectivity,
      onSessionExpired: () => {
        if (session) void this.endSession(session);
      },
    });
    this.store.setState({ scope });
  }

  private async discardScope(): Promise<void> {
    this.scope?.close();
    if (!this.scope?.session) return;

    const { backgroundTask, crashReporter, notifications } = this.ports;
    const cleanups = [
      clearUserStorage(this.scope.session.userId),
      this.scope.editQueue.discardAppliedEdits(),
      backgroundTask.unregister(),
      notifications.cancelScheduled(),
      notifications.dismissDelivered(),
    ];
    await Promise.all(
      cleanups.map((cleanup) => cleanup.catch((error: unknown) => crashReporter.recordError(error))),
    );
  }
}
