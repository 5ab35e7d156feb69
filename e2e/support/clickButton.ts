import type { Locator, Page } from '@playwright/test';

export function clickButton(container: Page | Locator, name: string | RegExp): Promise<void> {
  return container.getByRole('button', { name }).click();
}
