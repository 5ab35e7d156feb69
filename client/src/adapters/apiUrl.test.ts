import Constants from 'expo-constants';

import { getApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

test('drops a trailing slash', () => {
  Constants.expoConfig.extra.apiUrl = 'https://api.example.com/';

  expect(getApiUrl()).toBe('https://api.example.com');
});

test.each([undefined, '', 'api.example.com'])('names API_URL when the setting is %p', (apiUrl) => {
  Constants.expoConfig.extra.apiUrl = apiUrl;

  expect(getApiUrl).toThrow('API_URL');
});
