import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '../ports/photoLibrary';

export const photoLibrary: PhotoLibrary = {
  async saveImage(uri) {
    const isWriteOnly = true;
    const permission = await requestPermissionsAsync(isWriteOnly);
    if (!permission.granted) return 'denied';
    await Asset.create(uri);
    return 'saved';
  },
};
