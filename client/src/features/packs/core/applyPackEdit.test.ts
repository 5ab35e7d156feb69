import { buildPack } from '../../../../tests/support/fixtures';
import { applyPackEdit } from './applyPackEdit';

const VIEWER_ID = '1';
const PACK = buildPack();

test('a created pack that was already fetched is not listed twice', () => {
  expect(applyPackEdit([PACK], { type: 'createPack', body: PACK, pack: PACK }, VIEWER_ID)).toEqual([PACK]);
});

test('leaving removes the pack', () => {
  expect(
    applyPackEdit([PACK], { type: 'removePackMember', packId: PACK.id, userId: VIEWER_ID }, VIEWER_ID),
  ).toEqual([]);
});

test('removing another member keeps the pack', () => {
  expect(
    applyPackEdit([PACK], { type: 'removePackMember', packId: PACK.id, userId: '2' }, VIEWER_ID),
  ).toEqual([PACK]);
});
