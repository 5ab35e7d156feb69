import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import { createCrashReporter } from './crashReporter';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

function reportError(error) {
  Constants.expoConfig.extra.hasFirebase = true;
  createCrashReporter().recordError(error);
  return recordError.mock.calls[0][1];
}

test('does not call Firebase in a build without its files', () => {
  Constants.expoConfig.extra.hasFirebase = false;

  createCrashReporter().recordError(new Error('failure'));

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test('reports the type and stack frames of an error', () => {
  const reportedError = reportError(new RangeError('failure'));

  expect(reportedError.message).toBe('RangeError');
  expect(reportedError.stack).toContain('crashReporter.test.ts');
});

test.each([new Error('no user\nmara@example.com'), 'mara@example.com'])('omits the text of %p', (error) => {
  const reportedError = reportError(error);

  expect(reportedError.message + reportedError.stack).not.toContain('mara@example.com');
});
