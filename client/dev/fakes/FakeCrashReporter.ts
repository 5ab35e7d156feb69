import type { CrashReporter } from '../../src/ports/crashReporter';

export class FakeCrashReporter implements CrashReporter {
  readonly recordedErrors: unknown[] = [];

  recordError(error: unknown) {
    this.recordedErrors.push(error);
  }
}
