import type { ArchiveImport } from '../../client/src/api/schema';
import { captureQueryStates } from '../support/captureQueryStates';
import { captureScreen } from '../support/captureScreen';
import { clickButton } from '../support/clickButton';
import { setDevice } from '../support/device';
import { buildArchiveFile, buildRideFile, chooseFiles, UNREADABLE_FILE } from '../support/sources';
import { stubApiResponse } from '../support/stubApiResponse';
import { test } from '../support/test';

test.use({ isSeeded: false });

const FILES = [
  buildRideFile('Tuesday commute.gpx', 6),
  buildRideFile('2025-05-08-060000-ELEMNT_BOLT_A1B2-123-0_with_a_long_name.gpx', 8),
  UNREADABLE_FILE,
  buildRideFile('Thursday copy.gpx', 8),
];

test('file import', async ({ openApp, user }) => {
  const page = await openApp(user, '/sources/import');
  await page.getByText('Add rides from files').waitFor();
  await captureScreen(page, 'sources/import-empty');

  await page.route('**/rides/upload', (route) => route.abort(), { times: 1 });
  await chooseFiles(page, FILES);
  await page.getByRole('button', { name: 'Show on the map' }).waitFor();
  await captureScreen(page, 'sources/import-result');

  await stubApiResponse(page, '/rides/upload', 'pending');
  await page.route('**/rides/upload', (route) => route.continue(), { times: 1 });
  await chooseFiles(page, FILES.slice(1));
  await page.getByRole('heading', { name: 'Uploading 3 of 4' }).waitFor();
  await captureScreen(page, 'sources/import-progress');
});

test('export guide and offline', async ({ openApp, user }) => {
  const page = await openApp(user, '/sources/import');
  await page.getByText('Add rides from files').waitFor();
  await setDevice(page, { isAirplaneMode: true });
  await captureScreen(page, 'sources/import-offline');

  await setDevice(page, { isAirplaneMode: false });
  await clickButton(page, 'Get your Strava export');
  await captureScreen(page, 'sources/import-export-guide');
});

test('archives', async ({ openApp, user }) => {
  const page = await openApp(user, '/sources/import');
  await chooseFiles(page, [buildArchiveFile()]);
  await page.getByRole('button', { name: 'Show my explored map' }).waitFor();
  await captureScreen(page, 'sources/archive-result');

  const [archive] = await user.api.get('/archive-imports');
  const resultCounts: ArchiveImport['resultCounts'] = [
    { result: 'imported', count: 1104 },
    { result: 'not_cycling', count: 212 },
    { result: 'indoor', count: 96 },
  ];
  await stubApiResponse(page, '/archive-imports', [
    { ...archive, status: 'running', fileCount: 2350, processedFileCount: 1412, resultCounts },
    { ...archive, id: '0', fileName: 'garmin.zip', status: 'failed', resultCounts: [] },
  ]);
  await page.reload();
  await page.getByText('1,412 of 2,350 files').waitFor();
  await captureScreen(page, 'sources/archive-progress');
});

test('skipped activities', async ({ openApp, user }) => {
  const page = await openApp(user, '/credits');
  await captureQueryStates(page, 'sources/skipped', '/sources/skipped', '/skipped-activities');

  await stubApiResponse(page, '/skipped-activities', { items: [] });
  await clickButton(page, 'Retry');
  await page.getByText('Nothing skipped').waitFor();
  await captureScreen(page, 'sources/skipped-empty');

  const items = [
    { source: 'strava', result: 'speed_above_maximum', title: 'Train back from Potsdam' },
    { source: 'garmin', result: 'duplicate', title: 'Kreuzberg loop' },
    { source: 'health', result: 'missing_track' },
    { source: 'wahoo', result: 'indoor', title: 'Threshold intervals' },
    { source: 'file', result: 'course_file', title: FILES[1].name },
    { source: 'strava', result: 'not_cycling', title: 'Lunch run' },
  ].map((item, index) => ({ ...item, id: String(index), skippedAt: `2025-05-0${9 - index}T07:12:00Z` }));
  await stubApiResponse(page, '/skipped-activities', { items });
  await page.reload();
  await page.getByText('Not a ride').waitFor();
  await captureScreen(page, 'sources/skipped-list');
});
