import type { SystemSettings } from '../../src/ports/systemSettings';
import type { SystemUiListener } from './systemUi';

export class FakeSystemSettings implements SystemSettings {
  openCount = 0;

  constructor(private readonly onSystemUi?: SystemUiListener) {}

  async open() {
    this.openCount += 1;
    this.onSystemUi?.({
      type: 'message',
      text: 'A phone would open Settings. Permissions are in the dev menu.',
    });
  }
}
