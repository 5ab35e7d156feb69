import type { NetworkStatus } from '../../src/ports/networkStatus';
import type { DeviceSettingsStore } from './deviceSettings';

export class FakeNetworkStatus implements NetworkStatus {
  constructor(private readonly settings: DeviceSettingsStore) {}

  subscribe(listener: (isConnected: boolean) => void) {
    listener(!this.settings.getState().isAirplaneMode);
    return this.settings.subscribe((current, previous) => {
      if (current.isAirplaneMode !== previous.isAirplaneMode) listener(!current.isAirplaneMode);
    });
  }
}
