import { createBounds, transformBounds, type Bounds } from '../../geometry/bounds';
import { createScale } from '../../geometry/matrix';
import { createRectSubpaths } from '../../geometry/primitives';
import { getPageItems, type DisplayList } from '../../render/displayList';
import { type RenderResources } from '../../render/resources';
import {
  getPageCount,
  getSequencePage,
  loadDisplayList,
  type DesignSequence,
  type ReportProgress,
} from '../designSequence';
import {
  getPlacementMatrix,
  getPrintedBounds,
  layOutSheets,
  type PrintOptions,
} from '../imposition/layOutSheets';
import { type Sheet } from '../imposition/sheet';
import { createVectorResources } from '../vector/vectorResources';
import { ContentStream, convertToPdfRectangle, ISOLATED_GROUP } from './ContentStream';
import { PdfFile } from './PdfFile';
import { drawIsolatedItems, drawPdfItems, type PdfContext } from './pdfItems';
import { findRepeatedItems, type RepeatedItems } from './repeatedItems';

/** Viewers reject a longer page side. A larger `UserUnit` brings the page within it. */
const MAX_PAGE_SIDE_UNITS = 14_400;
const MARK_WIDTH_PT = 0.25;

/**
 * Writes every page of `sequence` to one vector PDF. Display lists are built one at a time. Fonts,
 * images and nodes that the designs have in common are stored once.
 */
export async function writePdf(
  sequence: DesignSequence,
  options: PrintOptions,
  resources: RenderResources,
  reportProgress?: ReportProgress,
): Promise<Uint8Array> {
  const pageSize = sequence.getDesign(0);
  const sheets = layOutSheets(pageSize, getPageCount(sequence), options);
  const placementCount = sheets.reduce((count, { placements }) => count + placements.length, 0);
  const hasRepeats = placementCount > sequence.pageIds.length;
  const context: PdfContext = {
    resources: createVectorResources(resources, pageSize),
    visibleBounds: getPrintedBounds(pageSize, options),
    repeatedItems: hasRepeats ? await loadRepeatedItems(sequence, resources) : null,
  };

  const file = new PdfFile(sequence.name);
  let completedCount = 0;
  for (const sheet of sheets) {
    await addSheet(file, sheet, async (stream) => {
      for (const placement of sheet.placements) {
        await reportProgress?.(completedCount++, placementCount);
        const page = getSequencePage(sequence, placement.pageIndex);
        const displayList = await loadDisplayList(page, resources);
        stream.drawInSavedState(() => {
          stream.applyMatrix(getPlacementMatrix(pageSize, placement));
          drawPage(stream, displayList, context);
        });
      }
    });
  }
  return file.finishFile();
}

/** What the first and the last design have in common is taken to be common to all. */
async function loadRepeatedItems(
  sequence: DesignSequence,
  resources: RenderResources,
): Promise<RepeatedItems> {
  const loadItems = async (designIndex: number) => {
    const design = sequence.getDesign(designIndex);
    const displayLists = await Promise.all(
      sequence.pageIds.map((pageId) => loadDisplayList({ design, pageId }, resources)),
    );
    return displayLists.flatMap(({ items }) => items);
  };
  return findRepeatedItems(await loadItems(0), await loadItems(sequence.designCount - 1));
}

/** `drawContent` draws in points, from the top left corner of the sheet. */
async function addSheet(
  file: PdfFile,
  { size, trimBox, bleedBox, marks }: Sheet,
  drawContent: (stream: ContentStream) => Promise<void>,
): Promise<void> {
  const userUnit = Math.ceil(Math.max(size.width, size.height) / MAX_PAGE_SIDE_UNITS);
  const unitMatrix = createScale(1 / userUnit, 1 / userUnit);
  const convertBox = (box: Bounds) => convertToPdfRectangle(transformBounds(box, unitMatrix));
  const mediaBox = transformBounds(createBounds(size), unitMatrix);

  const verticalFlip = createScale(1, -1, { x: 0, y: mediaBox.height / 2 });
  const stream = new ContentStream(file, verticalFlip);
  stream.applyMatrix(unitMatrix);
  await drawContent(stream);
  if (marks.length > 0) {
    stream.addOperator(`${MARK_WIDTH_PT} w`);
    stream.addPath(marks);
    stream.addOperator('S');
  }

  file.addPage({
    size: mediaBox,
    userUnit,
    // Without a page group, a viewer may blend in CMYK and change the colors.
    entries: {
      TrimBox: convertBox(trimBox),
      BleedBox: convertBox(bleedBox),
      Group: ISOLATED_GROUP,
    },
    resources: stream.resources,
    content: stream.getContent(),
  });
}

function drawPage(stream: ContentStream, displayList: DisplayList, context: PdfContext): void {
  const { visibleBounds } = context;
  const items = getPageItems(displayList);
  stream.clipToPath({ subpaths: createRectSubpaths(visibleBounds), fillRule: 'nonzero' });
  // Some viewers ignore the page group and would blend with their white paper.
  if (displayList.background) drawPdfItems(stream, items, context);
  else drawIsolatedItems(stream, items, context);
}
