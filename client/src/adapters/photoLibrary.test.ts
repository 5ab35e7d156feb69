import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { photoLibrary } from './photoLibrary';

jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));

const IMAGE_URI = 'file:///cache/map.png';

test('saves the image with the write-only permission', async () => {
  requestPermissionsAsync.mockImplementation(async (isWriteOnly) => ({ granted: isWriteOnly }));

  expect(await photoLibrary.saveImage(IMAGE_URI)).toBe('saved');
  expect(Asset.create).toHaveBeenCalledWith(IMAGE_URI);
});

test('saves nothing when the permission is denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoLibrary.saveImage(IMAGE_URI)).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});
