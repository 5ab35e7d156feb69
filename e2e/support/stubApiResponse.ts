import type { Page } from '@playwright/test';

/**
 * Answers the page's API requests to `pathname` with a JSON body, with status 500 (`failure`) or never
 * (`pending`). The latest stub of a path applies.
 */
export async function stubApiResponse(
  page: Page,
  pathname: string,
  response: object | 'failure' | 'pending',
) {
  await page.route(
    (url) => url.pathname === pathname,
    async (route) => {
      // A screen can have the same path as an endpoint.
      if (route.request().isNavigationRequest()) return route.continue();
      if (response === 'pending') return;
      if (response !== 'failure') return route.fulfill({ json: response });
      return route.fulfill({ status: 500, json: { code: 'internal', message: 'stubbed failure' } });
    },
  );
}
