import { expect } from '@playwright/test';
import { PNG } from 'pngjs';

import { exportFile, getButton, pickPng } from './support/actions';
import { test } from './support/fixtures';
import { getCenter } from './support/Touchscreen';

const RED = [255, 0, 0];
const WHITE = [255, 255, 255];

function encodeRedSquareOnWhite() {
  const png = new PNG({ width: 100, height: 100 });
  png.data.fill(255);
  for (let y = 20; y < 80; y++) {
    for (let x = 20; x < 80; x++) png.data.set(RED, 4 * (y * 100 + x));
  }
  return PNG.sync.write(png);
}

async function traceOnBlankPage(page, buffer) {
  await page.goto('/new');
  await page.getByText('Blank', { exact: true }).tap();
  await page
    .getByRole('button', { name: /Square post/ })
    .last()
    .tap();
  await getButton(page, 'Image').tap();
  await getButton(page, 'Trace').tap();
  await expect(page.getByText('Turn a picture into shapes')).toBeVisible();
  await pickPng(page, 'Files', buffer);
  await getButton(page, 'Next').tap();
  await getButton(page, 'Accept').tap();
  await expect(getButton(page, 'Ungroup')).toBeVisible();
}

/** Returns the colors just inside the top left and bottom right corners of the traced square. */
function getCornerColors(pngBytes) {
  const { width, data } = PNG.sync.read(pngBytes);
  return [0.33, 0.67].map((ratio) => {
    const offset = 4 * Math.round(ratio * width) * (width + 1);
    return [...data.subarray(offset, offset + 3)];
  });
}

test('a point of a traced shape can be moved', async ({ page, touchscreen }) => {
  await traceOnBlankPage(page, encodeRedSquareOnWhite());
  expect(getCornerColors(await exportFile(page, 'PNG'))).toEqual([RED, RED]);
  const canvas = page.getByLabel('Page', { exact: true });

  await getButton(page, 'Points').tap();
  await canvas.tap();
  await expect(page.getByText(/^Drag a point/)).toBeVisible();
  const center = await getCenter(canvas);
  await touchscreen.dragFinger({ from: { x: center.x - 61, y: center.y - 61 }, to: center });

  expect(getCornerColors(await exportFile(page, 'PNG'))).toEqual([WHITE, RED]);
});
