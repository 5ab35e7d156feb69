import type { StoreApi } from 'zustand';

/** The state of the simulated phone, which the dev menu and tests change and the fakes read. */
export interface DeviceSettings {
  hasDevMenu: boolean;
  isAirplaneMode: boolean;
  clockOffsetMs: number;
  isHealthDenied: boolean;
  isLocationDenied: boolean;
  isNotificationsDenied: boolean;
  isPhotosDenied: boolean;
}

export type DeviceSettingsStore = StoreApi<DeviceSettings>;

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  hasDevMenu: true,
  isAirplaneMode: false,
  clockOffsetMs: 0,
  isHealthDenied: false,
  isLocationDenied: false,
  isNotificationsDenied: false,
  isPhotosDenied: false,
};
