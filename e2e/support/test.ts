import { test as baseTest, expect, type Page } from '@playwright/test';

import type { DeviceSettings } from '../../client/dev/fakes/deviceSettings';
import { createDevicePage } from './device';
import { DevServer } from './DevServer';
import { type Rider, RiderFactory, type RiderOptions } from './riders';

export { expect };

export interface TestOptions {
  /** Uses the worker's server with the demo city, instead of an empty server for this test alone. */
  isSeeded: boolean;
}

interface TestFixtures {
  server: DevServer;
  riderFactory: RiderFactory;
  /** Creates an onboarded rider: by default public, green and in Berlin. */
  createRider: (options?: RiderOptions) => Promise<Rider>;
  /** A new rider without rides. */
  rider: Rider;
  /** The first rider of the demo city. */
  demoRider: Rider;
  /** Opens the app on a new device, signed out for null. An uncaught page error fails the test. */
  openApp: (
    rider: Pick<Rider, 'session'> | null,
    url?: string,
    settings?: Partial<DeviceSettings>,
  ) => Promise<Page>;
}

interface WorkerFixtures {
  getSeededServer: () => Promise<DevServer>;
}

export const test = baseTest.extend<TestOptions & TestFixtures, WorkerFixtures>({
  isSeeded: [false, { option: true }],

  getSeededServer: [
    async ({}, provide) => {
      let startingServer: Promise<DevServer> | undefined;
      await provide(() => (startingServer ??= DevServer.start({ isSeeded: true })));
      await (await startingServer)?.stop();
    },
    { scope: 'worker' },
  ],

  async server({ isSeeded, getSeededServer }, provide, testInfo) {
    const server = isSeeded ? await getSeededServer() : await DevServer.start({ isSeeded });
    const clockOffsetMs = (await server.getClock()).getTime() - Date.now();
    await provide(server);

    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server output', { body: server.process.getOutput() });
    }
    await (isSeeded ? server.setClock(new Date(Date.now() + clockOffsetMs)) : server.stop());
  },

  riderFactory: ({ server }, provide) => provide(new RiderFactory(server)),
  createRider: ({ riderFactory }, provide) => provide((options) => riderFactory.createRider(options)),
  rider: async ({ createRider }, provide) => provide(await createRider()),
  demoRider: async ({ riderFactory }, provide) => provide(await riderFactory.signInDemoRider()),

  async openApp({ browser, server }, provide) {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];
    await provide(async (rider, url = '/', settings = {}) => {
      const page = await createDevicePage(browser, { server, session: rider?.session, settings });
      pages.push(page);
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(url);
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});
