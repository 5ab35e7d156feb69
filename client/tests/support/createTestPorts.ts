import { createStore } from 'zustand';

import { createFakePorts } from '../../dev/fakes/createFakePorts';
import { DEFAULT_DEVICE_SETTINGS, type DeviceSettings } from '../../dev/fakes/deviceSettings';
import type { Ports } from '../../src/ports/ports';
import { FakeBackend, type Routes } from './FakeBackend';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeMapView } from './FakeMapView';

export interface TestPortOptions {
  /** Added to `DEFAULT_ROUTES`, or replacing them. */
  routes?: Routes;
  device?: Partial<DeviceSettings>;
}

export function createTestPorts({ routes, device }: TestPortOptions = {}) {
  const backend = new FakeBackend(routes);
  const deviceSettings = createStore(() => ({ ...DEFAULT_DEVICE_SETTINGS, ...device }));
  const ports = {
    ...createFakePorts(deviceSettings, backend),
    filePicker: new FakeFilePicker(),
    MapView: FakeMapView,
  } satisfies Ports;
  return { backend, deviceSettings, ports };
}

export type TestPorts = ReturnType<typeof createTestPorts>['ports'];
