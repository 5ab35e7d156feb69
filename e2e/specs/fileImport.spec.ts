import { clickButton } from '../support/clickButton';
import { buildArchiveFile, buildRideFile, chooseFiles, UNREADABLE_FILE } from '../support/sources';
import { expect, test } from '../support/test';

test('a bad file gets its reason and does not affect the others', async ({ openApp, user }) => {
  const page = await openApp(user, '/sources/import');

  await chooseFiles(page, [
    buildRideFile('tuesday.gpx', 6),
    UNREADABLE_FILE,
    buildRideFile('thursday.gpx', 8),
  ]);

  await expect(page.getByRole('heading', { name: '2 rides imported' })).toBeVisible();
  await expect(page.getByText(/^Unreadable file/)).toBeVisible();
  expect((await user.api.get('/rides')).items).toHaveLength(2);
});

test('an imported file leads to its ride', async ({ openApp, user }) => {
  const page = await openApp(user, '/sources/import');
  await chooseFiles(page, [buildRideFile('tuesday.gpx', 6)]);

  await clickButton(page, 'tuesday.gpx');

  const [ride] = (await user.api.get('/rides')).items;
  await expect(page).toHaveURL(`/rides/${ride.id}`);
});

test('a retry after a lost response imports the ride once', async ({ openApp, user }) => {
  const page = await openApp(user, '/sources/import');
  await page.route(
    '**/rides/upload',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await chooseFiles(page, [buildRideFile('tuesday.gpx', 6)]);

  await clickButton(page, 'Retry 1 upload');

  await expect(page.getByText(/^Already imported/)).toBeVisible();
  expect((await user.api.get('/rides')).items).toHaveLength(1);
});

test('an archive shows its result by reason, also after a restart', async ({ openApp, user }) => {
  const page = await openApp(user, '/sources/import');

  await chooseFiles(page, [buildArchiveFile()]);
  await page.getByRole('heading', { name: 'Archives' }).waitFor();
  await page.reload();

  await expect(page.getByLabel('Imported: 2', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Already imported: 1')).toBeVisible();
});
