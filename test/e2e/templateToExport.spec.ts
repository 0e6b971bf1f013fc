import { expect } from '@playwright/test';
import { PNG } from 'pngjs';

import { exportFile, getButton, openTemplate } from './support/actions';
import { test } from './support/fixtures';

async function changeHeadline({ page, touchscreen }, canvasCenter, content) {
  await touchscreen.tapPoint({ x: canvasCenter.x, y: canvasCenter.y - 110 });
  await getButton(page, 'Edit').tap();
  await page.getByRole('textbox', { name: 'Text content' }).fill(content);
  await getButton(page, 'Done').tap();
}

/** Returns the fraction of a row through the headline's first line that its cream letters cover. */
function getHeadlineCoverage(pngBytes) {
  const { width, height, data } = PNG.sync.read(pngBytes);
  const rowOffset = Math.round(height * 0.18) * width * 4;
  const greenValues = Array.from({ length: width }, (_, x) => data[rowOffset + x * 4 + 1]);
  return greenValues.filter((green) => green > 220).length / width;
}

test('the exported PNG shows the changed headline', async ({ page, touchscreen }) => {
  const canvasCenter = await openTemplate(page, 'Golden Hour');
  expect(getHeadlineCoverage(await exportFile(page, 'PNG'))).toBeGreaterThan(0.25);

  await changeHeadline({ page, touchscreen }, canvasCenter, 'I');

  expect(getHeadlineCoverage(await exportFile(page, 'PNG'))).toBeCloseTo(0.04, 2);
});

test('the changed headline is there after a reload', async ({ page, touchscreen }) => {
  const canvasCenter = await openTemplate(page, 'Golden Hour');
  await changeHeadline({ page, touchscreen }, canvasCenter, 'Summer\nNights');
  await getButton(page, 'Back').tap();
  await expect(getButton(page, 'Golden Hour').locator('img')).toBeAttached();

  await page.reload();
  await getButton(page, 'Golden Hour').tap();
  await getButton(page, 'Layers').tap();

  await expect(page.getByText(/Summer/)).toBeAttached();
});
