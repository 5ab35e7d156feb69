import { Platform } from 'react-native';

import type { Ports } from '../ports/ports';
import { getApiUrl } from './apiUrl';
import { backgroundTask } from './backgroundTask';
import { clock } from './clock';
import { consentBrowser } from './consentBrowser';
import { createCrashReporter } from './crashReporter';
import { filePicker } from './filePicker';
import { healthConnect } from './health/healthConnect';
import { healthKit } from './health/healthKit';
import { localNotifications } from './localNotifications';
import { location } from './location';
import { NativeMapView } from './map/NativeMapView';
import { networkStatus } from './networkStatus';
import { photoLibrary } from './photoLibrary';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { systemSettings } from './systemSettings';
import { createTransport } from './transport';

export function createNativePorts(): Ports {
  return {
    backgroundTask,
    clock,
    consentBrowser,
    crashReporter: createCrashReporter(),
    filePicker,
    healthStore: Platform.OS === 'ios' ? healthKit : healthConnect,
    location,
    MapView: NativeMapView,
    networkStatus,
    notifications: localNotifications,
    photoLibrary,
    secureStorage,
    sharing,
    systemSettings,
    transport: createTransport(getApiUrl()),
  };
}
