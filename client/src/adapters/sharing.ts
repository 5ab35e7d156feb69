import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../ports/sharing';

export const sharing: Sharing = {
  shareImage: (pngUri) => shareAsync(pngUri, { mimeType: 'image/png', UTI: 'public.png' }),

  async shareTextFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
