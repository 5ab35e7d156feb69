export interface PickedFile {
  name: string;
  /** Undefined when the document provider does not report it. */
  sizeBytes: number | undefined;
  /** Adds a reference to the file, which the network layer streams from disk. */
  appendTo(formData: FormData, fieldName: string): void;
}

export interface FilePicker {
  /** Resolves with an empty array when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
}
