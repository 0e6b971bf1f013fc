import { expect } from '@playwright/test';

import { getButton, openTemplate } from './support/actions';
import { test } from './support/fixtures';

async function getZoomPercent(page) {
  return parseInt(await page.getByTestId('zoom-label').inputValue(), 10);
}

test('a pinch zooms the page', async ({ page, touchscreen }) => {
  const center = await openTemplate(page, 'Golden Hour');
  await expect.poll(() => getZoomPercent(page)).toBeLessThan(12);

  await touchscreen.pinchFingers({ center, scale: 3 });

  await expect.poll(() => getZoomPercent(page)).toBeGreaterThan(20);
});

test('a drag on the selection is one undo step', async ({ page, touchscreen }) => {
  const { x, y } = await openTemplate(page, 'Golden Hour');
  const headline = { x, y: y - 110 };
  await touchscreen.tapPoint(headline);
  await expect(getButton(page, 'Edit')).toBeVisible();

  await touchscreen.dragFinger({ from: headline, to: { x, y } });
  await getButton(page, 'Undo').tap();

  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a long press on an object opens its menu', async ({ page, touchscreen }) => {
  const { x, y } = await openTemplate(page, 'Golden Hour');

  await touchscreen.longPressPoint({ x, y: y - 110 });

  await expect(page.getByRole('menuitem', { name: 'Duplicate' })).toBeVisible();
});
