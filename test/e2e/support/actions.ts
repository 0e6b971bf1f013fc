import { type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { type Point } from '../../../src/geometry/point';
import { getCenter } from './Touchscreen';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Creates a design from the template, and returns the center of the canvas. */
export async function openTemplate(page: Page, templateName: string): Promise<Point> {
  await page.goto('/');
  await getButton(page, 'New').tap();
  await getButton(page, templateName).tap();
  const canvas = page.getByLabel('Page', { exact: true });
  // A trial waits until the canvas is laid out and receives events.
  await canvas.tap({ trial: true });
  return getCenter(canvas);
}

/** Exports the open design in `format`, returns to the editor and returns the file. */
export async function exportFile(
  page: Page,
  format: string,
  switchNames: readonly string[] = [],
): Promise<Buffer> {
  await getButton(page, 'Export').tap();
  await page.getByRole('radio', { name: format, exact: true }).tap();
  for (const name of switchNames) await page.getByRole('switch', { name, exact: true }).tap();
  const file = await shareFile(page);
  await getButton(page, 'Close').tap();
  return file;
}

/** Presses Share and returns the file, which the preview downloads. */
export async function shareFile(page: Page): Promise<Buffer> {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Share').tap();
  const download = await downloadEvent;
  return readFile(await download.path());
}

/** Presses the image source `sourceName` and picks a PNG file that holds `buffer`. */
export async function pickPng(page: Page, sourceName: string, buffer: Buffer): Promise<void> {
  const chooserEvent = page.waitForEvent('filechooser');
  await getButton(page, sourceName).tap();
  const chooser = await chooserEvent;
  await chooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}
