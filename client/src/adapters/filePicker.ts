import { randomUUID } from 'expo-crypto';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker, PickedFile } from '../ports/filePicker';

/** Android uploads straight from the content URI, which spares a copy of a large archive. */
const IS_COPIED = Platform.OS === 'ios';

/** The upload takes its name from the file, and the picker's copy has a random one. Returns the new URI. */
async function restoreFileName({ uri, name }: DocumentPickerAsset): Promise<string> {
  const directory = new Directory(Paths.cache, randomUUID());
  directory.create();
  const file = new File(uri);
  await file.move(directory);
  // The name goes into a quoted header parameter unescaped.
  file.rename(name.replace(/["\\\r\n]/g, '_'));
  return file.uri;
}

async function toPickedFile(asset: DocumentPickerAsset): Promise<PickedFile> {
  const uri = IS_COPIED ? await restoreFileName(asset) : asset.uri;
  return {
    name: asset.name,
    sizeBytes: asset.size,
    appendTo: (formData, fieldName) => formData.append(fieldName, uri),
  };
}

export const filePicker: FilePicker = {
  async pickFiles() {
    const { assets } = await getDocumentAsync({
      // FIT and TCX have no MIME type that phones know, so a filter would disable those files.
      type: '*/*',
      multiple: true,
      copyToCacheDirectory: IS_COPIED,
    });
    return Promise.all((assets ?? []).map(toPickedFile));
  },
};
