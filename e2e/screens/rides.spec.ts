import { subDays } from 'date-fns';

import { captureQueryStates } from '../support/captureQueryStates';
import { captureScreen } from '../support/captureScreen';
import { clickButton } from '../support/clickButton';
import { setDevice } from '../support/device';
import { createPack } from '../support/packs';
import { buildLoopRoute } from '../support/routes';
import { expect, test } from '../support/test';

test("the demo rider's rides", async ({ openApp, demoUser }) => {
  const page = await openApp(demoUser, '/rides');
  await expect(page.getByRole('heading', { name: 'This week' })).toBeVisible();
  await captureScreen(page, 'rides/list');

  await page.getByRole('button', { name: 'Ring +' }).first().click();
  await expect(page.getByText('enclosed')).toBeVisible();
  await captureScreen(page, 'rides/detail');

  await clickButton(page, 'Ride options');
  await captureScreen(page, 'rides/menu');

  await clickButton(page, 'Delete ride');
  await captureScreen(page, 'rides/delete');

  await clickButton(page, 'Cancel');
  await clickButton(page, /^\d+ squares$/);
  await captureScreen(page, 'rides/cells');
});

test.describe('a new rider', () => {
  test.use({ isSeeded: false });

  test('the first ride, from its result to the list', async ({ openApp, user }) => {
    await createPack(user);
    await createPack(user, [], 'Radsportgemeinschaft Wilmersdorf');
    await user.uploadRide(buildLoopRoute(4), { isUnseen: true });
    const page = await openApp(user);
    await expect(page.getByText('25 squares taken')).toBeVisible();
    await captureScreen(page, 'rides/result');

    await clickButton(page, 'See ride');
    await clickButton(page, 'Add to a pack');
    await captureScreen(page, 'rides/pack-picker');

    await page.getByRole('radio', { name: 'Canal Crew' }).click();
    await captureScreen(page, 'rides/disclosure');

    await setDevice(page, { isAirplaneMode: true });
    await clickButton(page, 'Add to pack map');
    await captureScreen(page, 'rides/detail-offline');
  });

  test('loops that claimed nothing', async ({ openApp, user, server }) => {
    const title = 'All the way around the city with everyone from the Tuesday night group';
    const startedAt = subDays(await server.getClock(), 20);
    const page = await openApp(
      user,
      `/rides/${await user.uploadRide(buildLoopRoute(11), { title, startedAt })}`,
    );
    await expect(page.getByText('Loop too big to claim')).toBeVisible();
    await captureScreen(page, 'rides/detail-late-oversized');

    await user.uploadRide(buildLoopRoute(3, 0.4), { isUnseen: true });
    await page.goto('/rides');
    await expect(page.getByText('Almost a ring')).toBeVisible();
    await captureScreen(page, 'rides/result-open-loop');
  });

  test('no rides', async ({ openApp, user }) => {
    const page = await openApp(user, '/rides/1');
    await expect(page.getByText('This ride is gone')).toBeVisible();
    await captureScreen(page, 'rides/detail-missing');

    await clickButton(page, 'Back to Rides');
    await expect(page.getByRole('heading', { name: 'No rides yet' })).toBeVisible();
    await captureScreen(page, 'rides/list-empty');

    await clickButton(page, 'Add rides');
    await captureScreen(page, 'rides/add-menu');
  });

  test('rides loading and failing', async ({ openApp, user }) => {
    const page = await openApp(user, '/credits');
    await captureQueryStates(page, 'rides/list', '/rides', '/rides');
    await captureQueryStates(page, 'rides/detail', '/rides/1', '/rides/1');
  });
});
