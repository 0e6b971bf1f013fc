import { getPageRect, type PageSize } from '../../document/pageSize';
import { createStretchMatrix, expandBounds, type Bounds } from '../../geometry/bounds';
import { createRotation, multiplyMatrices, type Matrix } from '../../geometry/matrix';
import { layOutOnePerSheet } from './onePerSheet';
import { layOutSeveralPerSheet, type SeveralPerSheetOptions } from './severalPerSheet';
import { getStandardBleedPt, getTrimSizePt, type Placement, type Sheet } from './sheet';

export interface PrintOptions {
  /** 0.125 in on a page measured in inches, otherwise 3 mm. */
  hasBleed?: boolean;
  /** Several per sheet always has cut marks. */
  hasCropMarks?: boolean;
  severalPerSheet?: SeveralPerSheetOptions | null;
}

export function layOutSheets(
  pageSize: PageSize,
  pageCount: number,
  options: PrintOptions,
): Sheet[] {
  const { hasCropMarks = false, severalPerSheet } = options;
  const trimSize = getTrimSizePt(pageSize);
  const bleedPt = getBleedPt(pageSize, options);
  return severalPerSheet
    ? layOutSeveralPerSheet(trimSize, pageCount, { ...severalPerSheet, bleedPt })
    : layOutOnePerSheet(trimSize, pageCount, { bleedPt, hasCropMarks });
}

export function getBleedPt({ unit }: PageSize, { hasBleed }: PrintOptions): number {
  return hasBleed ? getStandardBleedPt(unit) : 0;
}

/** Returns the printed region in page space: the page and its bleed. */
export function getPrintedBounds(pageSize: PageSize, options: PrintOptions): Bounds {
  const pixelsPerPoint = pageSize.widthPx / getTrimSizePt(pageSize).width;
  return expandBounds(getPageRect(pageSize), getBleedPt(pageSize, options) * pixelsPerPoint);
}

/** Returns the matrix from page space to the sheet. */
export function getPlacementMatrix(pageSize: PageSize, { center, rotation }: Placement): Matrix {
  const { width, height } = getTrimSizePt(pageSize);
  const trimBox = { x: center.x - width / 2, y: center.y - height / 2, width, height };
  const uprightMatrix = createStretchMatrix(getPageRect(pageSize), trimBox);
  return multiplyMatrices(createRotation(rotation, center), uprightMatrix);
}
