import { type Page } from '@playwright/test';

import { convertToScreenPoint } from '../../../src/editor/camera/camera';
import { createFitCamera, RULER_THICKNESS_SCREEN_PX } from '../../../src/editor/camera/framing';
import { getBoundsCenter, type Size } from '../../../src/geometry/bounds';
import { addPoints, type Point } from '../../../src/geometry/point';
import { getBounds } from '../../e2e/support/Touchscreen';
import { getControl, pressControls, type Step } from './steps';
import { waitUntilSettled } from './timing';

/** A location on the page, as fractions of its width and height. */
type PageRatios = [x: number, y: number];

export const waitForCanvas: Step = ({ page }) => getControl(page, 'Page').waitFor();

export const releaseFingers: Step = ({ touchscreen }) => touchscreen.releaseFingers();

/** Returns the gallery with only this template, so that no other thumbnail is rendered. */
export function getGalleryUrl(templateName: string): string {
  return `/new?query=${encodeURIComponent(templateName)}`;
}

export const BLANK_PAGE_URL = getGalleryUrl('Blank');
export const BLANK_PAGE_STEPS = [pressControls('Blank', /^Square post/), waitForCanvas];

export const showLayers: Step = async ({ page }) => {
  if (!(await getControl(page, 'Fold Layers').isVisible())) await getControl(page, 'Layers').tap();
};

export const beginGuideDrag: Step = async ({ page, touchscreen }) => {
  const canvas = await getBounds(getControl(page, 'Page'));
  const to = getBoundsCenter(canvas);
  await touchscreen.beginDrag({
    from: { x: to.x, y: canvas.y + RULER_THICKNESS_SCREEN_PX / 2 },
    to,
  });
};

/** Returns the steps that touch a page of `pageSize` while it is fitted to an uncovered canvas. */
export function createPageGestures({ width, height }: Size) {
  async function getWindowPoint(page: Page, [x, y]: PageRatios): Promise<Point> {
    await waitUntilSettled(page);
    const canvas = await getBounds(getControl(page, 'Page'));
    const layout = { ...canvas, coveredHeight: 0, pixelRatio: 1 };
    const camera = createFitCamera({ x: 0, y: 0, width, height }, layout);
    return addPoints(canvas, convertToScreenPoint({ x: x * width, y: y * height }, camera));
  }

  function tapPage(ratios: PageRatios): Step {
    return async ({ page, touchscreen }) =>
      touchscreen.tapPoint(await getWindowPoint(page, ratios));
  }

  function longPressPage(ratios: PageRatios): Step {
    return async ({ page, touchscreen }) =>
      touchscreen.longPressPoint(await getWindowPoint(page, ratios));
  }

  function beginPageDrag(from: PageRatios, to: PageRatios): Step {
    return async ({ page, touchscreen }) =>
      touchscreen.beginDrag({
        from: await getWindowPoint(page, from),
        to: await getWindowPoint(page, to),
      });
  }

  return { tapPage, longPressPage, beginPageDrag };
}
