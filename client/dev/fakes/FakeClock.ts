import type { Clock } from '../../src/ports/clock';
import type { DeviceSettingsStore } from './deviceSettings';

/** Keeps running after it is set. */
export class FakeClock implements Clock {
  constructor(private readonly settings: DeviceSettingsStore) {}

  getNow() {
    return new Date(Date.now() + this.settings.getState().clockOffsetMs);
  }

  setNow(now: Date) {
    this.settings.setState({ clockOffsetMs: now.getTime() - Date.now() });
  }

  subscribe(onJump: () => void) {
    return this.settings.subscribe((current, previous) => {
      if (current.clockOffsetMs !== previous.clockOffsetMs) onJump();
    });
  }
}
