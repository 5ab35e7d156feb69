import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { ArchiveImport, ImportResult } from '../../src/api/schema';
import { NETWORK_FAILURE, respondNever, type Routes } from '../support/FakeBackend';
import { advanceTime, renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

const UPLOAD_ROUTE = 'POST /rides/upload';
const ARCHIVES_ROUTE = 'GET /archive-imports';

function buildReport(...results: ImportResult[]) {
  return { results: results.map((result) => ({ result, rideId: '100' })), archiveImportIds: [] };
}

function buildArchive(overrides: Partial<ArchiveImport> = {}): ArchiveImport {
  return {
    id: '1',
    fileName: 'export.zip',
    status: 'running',
    createdAt: '2025-05-09T17:50:00Z',
    fileCount: 1200,
    processedFileCount: 300,
    resultCounts: [],
    ...overrides,
  };
}

function renderImport(routes?: Routes) {
  return renderApp({ url: '/sources/import', routes });
}

/** Picks `names`, and answers the uploads with `responses` in order; further uploads stay in flight. */
async function importFiles(names: string[], responses: object[], sizeBytes = 1000) {
  const app = await renderImport({ [UPLOAD_ROUTE]: () => responses.shift() ?? respondNever() });
  app.ports.filePicker.files = names.map((name) => ({ name, sizeBytes }));
  await pressControl('Choose files');
  return app;
}

describe('ride files', () => {
  test('progress counts the files', async () => {
    await importFiles(['a.fit', 'b.fit', 'c.fit'], [buildReport('imported')]);
    expect(screen.getByText('Uploading 2 of 3')).toBeOnTheScreen();
  });

  test('a bad file gets its reason beside the imported ones', async () => {
    await importFiles(['a.gpx', 'b.fit'], [buildReport('speed_above_maximum'), buildReport('imported')]);
    expect(screen.getByText('1 ride imported')).toBeOnTheScreen();
    expect(screen.getByText(/^Not a ride/)).toBeOnTheScreen();
  });

  test('a multi-sport file shows the reason of its cycling leg', async () => {
    await importFiles(['a.fit'], [buildReport('not_cycling', 'duplicate')]);
    expect(screen.getByText(/^Already imported/)).toBeOnTheScreen();
  });

  test('a retry sends only the failed file', async () => {
    const { backend } = await importFiles(
      ['a.fit', 'b.fit'],
      [NETWORK_FAILURE, buildReport('imported'), buildReport('imported')],
    );
    await pressControl('Retry 1 upload');
    expect(backend.listRequests(UPLOAD_ROUTE)).toHaveLength(3);
    expect(screen.getByText('2 rides imported')).toBeOnTheScreen();
  });

  test('cancelling leaves the remaining files to retry', async () => {
    await importFiles(['a.fit', 'b.fit', 'c.fit'], [buildReport('imported')]);
    await pressControl('Cancel');
    expect(screen.getByRole('button', { name: 'Retry 2 uploads' })).toBeOnTheScreen();
  });

  test.each([
    ['ride.FIT.gz', 256_000_001, /up to 256 MB/],
    ['export.zip', 2_000_000_001, /up to 2 GB/],
  ])('%s of %i bytes is refused before uploading', async (name, sizeBytes, expected) => {
    const { backend } = await importFiles([name], [], sizeBytes);
    expect(backend.listRequests(UPLOAD_ROUTE)).toEqual([]);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('cancelling the picker keeps the last result', async () => {
    const { ports } = await importFiles(['a.fit'], [buildReport('imported')]);
    ports.filePicker.files = [];
    await pressControl('Choose more files');
    expect(screen.getByText('1 ride imported')).toBeOnTheScreen();
  });

  test('an upload continues after leaving the screen', async () => {
    await importFiles(['a.fit', 'b.fit'], [buildReport('imported')]);
    await pressControl('Back');
    expect(screen.getByRole('button', { name: /Uploading 2 of 2/ })).toBeOnTheScreen();
  });

  test('Show on the map leaves no onboarding step to go back to', async () => {
    const routes = { [UPLOAD_ROUTE]: buildReport('imported') };
    const { ports } = await renderApp({ url: '/onboarding/sources', routes });
    ports.filePicker.files = [{ name: 'a.fit', sizeBytes: 1000 }];
    await pressControl(/Import files/);
    await pressControl('Choose files');
    await pressControl('Show on the map');
    expect(router.canGoBack()).toBe(false);
  });

  test('files cannot be chosen offline', async () => {
    const { setDevice } = await renderImport();
    await setDevice({ isAirplaneMode: true });
    expect(screen.getByRole('button', { name: 'Choose files' })).toBeDisabled();
  });
});

describe('archives', () => {
  test("an uploaded archive shows its job's progress", async () => {
    const { backend, ports } = await renderImport({
      [UPLOAD_ROUTE]: { results: [], archiveImportIds: ['1'] },
    });
    backend.setRoute(ARCHIVES_ROUTE, [buildArchive()]);
    ports.filePicker.files = [{ name: 'export.zip', sizeBytes: 1_500_000_000 }];
    await pressControl('Choose files');
    expect(screen.getByText('300 of 1,200 files')).toBeOnTheScreen();
  });

  test.each([
    ['invalid_format', /Download it again/],
    ['limit_exceeded', /other archives/],
  ] as const)('an archive refused as %s gets advice for archives', async (result, expected) => {
    await importFiles(['Export.ZIP'], [buildReport(result)]);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('a live event brings the result by reason', async () => {
    const { backend } = await renderImport({ [ARCHIVES_ROUTE]: [buildArchive()] });
    const resultCounts = [
      { result: 'not_cycling' as const, count: 150 },
      { result: 'imported' as const, count: 1050 },
    ];
    backend.setRoute(ARCHIVES_ROUTE, [buildArchive({ status: 'completed', resultCounts })]);
    backend.emitLiveEvent('imports');
    await advanceTime(2000);
    expect(screen.getByLabelText('Imported: 1,050')).toBeOnTheScreen();
    expect(screen.getByLabelText('Another sport: 150')).toBeOnTheScreen();
  });

  test.each([
    [{ status: 'failed' }, /couldn't be read to the end/],
    [{ status: 'completed', fileCount: 0 }, /holds no FIT, GPX or TCX files/],
  ] as const)('an archive %j is explained', async (overrides, expected) => {
    await renderImport({ [ARCHIVES_ROUTE]: [buildArchive(overrides)] });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
