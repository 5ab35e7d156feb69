import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import type { CrashReporter } from '../ports/crashReporter';

/** Keeps the type and stack frames only, since a message can quote a name, an address or a position. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`thrown value of type ${typeof error}`);
  const redactedError = new Error(error.name);
  redactedError.stack = error.stack?.replace(`: ${error.message}`, '');
  return redactedError;
}

export function createCrashReporter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.hasFirebase) return { recordError: () => undefined };

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading it throws unless Firebase is linked.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics') as typeof Crashlytics;
  // Creating the instance also installs its handler for uncaught errors.
  const crashlytics = getCrashlytics();
  return { recordError: (error) => recordError(crashlytics, redactError(error)) };
}
