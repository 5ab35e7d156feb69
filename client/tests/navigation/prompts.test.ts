import { screen } from '@testing-library/react-native';

import { createEditStorage } from '../../src/features/offline/api/editStorage';
import { buildWeeks } from '../profile/buildWeeks';
import { buildFailure } from '../support/FakeBackend';
import {
  buildNotification,
  buildPack,
  buildProfile,
  buildRideDetail,
  buildUnseenRides,
  TEST_SESSION,
} from '../support/fixtures';
import { advanceTime, renderApp } from '../support/renderApp';
import { openRoute, pressAndAwaitDialog, pressControl } from '../support/userActions';

const DIALOG_TITLE = /Your week is in|The pack wasn't deleted|Join Night Owls/;

function renderWithRecap(routes = {}) {
  const profile = buildProfile();
  return renderApp({
    routes: {
      'GET /me': profile,
      'PATCH /me': ({ body }) => Object.assign(profile, body),
      'GET /me/weeks': { items: buildWeeks([0, 24]) },
      'GET /packs': [buildPack()],
      ...routes,
    },
  });
}

async function importRideUnderRecap() {
  const detail = buildRideDetail();
  const { backend } = await renderWithRecap({ 'GET /rides/{rideId}': detail });
  backend.setRoute('GET /me/unseen-rides', buildUnseenRides(detail.ride));
  backend.emitLiveEvent('rides');
  await advanceTime(1000);
}

test('a refusal, the recap and an invite are shown one after another', async () => {
  await createEditStorage(TEST_SESSION.userId).save([{ id: 'edit-1', type: 'deletePack', packId: '10' }]);
  await renderWithRecap({
    'DELETE /packs/{packId}': buildFailure(403, 'not_pack_owner'),
    'POST /packs/preview': buildPack(),
  });
  await openRoute('/join/K7M2QX9P');

  for (const buttonName of ['OK', 'Start the new week', 'Not now']) {
    expect(screen.getAllByText(DIALOG_TITLE)).toHaveLength(1);
    await pressAndAwaitDialog(buttonName);
  }

  expect(screen.queryByText(DIALOG_TITLE)).toBeNull();
});

test('the ride result waits for the recap', async () => {
  await importRideUnderRecap();
  expect(screen.queryByLabelText('Ride result')).toBeNull();

  await pressAndAwaitDialog('Start the new week');

  expect(screen.getByLabelText('Ride result')).toBeOnTheScreen();
});

test('the ride result stays open under its own disclosure dialog', async () => {
  await importRideUnderRecap();
  await pressAndAwaitDialog('Start the new week');

  await pressControl('Night Owls', 'radio');

  expect(screen.getByLabelText('Ride result')).toHaveTextContent(/Ride for Night Owls\?/);
});

test('a notification banner waits for the recap', async () => {
  const { backend } = await renderWithRecap();
  backend.setRoute('GET /notifications', [buildNotification()]);
  backend.emitLiveEvent('notifications');
  await advanceTime(1000);
  expect(screen.queryByText('Your cell was taken')).toBeNull();

  await pressAndAwaitDialog('Start the new week');

  expect(screen.getByText('Your cell was taken')).toBeOnTheScreen();
});
