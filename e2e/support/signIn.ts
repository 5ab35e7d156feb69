import { randomBytes } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { clickButton } from './clickButton';
import type { DevServer } from './DevServer';

export function createEmail(): string {
  return `new-rider-${randomBytes(3).toString('hex')}@example.com`;
}

/** Submits `email` on the Welcome screen and returns the code that the server mailed. */
export async function requestCode(page: Page, server: DevServer, email: string): Promise<string> {
  await page.getByLabel('E-mail address').fill(email);
  await clickButton(page, 'Send me a code');
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  const mail = await server.findLastCode();
  if (!mail) throw new Error(`request code: the mail sink holds no code for ${email}`);
  return mail.code;
}

/** Enters `code` and waits for the server's response. */
export async function enterCode(page: Page, code: string): Promise<void> {
  const field = page.getByLabel('6-digit code');
  await expect(field).toHaveValue('');
  const response = page.waitForResponse('**/auth/verify');
  await field.fill(code);
  await response;
}

export async function enterWrongCodes(page: Page, correctCode: string, attemptCount: number): Promise<void> {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await enterCode(page, correctCode === '000000' ? '111111' : '000000');
  }
}

export async function pickCity(page: Page, query: string, resultName: RegExp): Promise<void> {
  await page.getByPlaceholder('Search for a city').fill(query);
  await page.getByRole('button', { name: resultName }).first().click();
}

/** Takes a new user from Welcome to the last onboarding step, Connect Sources. */
export async function signUp(
  page: Page,
  server: DevServer,
  displayName: string,
  colorName = 'Green',
): Promise<void> {
  await enterCode(page, await requestCode(page, server, createEmail()));
  await page.getByLabel('Display name').fill(displayName);
  await page.getByRole('radio', { name: colorName }).click();
  await pickCity(page, 'Berlin', /Berlin/);
  await clickButton(page, 'Continue');
  await page.getByRole('radio', { name: 'My packs' }).click();
  await clickButton(page, 'Continue');
}
