import type { BackgroundTask } from './backgroundTask';
import type { Clock } from './clock';
import type { ConsentBrowser } from './consentBrowser';
import type { CrashReporter } from './crashReporter';
import type { FilePicker } from './filePicker';
import type { HealthStore } from './healthStore';
import type { LocalNotifications } from './localNotifications';
import type { LocationService } from './location';
import type { MapViewPort } from './mapView';
import type { NetworkStatus } from './networkStatus';
import type { PhotoLibrary } from './photoLibrary';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';
import type { SystemSettings } from './systemSettings';
import type { Transport } from './transport';

/** Everything outside the app that an entry point hands in. */
export interface Ports {
  backgroundTask: BackgroundTask;
  clock: Clock;
  consentBrowser: ConsentBrowser;
  crashReporter: CrashReporter;
  filePicker: FilePicker;
  healthStore: HealthStore;
  location: LocationService;
  MapView: MapViewPort;
  networkStatus: NetworkStatus;
  notifications: LocalNotifications;
  photoLibrary: PhotoLibrary;
  secureStorage: SecureStorage;
  sharing: Sharing;
  systemSettings: SystemSettings;
  transport: Transport;
}
