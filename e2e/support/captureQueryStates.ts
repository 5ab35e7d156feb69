import { expect, type Page } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { stubApiResponse } from './stubApiResponse';

/** Captures the screen at `url` while `apiPath` is loading and after it failed. Its data must not be cached yet. */
export async function captureQueryStates(
  page: Page,
  name: string,
  url: string,
  apiPath: string,
): Promise<void> {
  await stubApiResponse(page, apiPath, 'pending');
  await page.goto(url);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  await stubApiResponse(page, apiPath, 'failure');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, `${name}-error`);
}
