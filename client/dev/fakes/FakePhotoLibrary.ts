import type { PhotoLibrary } from '../../src/ports/photoLibrary';
import type { DeviceSettingsStore } from './deviceSettings';
import type { SystemUiListener } from './systemUi';

export class FakePhotoLibrary implements PhotoLibrary {
  readonly savedImageUris: string[] = [];

  constructor(
    private readonly settings: DeviceSettingsStore,
    private readonly onSystemUi?: SystemUiListener,
  ) {}

  async saveImage(uri: string) {
    if (this.settings.getState().isPhotosDenied) return 'denied';
    this.savedImageUris.push(uri);
    this.onSystemUi?.({ type: 'file', name: 'spokeland.png', uri });
    return 'saved';
  }
}
