import { ApiError } from '../../../api/apiError';
import type { HealthActivity } from '../../../api/schema';
import type { HealthStore, RoutePoint } from '../../../ports/healthStore';
import type { BackgroundContext } from '../../../runBackgroundSync';
import { encodeHealthActivity } from '../core/healthActivity';
import {
  deferWorkout,
  dequeueWorkout,
  enqueueWorkouts,
  type HealthSyncState,
  isRouteOverdue,
  type QueuedWorkout,
} from '../core/healthSyncState';
import { createHealthSyncStorage } from './healthSyncStorage';

const IMPORT_TIMEOUT_MS = 120_000;

interface HealthSyncOptions extends BackgroundContext {
  /** Lets Health Connect ask for routes. Set it only in response to a tap. */
  canPrompt?: boolean;
  onStateChange?: (state: HealthSyncState) => void;
}

/** One pass over the health store. It saves its state after each workout, so it can be cut off at any time. */
class HealthSyncRun {
  private readonly storage;
  private isConsentRefused = false;

  constructor(private readonly options: HealthSyncOptions) {
    this.storage = createHealthSyncStorage(options.userId);
  }

  async run(): Promise<void> {
    const { healthStore } = this.options.ports;
    const storedState = await this.storage.read();
    // Without access HealthKit lists nothing, and its cursor could pass the workouts that it withheld.
    if (!storedState || (await healthStore.getAccess()) !== 'granted') return;

    const changes = await healthStore.listWorkouts(new Date(storedState.since), storedState.cursor);
    const state = await this.updateState((current) => enqueueWorkouts(current, changes));
    for (const workout of state?.queue ?? []) {
      if (!(await this.syncWorkout(workout))) return;
    }
    // Records the time of the sync.
    await this.postActivities([]);
  }

  private async syncWorkout(workout: QueuedWorkout): Promise<HealthSyncState | null> {
    if (workout.isIndoor) {
      await this.sendWorkout(workout, []);
      return this.updateState((state) => dequeueWorkout(state, workout.id));
    }

    const route = await this.readRoute(workout);
    if (route.status === 'found') {
      await this.sendWorkout(workout, route.points);
      return this.updateState((state) => ({ ...dequeueWorkout(state, workout.id), hasReadRoute: true }));
    }

    const now = this.options.ports.clock.getNow();
    const isMissing = route.status === 'missing' || route.status === 'missing_or_denied';
    const deferredWorkout = { ...workout, blockedBy: route.status };
    if (isMissing && !workout.isReported && isRouteOverdue(workout, now)) {
      await this.sendWorkout(workout, []);
      deferredWorkout.isReported = true;
    }
    return this.updateState((state) => deferWorkout(state, deferredWorkout, now));
  }

  /** One refusal stands for the rest of the queue, and until the user asks for those routes again. */
  private async readRoute({ id, blockedBy }: QueuedWorkout) {
    const { ports, canPrompt = false } = this.options;
    const route = await ports.healthStore
      .readRoute(id, { canPrompt: canPrompt && !this.isConsentRefused })
      // A deleted workout fails on each attempt, and must not hold up the others.
      .catch(() => ({ status: 'read_error' as const }));

    if (route.status === 'consent_refused') this.isConsentRefused = true;
    const isRefused = this.isConsentRefused || blockedBy === 'consent_refused';
    return route.status === 'consent_required' && isRefused ? { status: 'consent_refused' as const } : route;
  }

  /** A workout that the server cannot accept counts as sent, since it would otherwise block the queue. */
  private async sendWorkout(workout: QueuedWorkout, points: RoutePoint[]): Promise<void> {
    try {
      await this.postActivities([encodeHealthActivity(workout, points)]);
    } catch (error) {
      const isUnacceptable =
        error instanceof ApiError && (error.code === 'limit_exceeded' || error.code === 'invalid_request');
      if (!isUnacceptable) throw error;
      this.options.ports.crashReporter.recordError(error);
    }
  }

  private async postActivities(activities: HealthActivity[]): Promise<void> {
    try {
      await this.options.api.post('/rides/import', {
        body: { source: 'health', activities },
        timeoutMs: IMPORT_TIMEOUT_MS,
      });
    } catch (error) {
      // The user unlinked the source on another phone.
      if (error instanceof ApiError && error.code === 'source_not_linked') await this.storage.clear();
      throw error;
    }
  }

  /** Resolves with null, and saves nothing, once unlinking or signing out has removed the state. */
  private async updateState(update: (state: HealthSyncState) => HealthSyncState) {
    const storedState = await this.storage.read();
    if (!storedState) return null;
    const state = update(storedState);
    await this.storage.save(state);
    this.options.onStateChange?.(state);
    return state;
  }
}

/** The background task and the open app share one JavaScript runtime, but no session scope. */
const lastRuns = new WeakMap<HealthStore, Promise<unknown>>();

/** Sends the health store's new rides to the server, one request each. Runs never overlap. */
export function syncHealthStore(options: HealthSyncOptions): Promise<void> {
  const { healthStore } = options.ports;
  const run = Promise.allSettled([lastRuns.get(healthStore)]).then(() => new HealthSyncRun(options).run());
  lastRuns.set(healthStore, run);
  return run;
}

export async function syncHealthStoreInBackground(context: BackgroundContext): Promise<void> {
  if (context.ports.healthStore.canReadInBackground) await syncHealthStore(context);
}
