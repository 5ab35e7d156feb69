import { frameCells } from './framing';
import { createNewRidesRequest, formatMapParams, parseMapParams } from './mapRequest';

const CELL_ID = '33U-389-5819';
const CURRENT_RIDE = { weekKey: '2025-W19', hidden: false, crossedCellIds: [CELL_ID] };
const PAST_RIDE = { weekKey: '2025-W17', hidden: false, crossedCellIds: ['31S-450-4380'] };

test('a request survives encoding as route parameters', () => {
  const params = formatMapParams({ scope: '7', mode: 'explored', focusCellIds: [CELL_ID] });
  expect(parseMapParams(params)).toEqual({
    scope: '7',
    mode: 'explored',
    cameraBounds: frameCells([CELL_ID]),
  });
});

test("invalid route parameters fall back to the viewer's week", () => {
  const params = { scope: 'all', mode: ['week', 'explored'], cellId: 'Berlin', bounds: '13,99,14,x' };
  expect(parseMapParams(params)).toEqual({ scope: 'me', mode: 'week' });
});

test('new rides of this week are shown on the weekly map, without older ones', () => {
  expect(createNewRidesRequest([CURRENT_RIDE, PAST_RIDE], '2025-W19')).toEqual({
    mode: 'week',
    focusCellIds: [CELL_ID],
  });
});

test('new rides of past weeks are shown on the explored map', () => {
  expect(createNewRidesRequest([PAST_RIDE], '2025-W19')).toEqual({
    mode: 'explored',
    focusCellIds: PAST_RIDE.crossedCellIds,
  });
});

test('a hidden ride is not focused', () => {
  expect(createNewRidesRequest([{ ...CURRENT_RIDE, hidden: true }], '2025-W19').focusCellIds).toEqual([]);
});
