import { PNG } from 'pngjs';

import { BASEMAP_COLORS } from '../../client/src/theme/basemapColors';
import { mixColors, parseHexColor } from '../../client/src/theme/contrast';
import { clickButton } from '../support/clickButton';
import { expect, test } from '../support/test';

const TERRITORY_OPACITY = 0.6;
const CHANNEL_TOLERANCE = 12;
const MAX_DARK_CHANNEL = 90;

function measurePixelShare({ data, width, height }: PNG, isMatch: (channels: Buffer) => boolean): number {
  let matchCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const isOpaque = data[offset + 3] === 255;
    if (isOpaque && isMatch(data.subarray(offset, offset + 3))) matchCount += 1;
  }
  return matchCount / (width * height);
}

test('check 10: Save with the dark style stores a square, dark image of the territory', async ({
  openApp,
  createUser,
}) => {
  const user = await createUser({ color: '#d946ef' });
  await user.uploadRide(['33U-390-5820', '33U-392-5820']);
  const page = await openApp(user);
  await clickButton(page, 'Share your map');

  await page.getByRole('radio', { name: 'Dark' }).click();
  await clickButton(page, 'Save to photos');

  await expect(page.getByText('Saved to your photos')).toBeVisible();
  const [uri] = await page.evaluate(() => window.spokeland.ports.photoLibrary.savedImageUris);
  const image = PNG.sync.read(Buffer.from(uri.split(',')[1], 'base64'));
  const expectedFill = parseHexColor(mixColors(BASEMAP_COLORS.dark.land, user.color, TERRITORY_OPACITY));
  const isDark = (channels: Buffer) => channels.every((channel) => channel < MAX_DARK_CHANNEL);
  const isTerritory = (channels: Buffer) =>
    channels.every((channel, index) => Math.abs(channel - expectedFill[index]) < CHANNEL_TOLERANCE);
  expect([image.width, image.height]).toEqual([1080, 1080]);
  expect(measurePixelShare(image, isDark)).toBeGreaterThan(0.75);
  expect(measurePixelShare(image, isTerritory)).toBeGreaterThan(0.05);
});
