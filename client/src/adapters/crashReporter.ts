import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../ports/crashReporter';

/** Keeps the type and stack frames only, since a message can quote a name, an address or a position. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`thrown value of type ${typeof error}`);
  const redactedError = new Error(error.name);
  redactedError.stack = error.stack?.replace(`: ${error.message}`, '');
  return redactedError;
}

/** Creating the Crashlytics instance also installs its handler for uncaught errors. */
export function createCrashReporter(): CrashReporter {
  // A build without the Firebase files has no default app.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  return {
    recordError(error) {
      if (crashlytics) recordError(crashlytics, redactError(error));
    },
  };
}
