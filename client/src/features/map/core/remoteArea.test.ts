import { getBoundsAround, getBoundsWidthKm } from './bounds';
import { getRemoteBbox, mergeAreaOwners } from './remoteArea';

const BERLIN = { latitude: 52.52, longitude: 13.4 };

function getBboxAround(latitude, longitude, radiusKm = 5) {
  return getRemoteBbox(getBoundsAround({ latitude, longitude }, radiusKm), BERLIN);
}

test('a viewport inside the home area needs no request', () => {
  expect(getBboxAround(52.4, 13.1)).toBeUndefined();
});

test('a small pan keeps the same bbox', () => {
  expect(getBboxAround(48.2, 11.5)).toEqual(getBboxAround(48.22, 11.53));
});

test("the bbox of a continent stays within the server's limit", () => {
  const [west, south, east, north] = getBboxAround(52, 13, 2000);
  expect(getBoundsWidthKm({ west, south, east, north })).toBeLessThan(500);
});

test('across the antimeridian, west exceeds east', () => {
  const [west, , east] = getBboxAround(-16.8, 179.99);
  expect(west).toBeGreaterThan(east);
});

test('merging adds new cells and gives none a second owner', () => {
  const cellMap = { owners: [{ id: '1', cellIds: ['33U-389-5819'] }] };
  const areaOwners = [
    { id: '1', cellIds: ['33U-300-5819'] },
    { id: '2', cellIds: ['33U-389-5819', '33U-301-5819'] },
  ];
  expect(mergeAreaOwners(cellMap, areaOwners).owners).toEqual([
    { id: '1', cellIds: ['33U-389-5819', '33U-300-5819'] },
    { id: '2', cellIds: ['33U-301-5819'] },
  ]);
});
