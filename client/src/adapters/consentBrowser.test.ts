import { openAuthSessionAsync } from 'expo-web-browser';

import { consentBrowser } from './consentBrowser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const AUTHORIZATION_URL = 'https://platform.example.com/authorize';

test('returns the redirect to the app', async () => {
  const url = 'spokeland://source-callback?code=1&state=2';
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url });

  expect(await consentBrowser.requestConsent(AUTHORIZATION_URL)).toBe(url);
  expect(openAuthSessionAsync).toHaveBeenCalledWith(AUTHORIZATION_URL, 'spokeland://source-callback');
});

test.each(['cancel', 'dismiss'])('returns null for the result %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await consentBrowser.requestConsent(AUTHORIZATION_URL)).toBeNull();
});
