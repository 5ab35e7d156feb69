import { getAdapter } from 'axios';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { createTransport } from '../src/adapters/transport';
import type { Ports } from '../src/ports/ports';
import { browserFilePicker } from './browser/browserFilePicker';
import { getDevApiUrl } from './browser/getDevApiUrl';
import { presentSystemUi } from './browser/presentSystemUi';
import { DevApi } from './DevApi';
import { createFakePorts } from './fakes/createFakePorts';
import { DEFAULT_DEVICE_SETTINGS } from './fakes/deviceSettings';
import { SchematicMapView } from './map/SchematicMapView';

/** Persisted in localStorage, so that a reload in airplane mode is an offline cold start. */
export const deviceSettings = createStore(
  persist(() => DEFAULT_DEVICE_SETTINGS, { name: 'dev/device-settings' }),
);

// The phone's HTTP adapter uploads through a native module, which a browser lacks.
const transport = { ...createTransport(getDevApiUrl()), httpAdapter: getAdapter('xhr') };

/** Unlike the app, it reaches the server in airplane mode too. */
export const devApi = new DevApi(transport);

export const devPorts = {
  ...createFakePorts(deviceSettings, transport, presentSystemUi),
  filePicker: browserFilePicker,
  MapView: SchematicMapView,
} satisfies Ports;
