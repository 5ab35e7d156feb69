import { screen } from '@testing-library/react-native';

import { OWN_CELL_ID, PACK, PACK_CELL_ID, renderContest, RIVAL_CELL_ID, VIEWER } from '../map/contest';
import { getCellColors } from '../map/mapDriver';
import { buildCellMap, buildSourceLink } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

const SCREEN_URL = '/export';

test("the image has the viewer's cells and no rival's", async () => {
  await renderContest({ url: SCREEN_URL });
  expect([getCellColors(OWN_CELL_ID), getCellColors(RIVAL_CELL_ID)]).toEqual([[VIEWER.color], []]);
});

test('the caption has the count, the city, the rider and the week', async () => {
  await renderContest({ url: SCREEN_URL });
  expect(screen.getByLabelText('Preview of the image')).toHaveTextContent(
    /1 square of Berlin.*Mara · week 19, 2025/,
  );
});

test('the caption does not name the home city over a territory elsewhere', async () => {
  const cellMap = buildCellMap({ owners: [{ ...VIEWER, cellIds: ['31S-470-4380'] }] });
  await renderContest({ url: SCREEN_URL, routes: { 'GET /cells': cellMap } });
  expect(screen.getByText('1 square')).toBeOnTheScreen();
});

test('the caption credits Garmin while it is linked', async () => {
  const link = buildSourceLink({ source: 'garmin', status: 'linked' });
  await renderContest({
    url: SCREEN_URL,
    routes: { 'GET /sources': [link], 'POST /rides/import': { link, results: [] } },
  });
  expect(screen.getByLabelText('Preview of the image')).toHaveTextContent(/Garmin/);
});

test('My explored counts every explored cell', async () => {
  await renderContest({ url: SCREEN_URL });
  await pressControl('My explored', 'radio');
  expect(screen.getByText('3 squares of Berlin')).toBeOnTheScreen();
});

test("a pack's image has the pack's cells", async () => {
  await renderContest({ url: SCREEN_URL });
  await pressControl(PACK.name, 'radio');
  expect(getCellColors(PACK_CELL_ID)).toEqual([PACK.color]);
});

test('Save and Share deliver the same 1080 px image in the chosen style', async () => {
  const { ports } = await renderContest({ url: SCREEN_URL });
  await pressControl('Satellite', 'radio');

  await pressControl('Save to photos');
  await pressControl('Share');

  expect(ports.photoLibrary.savedImageUris).toEqual(['file:///map-satellite-1080.png']);
  expect(ports.sharing.sharedImageUris).toEqual(ports.photoLibrary.savedImageUris);
});

describe('without the photo permission', () => {
  test('Save shows an error', async () => {
    await renderContest({ url: SCREEN_URL, device: { isPhotosDenied: true } });
    await pressControl('Save to photos');
    expect(screen.getByText("The image wasn't saved")).toBeOnTheScreen();
  });

  test('Share still works', async () => {
    const { ports } = await renderContest({ url: SCREEN_URL, device: { isPhotosDenied: true } });
    await pressControl('Save to photos');
    await pressControl('Share');
    expect(ports.sharing.sharedImageUris).toHaveLength(1);
  });
});

test('a failure of the photo library is reported', async () => {
  const configurePorts = (ports) =>
    jest.spyOn(ports.photoLibrary, 'saveImage').mockRejectedValue(new Error('disk full'));
  await renderContest({ url: SCREEN_URL, configurePorts });
  await pressControl('Save to photos');
  expect(screen.getByText("The image couldn't be exported. Try again.")).toBeOnTheScreen();
});

test('an empty territory cannot be saved', async () => {
  await renderApp({ url: SCREEN_URL });
  expect(screen.getByRole('button', { name: 'Save to photos' })).toBeDisabled();
});
