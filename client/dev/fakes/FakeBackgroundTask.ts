import type { BackgroundTask } from '../../src/ports/backgroundTask';

export class FakeBackgroundTask implements BackgroundTask {
  isRegistered = false;

  async register() {
    this.isRegistered = true;
  }

  async unregister() {
    this.isRegistered = false;
  }
}
