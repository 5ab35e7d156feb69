import { screen } from '@testing-library/react-native';

import { buildPack, CURRENT_WEEK } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

const MEMBERS = [
  { id: '1', displayName: 'Mara', color: '#22c55e', traversalCount: 12 },
  { id: '2', displayName: 'Jonas', color: '#ef4444', traversalCount: 4 },
];

function renderPack(overrides = {}) {
  const pack = buildPack({ memberCount: MEMBERS.length, ...overrides });
  return renderApp({
    url: `/pack/${pack.id}`,
    routes: {
      'GET /packs': [pack],
      'GET /packs/{packId}/members': { resetsAt: CURRENT_WEEK.resetsAt, items: MEMBERS },
      'DELETE /packs/{packId}/members/{userId}': undefined,
      'PUT /packs/{packId}/disclosure': undefined,
    },
  });
}

test('the shared invite holds the link and the code', async () => {
  const { ports } = await renderPack();

  await pressControl('Invite');

  expect(ports.sharing.sharedTexts).toEqual([expect.stringMatching(/join\/K7M2QX9P .* code K7M2QX9P/)]);
});

test('a member who is not the owner can only leave', async () => {
  await renderPack({ ownerId: '2' });

  await pressControl('Pack options');

  expect(screen.getByRole('button', { name: 'Leave pack' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Delete|Rename|Remove|new invite code/ })).toBeNull();
});

test('removing a member offers a new invite code', async () => {
  await renderPack();
  await pressControl('Remove Jonas');

  await pressControl('Remove member');

  expect(await screen.findByText('Get a new invite code?')).toBeOnTheScreen();
});

test('the old code cannot be shared while a new one is queued', async () => {
  const { setDevice } = await renderPack();
  await setDevice({ isAirplaneMode: true });
  await pressControl('Pack options');
  await pressControl('Get a new invite code');

  await pressControl('Get a new invite code');

  expect(screen.getByRole('button', { name: 'Invite' })).toBeDisabled();
});

test('the last member is warned that leaving deletes the pack', async () => {
  await renderPack({ memberCount: 1 });
  await pressControl('Pack options');

  await pressControl('Leave pack');

  expect(screen.getByText(/the pack and its map are deleted/)).toBeOnTheScreen();
});

test('a pack becomes the default only after its disclosure is accepted', async () => {
  const { backend } = await renderPack();

  await pressControl(/Ride for this pack/, 'switch');
  expect(backend.listRequests('PATCH /me')).toEqual([]);
  await pressControl('Add to pack map');

  expect(backend.listRequests('PATCH /me')).toMatchObject([{ body: { defaultPackId: '10' } }]);
});
