import { expect } from '@playwright/test';
import { PNG } from 'pngjs';

import { decodeQrCode } from '../support/decodeQrCode';
import { getPdfBoxSizes, renderPdfPage } from '../support/viewers';
import { exportFile, getButton, pickPng } from './support/actions';
import { test } from './support/fixtures';

const TEAL = [0, 128, 128, 255];
const LINK = 'https://example.com/menu';
const RENDERED_SIZE = { width: 616, height: 864 };

async function addPhoto(page) {
  const png = new PNG({ width: 900, height: 900 });
  png.data.fill(Buffer.from(TEAL));
  await getButton(page, 'Image').tap();
  await pickPng(page, 'Library', PNG.sync.write(png));
  await expect(getButton(page, 'Crop')).toBeVisible();
}

async function addQrCode(page) {
  await getButton(page, 'Image').tap();
  await getButton(page, 'QR code').tap();
  await page.getByRole('textbox', { name: 'Web address' }).fill('example.com/menu');
  await getButton(page, 'Add QR code').tap();
  await expect(getButton(page, 'Content')).toBeVisible();
}

/** Puts a photo on the front and a QR code on the back, and ends on the front. */
async function createFlyer(page) {
  await page.goto('/new');
  await page.getByRole('radio', { name: 'Blank' }).tap();
  await getButton(page, 'Flyer, A5').tap();
  await getButton(page, 'Pages').tap();
  await addPhoto(page);
  await getButton(page, 'Add page').tap();
  await addQrCode(page);
  await getButton(page, 'Page 1').tap();
}

async function openStoryCopy(page) {
  await getButton(page, 'Resize').tap();
  await page.getByRole('radio', { name: 'Resize a copy' }).tap();
  await getButton(page, 'Story, 1080 × 1920').tap();
  await expect(getButton(page, 'Rename Untitled flyer copy')).toBeVisible();
}

async function exportPng(page) {
  const { width, height, data } = PNG.sync.read(await exportFile(page, 'PNG'));
  return { width, height, pixels: data };
}

function getCenterColor({ width, height, pixels }) {
  const offset = 4 * ((height / 2) * width + width / 2);
  return [...pixels.subarray(offset, offset + 4)];
}

test('a two-sided A5 flyer becomes a PDF with bleed and then a story PNG', async ({ page }) => {
  test.slow();
  await createFlyer(page);

  const pdf = await exportFile(page, 'PDF', ['Bleed']);

  expect(getPdfBoxSizes(pdf, 'TrimBox')).toEqual(Array(2).fill([419.53, 595.28]));
  expect(getPdfBoxSizes(pdf, 'BleedBox')).toEqual(Array(2).fill([436.54, 612.28]));
  expect(getCenterColor(await renderPdfPage(pdf, RENDERED_SIZE, 0))).toEqual(TEAL);
  expect(decodeQrCode(await renderPdfPage(pdf, RENDERED_SIZE, 1))).toBe(LINK);

  await openStoryCopy(page);
  const front = await exportPng(page);
  await getButton(page, 'Pages 1/2').tap();
  await getButton(page, 'Page 2').tap();
  const back = await exportPng(page);

  expect([front.width, front.height]).toEqual([1080, 1920]);
  expect(getCenterColor(front)).toEqual(TEAL);
  expect(decodeQrCode(back)).toBe(LINK);
});
