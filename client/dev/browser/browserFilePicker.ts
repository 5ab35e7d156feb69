import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '../../src/ports/filePicker';

/** A browser uploads a `File` object where a phone uploads a URI. */
export const browserFilePicker: FilePicker = {
  async pickFiles() {
    const { output } = await getDocumentAsync({ multiple: true, base64: false });
    return Array.from(output ?? [], (file) => ({
      name: file.name,
      sizeBytes: file.size,
      appendTo: (formData, fieldName) => formData.append(fieldName, file),
    }));
  },
};
