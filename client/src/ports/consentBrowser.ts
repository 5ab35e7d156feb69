/** Where the server's OAuth callback sends the browser. */
export const CONSENT_REDIRECT_URL = 'spokeland://source-callback';

export interface ConsentBrowser {
  /** Resolves with `CONSENT_REDIRECT_URL` and its query, or with null when the user closes the browser. */
  requestConsent(authorizationUrl: string): Promise<string | null>;
}
