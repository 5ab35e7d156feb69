import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { FilePicker, PickedFile } from '../ports/filePicker';

declare global {
  /** React Native's overload, which the DOM types lack. */
  interface FormData {
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

function toPickedFile({ uri, name, size }: DocumentPickerAsset): PickedFile {
  return {
    name,
    sizeBytes: size,
    appendTo: (formData, fieldName) =>
      formData.append(fieldName, { uri, name, type: 'application/octet-stream' }),
  };
}

export const filePicker: FilePicker = {
  async pickFiles() {
    const { assets } = await getDocumentAsync({
      // FIT and TCX have no MIME type that phones know, so a filter would disable those files.
      type: '*/*',
      multiple: true,
      // Android uploads straight from the content URI, which spares a copy of a large archive.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    return (assets ?? []).map(toPickedFile);
  },
};
