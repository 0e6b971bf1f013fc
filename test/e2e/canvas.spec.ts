import { expect } from '@playwright/test';
import { PNG } from 'pngjs';

import { getButton, openTemplate } from './support/actions';
import { test } from './support/fixtures';

const RULER_THICKNESS = 18;
const LINE_COLOR_TESTS = {
  snapLine: (red, green) => red - green > 60,
  guide: (red, green) => green - red > 60,
};

async function openCanvas(page) {
  const center = await openTemplate(page, 'Golden Hour');
  await expect(page.getByTestId('zoom-label')).toHaveValue('10%');
  return {
    headline: { x: center.x, y: center.y - 110 },
    pageCenterX: center.x + RULER_THICKNESS / 2,
    leftRuler: { x: RULER_THICKNESS / 2, y: center.y },
  };
}

/** Tells whether a vertical line of `kind` crosses the workspace above the page at `x`. */
async function hasVerticalLine(page, kind, x) {
  const canvas = await page.getByTestId('editor-canvas').boundingBox();
  const clip = { x: x - 2, y: canvas.y + RULER_THICKNESS + 2, width: 4, height: 1 };
  const { data } = PNG.sync.read(await page.screenshot({ clip }));
  return [0, 4, 8, 12].some((offset) => LINE_COLOR_TESTS[kind](data[offset], data[offset + 1]));
}

test('a drag near the page center shows a snap line', async ({ page, touchscreen }) => {
  const { headline, pageCenterX } = await openCanvas(page);

  await touchscreen.beginDrag({ from: headline, to: { x: headline.x + 4, y: headline.y + 60 } });

  await expect.poll(() => hasVerticalLine(page, 'snapLine', pageCenterX)).toBe(true);
});

test('a second finger during a drag disables snapping', async ({ page, touchscreen }) => {
  const { headline, pageCenterX } = await openCanvas(page);
  const dragEnd = { x: headline.x + 4, y: headline.y + 60 };
  await touchscreen.beginDrag({ from: headline, to: dragEnd });
  await expect.poll(() => hasVerticalLine(page, 'snapLine', pageCenterX)).toBe(true);

  await touchscreen.beginDrag(
    { from: dragEnd, to: dragEnd },
    { from: { x: 300, y: 500 }, to: { x: 340, y: 560 } },
  );

  await expect.poll(() => hasVerticalLine(page, 'snapLine', pageCenterX)).toBe(false);
  await expect(page.getByTestId('zoom-label')).toHaveValue('10%');
});

test('a guide is dragged from the ruler and back to delete it', async ({ page, touchscreen }) => {
  const { leftRuler, pageCenterX } = await openCanvas(page);
  const guidePoint = { x: pageCenterX, y: leftRuler.y };
  await touchscreen.dragFinger({ from: leftRuler, to: guidePoint });
  await expect.poll(() => hasVerticalLine(page, 'guide', pageCenterX)).toBe(true);

  await touchscreen.dragFinger({ from: guidePoint, to: leftRuler });

  await expect.poll(() => hasVerticalLine(page, 'guide', pageCenterX)).toBe(false);
});

test('a drag outside the page pans, and a guide follows', async ({ page, touchscreen }) => {
  const { leftRuler, pageCenterX } = await openCanvas(page);
  const { y } = leftRuler;
  await touchscreen.dragFinger({ from: leftRuler, to: { x: pageCenterX, y } });

  await touchscreen.dragFinger({ from: { x: 384, y }, to: { x: 284, y } });

  await expect.poll(() => hasVerticalLine(page, 'guide', pageCenterX - 100)).toBe(true);
});

test('a second tap on text focuses its field', async ({ page, touchscreen }) => {
  const { headline } = await openCanvas(page);
  await touchscreen.tapPoint(headline);
  await expect(getButton(page, 'Edit')).toBeVisible();

  await touchscreen.tapPoint(headline);

  await expect(page.getByRole('textbox', { name: 'Text content' })).toBeFocused();
});
