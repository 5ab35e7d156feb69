import Constants from 'expo-constants';

/** Reads the server's address, which app.config.ts takes from the `API_URL` environment variable. */
export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string' || !/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error(
      `read API_URL: expected the server's http(s) address, found ${JSON.stringify(apiUrl)}. ` +
        'Set it before starting or building the app, for example API_URL=http://192.168.1.20:8080',
    );
  }
  return apiUrl.replace(/\/+$/, '');
}
