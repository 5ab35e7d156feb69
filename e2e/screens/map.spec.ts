import type { Page } from '@playwright/test';

import { shiftWeekKey } from '../../client/src/features/map/core/weekKey';
import { captureQueryStates } from '../support/captureQueryStates';
import { captureScreen } from '../support/captureScreen';
import { clickButton } from '../support/clickButton';
import { setDevice } from '../support/device';
import { waitForMap } from '../support/map';
import { stubApiResponse } from '../support/stubApiResponse';
import { expect, test } from '../support/test';

const CELL_ID = '33U-391-5820';

async function captureState(page: Page, expectedText: string | RegExp, name: string): Promise<void> {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await waitForMap(page);
  await captureScreen(page, name);
}

test('this week, its targets and their list', async ({ openApp, demoUser }) => {
  const page = await openApp(demoUser);
  await captureState(page, 'within reach', 'map/week');
  await page.getByRole('switch', { name: 'Highlight targets' }).click();
  await captureState(page, 'At risk', 'map/targets');
  await clickButton(page, 'List targets and squares');
  await captureState(page, /of centre/, 'map/targets-list');
});

test('a contested cell', async ({ openApp, demoUser }) => {
  const { withinReachCellIds } = await demoUser.api.get('/targets');
  const page = await openApp(demoUser, `/?cellId=${withinReachCellIds[0] ?? CELL_ID}`);
  await captureState(page, 'Passes this week', 'map/cell');
});

test('My explored, online and offline', async ({ openApp, demoUser }) => {
  const page = await openApp(demoUser, '/?mode=explored');
  await captureState(page, 'max square', 'map/explored');
  await setDevice(page, { isAirplaneMode: true });
  await captureState(page, 'Offline, showing last sync', 'map/offline');
});

test("a pack's map", async ({ openApp, demoUser }) => {
  const page = await openApp(demoUser);
  await clickButton(page, 'Whose map: Me');
  await captureState(page, 'Your pack against other packs', 'map/scopes');
  await page.getByRole('radio', { name: 'Your pack against other packs' }).first().click();
  await captureState(page, 'within reach', 'map/pack');
});

test('one source syncing and another revoked', async ({ openApp, demoUser }) => {
  const link = { isAvailable: true, importedCount: 0, skippedCount: 0 };
  const page = await openApp(demoUser, '/credits', { isAirplaneMode: true });
  await stubApiResponse(page, '/sources', [
    { ...link, source: 'garmin', status: 'linked', isSyncing: true },
    { ...link, source: 'strava', status: 'error', isSyncing: false },
  ]);
  await setDevice(page, { isAirplaneMode: false });
  await page.goto('/');
  await captureState(page, 'Reconnect source', 'map/sources');
});

test('a past week', async ({ openApp, demoUser }) => {
  const { weekKey } = await demoUser.api.get('/me');
  const page = await openApp(demoUser, `/week/${shiftWeekKey(weekKey, -1)}`);
  await captureState(page, 'squares ridden', 'map/past-week');
});

test('the export and its denied permission', async ({ openApp, demoUser }) => {
  const page = await openApp(demoUser, '/export', { isPhotosDenied: true });
  await captureState(page, /squares of Berlin/, 'export/light');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'My explored' }).click();
  await captureState(page, /explored so far/, 'export/dark-explored');
  await page.getByRole('radio', { name: 'Satellite' }).click();
  await clickButton(page, 'Save to photos');
  await captureState(page, "The image wasn't saved", 'export/denied');
});

test.describe('in an empty city', () => {
  test.use({ isSeeded: false });

  test('no rides, and location denied', async ({ openApp, user }) => {
    const page = await openApp(user, '/', { isLocationDenied: true });
    await captureState(page, 'Link a source', 'map/empty');
    await clickButton(page, 'Show my location');
    await captureState(page, 'Location is off for Spokeland', 'map/location-denied');
  });

  test('the other screens without rides', async ({ openApp, user }) => {
    const page = await openApp(user, `/?cellId=${CELL_ID}`);
    await captureState(page, 'Nobody owns this square', 'map/cell-unowned');
    await page.goto('/week/2025-W18');
    await captureState(page, 'You rode no squares', 'map/past-week-empty');
    await page.goto('/export');
    await captureState(page, 'No squares to show yet', 'export/empty');
    await page.goto('/targets');
    await expect(page.getByText('No squares this week yet')).toBeVisible();
    await captureScreen(page, 'map/targets-empty');
  });

  test('no rides this week', async ({ openApp, user }) => {
    await user.uploadRide([CELL_ID, '33U-393-5820'], { startedAt: new Date('2025-04-20T10:00:00Z') });
    await captureState(await openApp(user), 'Claim your first square', 'map/invitation');
  });

  test('the longest names and a hidden rider, in London', async ({ openApp, createUser }) => {
    const route = ['30U-706-5707', { zone: 30, easting: 710.5, northing: 5709.2 }];
    const rival = await createUser({ displayName: 'W'.repeat(24), color: '#f97316', cityName: 'London' });
    const hiddenRival = await createUser({ visibility: 'private' });
    const viewer = await createUser({ cityName: 'London' });
    for (const user of [rival, rival, hiddenRival, viewer]) await user.uploadRide(route);

    await captureState(await openApp(viewer, '/?cellId=30U-708-5708'), 'hidden rider', 'map/cell-london');
    await captureState(await openApp(rival, '/export'), /squares of London/, 'export/long-name');
  });

  for (const [name, url] of [
    ['map/week', '/'],
    ['map/past-week', '/week/2025-W18'],
    ['map/targets', '/targets'],
    ['export/preview', '/export'],
  ]) {
    test(`${url} while loading and after a failure`, async ({ openApp, user }) => {
      await captureQueryStates(await openApp(user, '/credits'), name, url, '/cells');
    });
  }
});
