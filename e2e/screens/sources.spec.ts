import type { Page } from '@playwright/test';
import { addMinutes } from 'date-fns';

import { buildHealthRecord } from '../../client/dev/fakes/healthRecords';
import type { HealthAccess } from '../../client/src/ports/healthStore';
import { buildSourceLink } from '../../client/tests/support/fixtures';
import { captureQueryStates } from '../support/captureQueryStates';
import { captureScreen } from '../support/captureScreen';
import { clickButton } from '../support/clickButton';
import { setDevice } from '../support/device';
import { getSourceRow, linkHealthStore, linkPlatform } from '../support/sources';
import { stubApiResponse } from '../support/stubApiResponse';
import { test } from '../support/test';

test.use({ isSeeded: false });

async function setHealthAccess(page: Page, access: HealthAccess) {
  await page.evaluate((value) => (window.spokeland.ports.healthStore.access = value), access);
}

test('onboarding step', async ({ openApp, user, server }) => {
  const page = await openApp(user, '/onboarding/sources');
  await getSourceRow(page, 'Garmin').waitFor();
  await captureScreen(page, 'sources/onboarding');

  await linkPlatform(page, 'Garmin');
  await linkPlatform(page, 'Strava');
  await server.revokeLink(user.session, 'strava');
  await setDevice(page, { isHealthDenied: true });
  await page.reload();
  await page.getByText('Reconnect').waitFor();
  await captureScreen(page, 'sources/onboarding-health-denied');

  await getSourceRow(page, 'Strava').click();
  await captureScreen(page, 'sources/reconnect-dialog');

  await page.goto('/');
  await page.getByText('Reconnect source').waitFor();
  await captureScreen(page, 'sources/reconnect-banner');
});

test('linking and unlinking', async ({ openApp, user }) => {
  const page = await openApp(user, '/sources');
  await getSourceRow(page, 'Apple Health').click();
  await captureScreen(page, 'sources/link-dialog');

  await clickButton(page, 'Not now');
  await linkPlatform(page, 'Strava');
  await page.reload();
  await getSourceRow(page, 'Strava').click();
  await captureScreen(page, 'sources/menu');

  await clickButton(page, 'Unlink');
  await page.getByRole('radio', { name: 'Delete its rides' }).click();
  await captureScreen(page, 'sources/unlink-dialog');
});

test('consent redirect after a cold start', async ({ openApp, user }) => {
  const page = await openApp(user, '/sources');
  await getSourceRow(page, 'Strava').click();
  await clickButton(page, 'Connect with Strava');
  await page.getByRole('button', { name: 'Allow' }).waitFor();
  const url = await page.evaluate(
    () => window.spokeland.ports.consentBrowser.store.getState().request?.authorizationUrl,
  );

  await stubApiResponse(page, '/sources/strava/link', 'pending');
  await page.goto(`/source-callback?code=1&state=${new URL(url ?? '').searchParams.get('state')}`);
  await page.getByText('Finishing the link…').waitFor();
  await captureScreen(page, 'sources/callback');
});

test('list states', async ({ openApp, user, server }) => {
  // Airplane mode keeps the list out of the cache until the stub is in place.
  const page = await openApp(user, '/sources/skipped', { isAirplaneMode: true });
  await stubApiResponse(page, '/sources', 'pending');
  await setDevice(page, { isAirplaneMode: false });
  await captureQueryStates(page, 'sources/list', '/sources', '/sources');

  const retryAt = addMinutes(await server.getClock(), 15).toISOString();
  await stubApiResponse(page, '/sources', [
    buildSourceLink({ source: 'garmin', status: 'linked', isSyncing: true, importedCount: 12 }),
    buildSourceLink({ source: 'strava', status: 'linked', isSyncing: true, retryAt }),
    buildSourceLink({ source: 'wahoo', isAvailable: false }),
    buildSourceLink({ source: 'health' }),
  ]);
  await setHealthAccess(page, 'update_required');
  await clickButton(page, 'Retry');
  await page.getByText('Get Health Connect').waitFor();
  await captureScreen(page, 'sources/list-syncing');
});

test('health store notices', async ({ openApp, user }) => {
  const page = await openApp(user, '/sources');
  await setHealthAccess(page, 'nothing_readable');
  await linkHealthStore(page);
  await captureScreen(page, 'sources/health-nothing-readable');

  await page.evaluate((record) => window.spokeland.ports.healthStore.saveRecord(record), {
    ...buildHealthRecord({ startedAt: '2025-05-08T06:00:00Z' }),
    isConsentRequired: true,
  });
  await page.reload();
  await page.getByRole('button', { name: 'Allow routes' }).waitFor();
  await captureScreen(page, 'sources/health-route-consent');
});

test('offline', async ({ openApp, user }) => {
  const page = await openApp(user, '/sources');
  await getSourceRow(page, 'Garmin').waitFor();
  await setDevice(page, { isAirplaneMode: true });
  await captureScreen(page, 'sources/list-offline');
});
