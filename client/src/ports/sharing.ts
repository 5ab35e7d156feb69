import type { TextFile } from '../api/schema';

/** The system share sheet. Each call also resolves when the user cancels. */
export interface Sharing {
  shareImage(pngUri: string): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
