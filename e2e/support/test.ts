import { test as baseTest, expect, type Page } from '@playwright/test';

import type { DeviceSettings } from '../../client/dev/fakes/deviceSettings';
import { createDevicePage } from './device';
import { DevServer } from './DevServer';
import { type TestUser, UserFactory, type UserOptions } from './users';

export { expect };

export interface TestOptions {
  /** Uses the worker's server with the demo city, instead of an empty server for this test alone. */
  isSeeded: boolean;
}

interface TestFixtures {
  server: DevServer;
  userFactory: UserFactory;
  /** Creates an onboarded user: by default public, green and in Berlin. */
  createUser: (options?: UserOptions) => Promise<TestUser>;
  /** A new user without rides. */
  user: TestUser;
  /** The first user of the demo city. */
  demoUser: TestUser;
  /** Opens the app on a new device, signed out for null. An uncaught page error fails the test. */
  openApp: (
    user: Pick<TestUser, 'session'> | null,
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

  userFactory: ({ server }, provide) => provide(new UserFactory(server)),
  createUser: ({ userFactory }, provide) => provide((options) => userFactory.createUser(options)),
  user: async ({ createUser }, provide) => provide(await createUser()),
  demoUser: async ({ userFactory }, provide) => provide(await userFactory.signInDemoUser()),

  async openApp({ browser, server }, provide) {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];
    await provide(async (user, url = '/', settings = {}) => {
      const page = await createDevicePage(browser, { server, session: user?.session, settings });
      pages.push(page);
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(url);
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});
