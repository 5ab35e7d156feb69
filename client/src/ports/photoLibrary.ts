export interface PhotoLibrary {
  /** Asks for the add-only permission if needed, so call it on a tap. */
  saveImage(uri: string): Promise<'saved' | 'denied'>;
}
