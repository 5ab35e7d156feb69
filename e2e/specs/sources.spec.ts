import { buildHealthRecord } from '../../client/dev/fakes/healthRecords';
import { clickButton } from '../support/clickButton';
import { getSourceRow, linkHealthStore, linkPlatform } from '../support/sources';
import { expect, test } from '../support/test';
import type { TestUser } from '../support/users';

async function listRideSources({ api }: TestUser) {
  return (await api.get('/rides')).items.map((ride) => ride.source);
}

test('check 2: denied health access shows the denial message and a settings button', async ({
  openApp,
  user,
}) => {
  const page = await openApp(user, '/sources', { isHealthDenied: true });

  await expect(page.getByText("Rides can't be read; enable access in Settings")).toBeVisible();
  await clickButton(page, 'Open Settings');

  expect(await page.evaluate(() => window.spokeland.ports.systemSettings.openCount)).toBe(1);
});

test('check 12: the same ride from two sources is imported once', async ({ openApp, user, server }) => {
  await server.queueRide(user.session, 'garmin', 'five_cells');
  await server.queueRide(user.session, 'strava', 'five_cells');
  const page = await openApp(user, '/sources');

  await linkPlatform(page, 'Garmin');
  await linkPlatform(page, 'Strava');

  await clickButton(page, 'Skipped activities');
  await expect(page.getByText('Already imported')).toBeVisible();
  expect(await listRideSources(user)).toEqual(['garmin']);
});

test('linking the health store imports its rides', async ({ openApp, user }) => {
  const page = await openApp(user, '/sources');
  await page.evaluate(
    (record) => window.spokeland.ports.healthStore.saveRecord(record),
    buildHealthRecord({ startedAt: '2025-05-08T06:00:00Z' }),
  );

  await linkHealthStore(page);

  await expect(getSourceRow(page, 'Apple Health')).toContainText('Synced just now');
  expect(await listRideSources(user)).toEqual(['health']);
});

test('a revoked link shows the banner, and reconnecting imports the missed ride', async ({
  openApp,
  user,
  server,
}) => {
  const page = await openApp(user, '/sources');
  await linkPlatform(page, 'Strava');
  await server.revokeLink(user.session, 'strava');
  await server.queueRide(user.session, 'strava', 'five_cells');

  await page.goto('/');
  await clickButton(page, 'Reconnect source');
  await linkPlatform(page, 'Strava');

  await expect(page.getByText('Reconnect source')).toHaveCount(0);
  expect(await listRideSources(user)).toEqual(['strava']);
});

for (const { choice, confirmLabel, expected } of [
  { choice: 'Keep its rides', confirmLabel: 'Unlink', expected: ['wahoo'] },
  { choice: 'Delete its rides', confirmLabel: 'Unlink and delete rides', expected: [] },
]) {
  test(`unlinking follows the choice "${choice}"`, async ({ openApp, user, server }) => {
    await server.queueRide(user.session, 'wahoo', 'five_cells');
    const page = await openApp(user, '/sources');
    await linkPlatform(page, 'Wahoo');

    await getSourceRow(page, 'Wahoo').click();
    await clickButton(page, 'Unlink');
    await page.getByRole('radio', { name: choice }).click();
    await page.getByRole('button', { name: confirmLabel, exact: true }).click();

    await expect(getSourceRow(page, 'Wahoo')).toContainText('Not linked');
    expect(await listRideSources(user)).toEqual(expected);
  });
}
