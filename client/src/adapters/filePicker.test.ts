import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { filePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const CANCELLED_RESULT = { canceled: true, assets: null };

test('returns no files when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);

  expect(await filePicker.pickFiles()).toEqual([]);
});

test('offers files of any type, and copies them on iOS only', async () => {
  getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);

  await filePicker.pickFiles();

  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: '*/*',
    multiple: true,
    copyToCacheDirectory: Platform.OS === 'ios',
  });
});

test('appends a file by its URI, with the content type that Android requires', async () => {
  const asset = { uri: 'content://documents/7', name: 'ride.fit', size: 2048, mimeType: undefined };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  const formData = { append: jest.fn() };

  const [file] = await filePicker.pickFiles();
  file.appendTo(formData, 'file');

  expect(file).toMatchObject({ name: 'ride.fit', sizeBytes: 2048 });
  expect(formData.append).toHaveBeenCalledWith('file', {
    uri: asset.uri,
    name: 'ride.fit',
    type: 'application/octet-stream',
  });
});
