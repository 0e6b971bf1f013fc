import { BLACK, createSolidPaint, NO_STROKE } from '../../document/paint';
import { createBounds } from '../../geometry/bounds';
import { encodePngDataUri, rasterizeDrawing } from '../../images/rasterImage';
import { createPathItem } from '../../render/displayItems';
import { getPageItems, type PathItem } from '../../render/displayList';
import { type RenderResources } from '../../render/resources';
import { drawItems } from '../../render/skia/drawItems';
import { convertToSkiaMatrix } from '../../render/skia/skiaPath';
import { ClipOp, type SkCanvas } from '../../services/skia';
import { getSequencePage, loadDisplayList, type DesignSequence } from '../designSequence';
import { getPlacementMatrix, getPrintedBounds } from '../imposition/layOutSheets';
import { type Sheet } from '../imposition/sheet';
import { getSizeForLongestSide } from './rasterSize';

const LONGEST_SIDE_PX = 1000;
/** Wider than in print, so that the marks are visible in a small preview. */
const MARK_WIDTH_PX = 2;

export interface SheetPreview {
  sequence: DesignSequence;
  sheet: Sheet;
  hasBleed: boolean;
  omitsBackground: boolean;
}

/** Returns the sheet, drawn onto transparency, as the data URI of a PNG. */
export async function renderSheetPreview(
  { sequence, sheet, hasBleed, omitsBackground }: SheetPreview,
  resources: RenderResources,
): Promise<string> {
  const pageSize = sequence.getDesign(0);
  const pages = await Promise.all(
    sheet.placements.map(async (placement) => ({
      matrix: getPlacementMatrix(pageSize, placement),
      displayList: await loadDisplayList(getSequencePage(sequence, placement.pageIndex), resources),
    })),
  );
  const { width, height } = sheet.size;
  const sizePx = getSizeForLongestSide({ widthPx: width, heightPx: height }, LONGEST_SIDE_PX);

  const drawSheet = (canvas: SkCanvas) => {
    canvas.scale(sizePx.width / width, sizePx.height / height);
    for (const { matrix, displayList } of pages) {
      canvas.save();
      canvas.concat(convertToSkiaMatrix(matrix));
      canvas.clipRect(getPrintedBounds(pageSize, { hasBleed }), ClipOp.Intersect, false);
      drawItems(canvas, omitsBackground ? displayList.items : getPageItems(displayList), resources);
      canvas.restore();
    }
    drawItems(canvas, [createMarksItem(sheet, (MARK_WIDTH_PX * width) / sizePx.width)], resources);
  };
  return rasterizeDrawing(resources.skia, sizePx, drawSheet, encodePngDataUri);
}

function createMarksItem({ marks, size }: Sheet, width: number): PathItem {
  const stroke = { ...NO_STROKE, paint: createSolidPaint(BLACK), width, dashLengths: null };
  return createPathItem({ subpaths: marks, fillRule: 'nonzero' }, createBounds(size), null, stroke);
}
