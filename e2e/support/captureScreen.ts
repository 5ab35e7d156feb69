import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from './paths';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './viewports';

const FRAME_INTERVAL_MS = 300;
/** A spinner never comes to rest. */
const MAX_FRAME_COUNT = 6;

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** Concerns keyboard scrolling in a browser, which has no counterpart in a native scroll view. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

/** Waits until two consecutive frames are equal. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let previousFrame: Buffer | undefined;
  for (let frameCount = 1; ; frameCount += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot();
    if (previousFrame?.equals(frame) || frameCount === MAX_FRAME_COUNT) return frame;
    previousFrame = frame;
  }
}

async function checkAccessibility(page: Page, label: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect.soft(descriptions, `accessibility violations in ${label}`).toEqual([]);
}

/**
 * Saves the page's current state as `<name>.<scheme>.<width>.png`, in both colour schemes and phone sizes,
 * and checks its accessibility. Leaves the page light and at the default size.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const basePath = path.join(SCREENSHOT_DIRECTORY, name);
  await mkdir(path.dirname(basePath), { recursive: true });

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT]) {
      await page.setViewportSize(viewport);
      await writeFile(`${basePath}.${colorScheme}.${viewport.width}.png`, await takeStableScreenshot(page));
    }
    await checkAccessibility(page, `${name} (${colorScheme})`);
  }
}
