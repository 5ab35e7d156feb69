import { createStore } from 'zustand';

import { CONSENT_REDIRECT_URL, type ConsentBrowser } from '../../src/ports/consentBrowser';

export type ConsentDecision = 'allow' | 'deny' | 'close';

interface ConsentRequest {
  authorizationUrl: string;
  decide: (decision: ConsentDecision) => void;
}

export class FakeConsentBrowser implements ConsentBrowser {
  readonly store = createStore<{ request: ConsentRequest | null }>(() => ({ request: null }));
  /** When set, answers each request at once. Otherwise the request waits in `store` for the consent dialog. */
  decision: ConsentDecision | undefined;

  async requestConsent(authorizationUrl: string) {
    const decision =
      this.decision ??
      (await new Promise<ConsentDecision>((decide) =>
        this.store.setState({ request: { authorizationUrl, decide } }),
      ));
    this.store.setState({ request: null });
    if (decision === 'close') return null;

    const state = encodeURIComponent(new URL(authorizationUrl).searchParams.get('state') ?? '');
    // The state is single-use, which makes the code unique too.
    const result = decision === 'allow' ? `code=code-${state}` : 'error=access_denied';
    return `${CONSENT_REDIRECT_URL}?${result}&state=${state}`;
  }
}
