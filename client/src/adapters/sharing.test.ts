import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const GPX_FILE = { name: 'targets.gpx', mimeType: 'application/gpx+xml', content: '<gpx>Neukölln</gpx>' };

test('shares an image with the type that each platform reads', async () => {
  await sharing.shareImage('file:///cache/map.png');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/map.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});

test('shares a text file under its name, replacing an earlier one', async () => {
  await sharing.shareTextFile({ ...GPX_FILE, content: 'an earlier and longer document' });
  await sharing.shareTextFile(GPX_FILE);

  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:.*\/targets\.gpx$/);
  expect(options).toEqual({ mimeType: GPX_FILE.mimeType });
  expect(await new File(uri).text()).toBe(GPX_FILE.content);
});

test('shares text as the message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await sharing.shareText('Join my pack');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Join my pack' });
});
