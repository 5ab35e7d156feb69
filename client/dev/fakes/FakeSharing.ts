import type { TextFile } from '../../src/api/schema';
import type { Sharing } from '../../src/ports/sharing';
import type { SystemUiListener } from './systemUi';

export class FakeSharing implements Sharing {
  readonly sharedImageUris: string[] = [];
  readonly sharedTextFiles: TextFile[] = [];
  readonly sharedTexts: string[] = [];

  constructor(private readonly onSystemUi?: SystemUiListener) {}

  async shareImage(pngUri: string) {
    this.sharedImageUris.push(pngUri);
    this.onSystemUi?.({ type: 'file', name: 'spokeland.png', uri: pngUri });
  }

  async shareTextFile(file: TextFile) {
    this.sharedTextFiles.push(file);
    const uri = `data:${file.mimeType},${encodeURIComponent(file.content)}`;
    this.onSystemUi?.({ type: 'file', name: file.name, uri });
  }

  async shareText(text: string) {
    this.sharedTexts.push(text);
    this.onSystemUi?.({ type: 'message', text: `A phone would share: ${text}` });
  }
}
