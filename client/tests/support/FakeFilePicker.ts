import type { FilePicker, PickedFile } from '../../src/ports/filePicker';

export class FakeFilePicker implements FilePicker {
  /** What the user picks; empty for a cancelled picker. */
  files: Omit<PickedFile, 'appendTo'>[] = [];

  async pickFiles(): Promise<PickedFile[]> {
    return this.files.map((file) => ({
      ...file,
      appendTo: (formData, fieldName) => formData.append(fieldName, file.name),
    }));
  }
}
