import { openAuthSessionAsync } from 'expo-web-browser';

import { CONSENT_REDIRECT_URL, type ConsentBrowser } from '../ports/consentBrowser';

export const consentBrowser: ConsentBrowser = {
  async requestConsent(authorizationUrl) {
    const result = await openAuthSessionAsync(authorizationUrl, CONSENT_REDIRECT_URL);
    return result.type === 'success' ? result.url : null;
  },
};
