import { screen } from '@testing-library/react-native';

import { createEditStorage } from '../../src/features/offline/api/editStorage';
import { NETWORK_FAILURE } from '../support/FakeBackend';
import { buildPack, TEST_SESSION } from '../support/fixtures';
import { renderApp } from '../support/renderApp';

const ROUTES = {
  'GET /packs': [buildPack({ id: '10' })],
  'POST /packs': NETWORK_FAILURE,
  'POST /packs/join': NETWORK_FAILURE,
  'POST /packs/{packId}/invite-code': NETWORK_FAILURE,
};

test.each([
  { type: 'createPack', body: { name: 'Early Birds', color: '#2563eb' }, url: '/packs' },
  { type: 'joinPack', body: { code: 'A2B3C4D5' }, url: '/packs' },
  { type: 'regenerateInviteCode', packId: '10', url: '/pack/10' },
])('a queued $type shows as pending at $url', async ({ url, ...edit }) => {
  await createEditStorage(TEST_SESSION.userId).save([{ ...edit, id: 'edit-1' }]);

  await renderApp({ url, routes: ROUTES });

  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});
