import type { LocationService, PositionResult } from '../../src/ports/location';
import type { DeviceSettingsStore } from './deviceSettings';

export class FakeLocation implements LocationService {
  /** The Brandenburg Gate, in the demo city. */
  result: PositionResult = { status: 'found', lat: 52.5163, lon: 13.3777 };

  constructor(private readonly settings: DeviceSettingsStore) {}

  async requestPosition(): Promise<PositionResult> {
    return this.settings.getState().isLocationDenied ? { status: 'denied' } : this.result;
  }
}
