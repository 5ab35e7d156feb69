import AsyncStorage from '@react-native-async-storage/async-storage';

import type { HealthAccess, HealthStore, HealthWorkout, RouteResult } from '../../src/ports/healthStore';
import type { SystemSettings } from '../../src/ports/systemSettings';
import type { DeviceSettingsStore } from './deviceSettings';

const RECORDS_KEY = 'dev/health-records';

export interface FakeHealthRecord {
  workout: HealthWorkout;
  route: RouteResult;
  /** The route is behind a consent dialog, as in Health Connect. */
  isConsentRequired?: boolean;
}

/** Keeps its records in storage, so that a cursor stays valid after a reload. */
export class FakeHealthStore implements HealthStore {
  canReadInBackground = true;
  /** The access unless the device settings deny it. */
  access: HealthAccess = 'granted';
  isConsentRefused = false;
  accessPromptCount = 0;
  consentPromptCount = 0;

  constructor(
    private readonly settings: DeviceSettingsStore,
    private readonly systemSettings: SystemSettings,
  ) {}

  /** Replaces a record with the same workout id without listing it again, as HealthKit does for a late route. */
  async saveRecord(record: FakeHealthRecord): Promise<void> {
    const records = await this.readRecords();
    records.set(record.workout.id, record);
    await AsyncStorage.setItem(RECORDS_KEY, JSON.stringify([...records]));
  }

  async getAccess() {
    return this.settings.getState().isHealthDenied ? 'denied' : this.access;
  }

  requestAccess() {
    this.accessPromptCount += 1;
    return this.getAccess();
  }

  openSettings() {
    return this.systemSettings.open();
  }

  async listWorkouts(since: Date, cursor = '0') {
    const workouts = Array.from((await this.readRecords()).values(), (record) => record.workout);
    return {
      workouts: workouts.slice(Number(cursor)).filter((workout) => new Date(workout.startedAt) >= since),
      cursor: String(workouts.length),
    };
  }

  async readRoute(workoutId: string, { canPrompt }: { canPrompt: boolean }): Promise<RouteResult> {
    const record = (await this.readRecords()).get(workoutId);
    if (!record) throw new Error(`read route: no workout has id ${workoutId}`);
    if (!record.isConsentRequired) return record.route;
    if (!canPrompt) return { status: 'consent_required' };
    this.consentPromptCount += 1;
    return this.isConsentRefused ? { status: 'consent_refused' } : record.route;
  }

  private async readRecords(): Promise<Map<string, FakeHealthRecord>> {
    const json = (await AsyncStorage.getItem(RECORDS_KEY)) ?? '[]';
    return new Map(JSON.parse(json) as [string, FakeHealthRecord][]);
  }
}
