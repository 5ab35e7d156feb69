import type { Page } from '@playwright/test';
import { gzipSync, zipSync } from 'fflate';

import { clickButton } from './clickButton';
import { buildGpxFile, type GpxFile } from './gpx';

export const UNREADABLE_FILE = {
  name: 'holiday-notes.txt',
  mimeType: 'text/plain',
  buffer: Buffer.from('Not a ride'),
};

/** Builds a ride over three Berlin cells on the given day of May 2025. */
export function buildRideFile(name: string, dayOfMonth: number): GpxFile {
  const startedAt = new Date(Date.UTC(2025, 4, dayOfMonth, 6));
  return { ...buildGpxFile(['33U-389-5819', '33U-391-5819'], { startedAt, title: 'Canal commute' }), name };
}

/** Has the layout of a Strava export: two rides, a copy of one of them, and a photo. */
export function buildArchiveFile(): GpxFile {
  const zip = zipSync({
    'activities/1.gpx': buildRideFile('', 1).buffer,
    'activities/2.gpx.gz': gzipSync(buildRideFile('', 2).buffer),
    'activities/3.gpx': buildRideFile('', 1).buffer,
    'media/photo.jpg': new Uint8Array(100),
  });
  return { name: 'export_48151623.zip', mimeType: 'application/zip', buffer: Buffer.from(zip) };
}

/** Starts on the import screen. */
export async function chooseFiles(page: Page, files: GpxFile[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, /^Choose (more )?files$/);
  await (await fileChooser).setFiles(files);
}

export function getSourceRow(page: Page, sourceName: string) {
  return page.getByRole('button', { name: new RegExp(`^${sourceName}`) });
}

/** Starts on Connect Sources, and allows access on the fake consent page. */
export async function linkPlatform(page: Page, sourceName: string): Promise<void> {
  await getSourceRow(page, sourceName).click();
  await clickButton(page, `Connect with ${sourceName}`);
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await getSourceRow(page, sourceName).getByText('Linked', { exact: true }).waitFor();
}

/** Starts on Connect Sources. */
export async function linkHealthStore(page: Page): Promise<void> {
  await getSourceRow(page, 'Apple Health').click();
  await clickButton(page, 'Connect with Apple Health');
  await getSourceRow(page, 'Apple Health').getByText('Linked', { exact: true }).waitFor();
}
