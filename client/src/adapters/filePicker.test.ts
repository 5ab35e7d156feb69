import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { filePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: jest.fn(),
  Paths: {},
}));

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

describe('a picked file', () => {
  async function pickFile(asset) {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
    const [file] = await filePicker.pickFiles();
    return file;
  }

  function getAppendedUri(file) {
    const formData = new FormData();
    file.appendTo(formData, 'file');
    return formData.get('file');
  }

  beforeEach(() => {
    File.mockImplementation((uri) => ({
      uri,
      move: jest.fn(),
      rename(name) {
        this.uri = `file:///cache/${name}`;
      },
    }));
  });

  test('has its name and size', async () => {
    const file = await pickFile({ uri: 'file:///cache/1f3a.fit', name: 'ride.fit', size: 2048 });

    expect(file).toMatchObject({ name: 'ride.fit', sizeBytes: 2048 });
  });

  if (Platform.OS === 'ios') {
    test.each([
      ['export.zip', 'file:///cache/export.zip'],
      ['"Epic".gpx', 'file:///cache/_Epic_.gpx'],
    ])('named %s is uploaded from %s', async (name, expectedUri) => {
      const file = await pickFile({ uri: 'file:///cache/1f3a', name });

      expect(getAppendedUri(file)).toBe(expectedUri);
    });
  } else {
    test('is uploaded from its content URI', async () => {
      const file = await pickFile({ uri: 'content://documents/7', name: 'ride.fit' });

      expect(getAppendedUri(file)).toBe('content://documents/7');
    });
  }
});
