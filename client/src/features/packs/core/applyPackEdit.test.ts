import { buildPack } from '../../../../tests/support/fixtures';
import { applyPackEdit } from './applyPackEdit';

const VIEWER_ID = '1';
const pack = buildPack();

test('a created pack that was already fetched is not listed twice', () => {
  expect(applyPackEdit([pack], { type: 'createPack', body: pack, pack }, VIEWER_ID)).toEqual([pack]);
});

test('leaving removes the pack', () => {
  expect(
    applyPackEdit([pack], { type: 'removePackMember', packId: pack.id, userId: VIEWER_ID }, VIEWER_ID),
  ).toEqual([]);
});

test('removing another member keeps the pack', () => {
  expect(
    applyPackEdit([pack], { type: 'removePackMember', packId: pack.id, userId: '2' }, VIEWER_ID),
  ).toEqual([pack]);
});
