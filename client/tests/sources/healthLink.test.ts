import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildHealthRecord } from '../../dev/fakes/healthRecords';
import type { SyncRequest } from '../../src/api/schema';
import { buildFailure, type FakeBackend, respondNever } from '../support/FakeBackend';
import { setAppState } from '../support/renderApp';
import { pressAndAwaitDialog, pressControl } from '../support/userActions';
import { LINK_ROUTE, renderSources, SYNC_ROUTE } from './renderSources';

const STORE_NAME = Platform.OS === 'ios' ? 'Apple Health' : 'Health Connect';
const DENIAL_MESSAGE = "Rides can't be read; enable access in Settings";
const FIRST_RECORD = buildHealthRecord({ id: 'A', startedAt: '2025-05-07T06:00:00Z' });
const SECOND_RECORD = buildHealthRecord({ id: 'B', startedAt: '2025-05-08T06:00:00Z' });

async function linkHealthStore() {
  await pressControl(new RegExp(STORE_NAME));
  await pressAndAwaitDialog(`Connect with ${STORE_NAME}`);
}

async function reopenApp() {
  await setAppState('background');
  await setAppState('active');
}

function listSentIds(backend: FakeBackend) {
  const activities = backend
    .listRequests(SYNC_ROUTE)
    .flatMap(({ body }) => (body as SyncRequest).activities ?? []);
  return activities.map((activity) => activity.externalId);
}

test('opening the screen requests no permission', async () => {
  const { ports } = await renderSources();
  expect(ports.healthStore.accessPromptCount).toBe(0);
});

test('linking imports the stored rides', async () => {
  const { backend, ports } = await renderSources();
  await ports.healthStore.saveRecord(FIRST_RECORD);
  await linkHealthStore();
  expect(listSentIds(backend)).toEqual(['A']);
  expect(screen.getByText('Linked')).toBeOnTheScreen();
});

test('the row counts the rides still to import', async () => {
  const { ports } = await renderSources({}, { routes: { [SYNC_ROUTE]: respondNever } });
  await ports.healthStore.saveRecord(FIRST_RECORD);
  await ports.healthStore.saveRecord(SECOND_RECORD);
  await linkHealthStore();
  expect(screen.getByText('Importing… 2 rides to go')).toBeOnTheScreen();
});

test('the row shows a failed sync', async () => {
  await renderSources({}, { routes: { [SYNC_ROUTE]: buildFailure(500, 'internal') } });
  await linkHealthStore();
  expect(screen.getByText(/Couldn't sync/)).toBeOnTheScreen();
});

test('a link made on another phone asks to reconnect and reads nothing', async () => {
  const { backend, ports } = await renderSources({ health: { status: 'linked' } });
  await ports.healthStore.saveRecord(FIRST_RECORD);
  await reopenApp();
  expect(screen.getByText('Reconnect')).toBeOnTheScreen();
  expect(listSentIds(backend)).toEqual([]);
});

describe('denial', () => {
  test('links nothing and shows the message', async () => {
    const { backend } = await renderSources({}, { device: { isHealthDenied: true } });
    await linkHealthStore();
    expect(backend.listRequests(LINK_ROUTE)).toEqual([]);
    expect(screen.getByText(DENIAL_MESSAGE)).toBeOnTheScreen();
  });

  test('offers the system settings', async () => {
    const { ports } = await renderSources({}, { device: { isHealthDenied: true } });
    await pressControl('Open Settings');
    expect(ports.systemSettings.openCount).toBe(1);
  });

  test('disappears on returning from the settings with access', async () => {
    const { setDevice } = await renderSources({}, { device: { isHealthDenied: true } });
    await setDevice({ isHealthDenied: false });
    await reopenApp();
    expect(screen.queryByText(DENIAL_MESSAGE)).toBeNull();
  });

  test('after linking asks to reconnect', async () => {
    const { setDevice } = await renderSources();
    await linkHealthStore();
    await setDevice({ isHealthDenied: true });
    await reopenApp();
    expect(screen.getByText('Reconnect')).toBeOnTheScreen();
  });

  test('is assumed, with the link kept, when no workout is readable', async () => {
    const { ports } = await renderSources();
    ports.healthStore.access = 'nothing_readable';
    await linkHealthStore();
    expect(screen.getByText(DENIAL_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Linked')).toBeOnTheScreen();
  });

  test('is assumed when no route is readable', async () => {
    const { ports } = await renderSources();
    await ports.healthStore.saveRecord({ ...FIRST_RECORD, route: { status: 'missing_or_denied' } });
    await linkHealthStore();
    expect(screen.getByText(DENIAL_MESSAGE)).toBeOnTheScreen();
  });

  test('is not assumed when another ride has a route', async () => {
    const { ports } = await renderSources();
    await ports.healthStore.saveRecord({ ...FIRST_RECORD, route: { status: 'missing_or_denied' } });
    await ports.healthStore.saveRecord(SECOND_RECORD);
    await linkHealthStore();
    expect(screen.queryByText(DENIAL_MESSAGE)).toBeNull();
  });
});

test.each([
  ['unsupported', 'Not available on this phone'],
  ['update_required', 'Get Health Connect'],
] as const)('access %s shows "%s"', async (access, expected) => {
  await renderSources({}, { configurePorts: (ports) => (ports.healthStore.access = access) });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('route consent', () => {
  async function refuseRoutes() {
    const app = await renderSources();
    const { healthStore } = app.ports;
    await healthStore.saveRecord({ ...FIRST_RECORD, isConsentRequired: true });
    await healthStore.saveRecord({ ...SECOND_RECORD, isConsentRequired: true });
    healthStore.isConsentRefused = true;
    await linkHealthStore();
    return app;
  }

  test('is not asked again after a refusal', async () => {
    const { ports } = await refuseRoutes();
    await reopenApp();
    expect(ports.healthStore.consentPromptCount).toBe(1);
  });

  test('is asked again by Allow routes', async () => {
    const { backend, ports } = await refuseRoutes();
    ports.healthStore.isConsentRefused = false;
    await pressControl('Allow routes');
    expect(listSentIds(backend)).toEqual(['A', 'B']);
  });

  test('puts a banner on the Map for a new ride, and none for refused rides', async () => {
    const { ports, restart } = await refuseRoutes();
    const newRecord = buildHealthRecord({ startedAt: '2025-05-09T06:00:00Z' });
    await ports.healthStore.saveRecord({ ...newRecord, isConsentRequired: true });
    await restart('/');
    expect(screen.getByText('1 ride is waiting to be imported')).toBeOnTheScreen();
  });
});
