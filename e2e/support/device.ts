import type { Browser, Page } from '@playwright/test';

import type { DeviceSettings } from '../../client/dev/fakes/deviceSettings';
import type { Session } from '../../client/src/api/schema';
import type { DevServer } from './DevServer';

interface DeviceOptions {
  server: DevServer;
  session: Session | undefined;
  settings: Partial<DeviceSettings>;
}

/**
 * Chromium drops a media query's change event when its `matches` is read first, as any render does, and icons
 * then keep the old colour scheme. This reads `matches` from a separate query.
 */
function preserveMediaQueryEvents(): void {
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = (query) =>
    Object.defineProperty(matchMedia(query), 'matches', { get: () => matchMedia(query).matches });
}

/** Opens a blank page with its own storage, as on a phone of its own, pointed at `server`. */
export async function createDevicePage(
  browser: Browser,
  { server, session, settings }: DeviceOptions,
): Promise<Page> {
  const origin = new URL(process.env.E2E_APP_URL ?? '').origin;
  const clockOffsetMs = (await server.getClock()).getTime() - Date.now();
  const state = { clockOffsetMs, hasDevMenu: false, ...settings };
  const localStorage = [
    { name: 'dev/device-settings', value: JSON.stringify({ state, version: 0 }) },
    ...(session ? [{ name: 'dev/secure/session', value: JSON.stringify(session) }] : []),
  ];

  const context = await browser.newContext({
    baseURL: origin,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  await context.addInitScript((port) => (window.spokelandApiPort = port), server.process.port);
  await context.addInitScript(preserveMediaQueryEvents);
  return context.newPage();
}

/** Changes the simulated phone: airplane mode or a permission. The change survives a reload. */
export async function setDevice(page: Page, settings: Partial<DeviceSettings>): Promise<void> {
  await page.evaluate((changes) => window.spokeland.deviceSettings.setState(changes), settings);
}
