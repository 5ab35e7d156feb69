import type { Ports } from '../../src/ports/ports';
import type { Transport } from '../../src/ports/transport';
import type { DeviceSettingsStore } from './deviceSettings';
import { FakeBackgroundTask } from './FakeBackgroundTask';
import { FakeClock } from './FakeClock';
import { FakeConsentBrowser } from './FakeConsentBrowser';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeHealthStore } from './FakeHealthStore';
import { FakeLocalNotifications } from './FakeLocalNotifications';
import { FakeLocation } from './FakeLocation';
import { FakeNetworkStatus } from './FakeNetworkStatus';
import { FakePhotoLibrary } from './FakePhotoLibrary';
import { FakeSecureStorage } from './FakeSecureStorage';
import { FakeSharing } from './FakeSharing';
import { FakeSystemSettings } from './FakeSystemSettings';
import type { SystemUiListener } from './systemUi';
import { withAirplaneMode } from './withAirplaneMode';

/** The stand-ins that the dev entry and the Jest tests share. */
export function createFakePorts(
  settings: DeviceSettingsStore,
  transport: Transport,
  onSystemUi?: SystemUiListener,
) {
  const systemSettings = new FakeSystemSettings(onSystemUi);
  return {
    backgroundTask: new FakeBackgroundTask(),
    clock: new FakeClock(settings),
    consentBrowser: new FakeConsentBrowser(),
    crashReporter: new FakeCrashReporter(),
    healthStore: new FakeHealthStore(settings, systemSettings),
    location: new FakeLocation(settings),
    networkStatus: new FakeNetworkStatus(settings),
    notifications: new FakeLocalNotifications(settings),
    photoLibrary: new FakePhotoLibrary(settings, onSystemUi),
    secureStorage: new FakeSecureStorage(),
    sharing: new FakeSharing(onSystemUi),
    systemSettings,
    transport: withAirplaneMode(transport, settings),
  } satisfies Partial<Ports>;
}
