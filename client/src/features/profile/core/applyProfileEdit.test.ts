import { buildProfile } from '../../../../tests/support/fixtures';
import { applyProfileEdit } from './applyProfileEdit';

const PROFILE = buildProfile({ defaultPackId: '10' });

test('changes only the fields in the edit', () => {
  const body = { visibility: 'private', isCellTakenNotificationEnabled: false };

  expect(applyProfileEdit(PROFILE, { type: 'updateProfile', body })).toEqual({ ...PROFILE, ...body });
});

test.each([
  { type: 'updateProfile', body: { defaultPackId: null } },
  { type: 'deletePack', packId: '10' },
  { type: 'removePackMember', packId: '10', userId: PROFILE.id },
])('clears the default pack for %j', (edit) => {
  expect(applyProfileEdit(PROFILE, edit).defaultPackId).toBeUndefined();
});

test.each([
  { type: 'deletePack', packId: '11' },
  { type: 'removePackMember', packId: '10', userId: '2' },
])('returns the same profile for %j', (edit) => {
  expect(applyProfileEdit(PROFILE, edit)).toBe(PROFILE);
});
