import { formatColor } from '../../document/color';
import { getPageRect } from '../../document/pageSize';
import { type Color } from '../../document/paint';
import { containsPoint } from '../../geometry/bounds';
import { type Point } from '../../geometry/point';
import { rasterizeDrawing, readImagePixels } from '../../images/rasterImage';
import { drawItems } from '../../render/skia/drawItems';
import { recordPicture, UNLIMITED_BOUNDS } from '../../render/skia/recordPicture';
import { type SkCanvas, type SkPicture } from '../../services/skia';
import { type Editor } from '../editor';

const SAMPLE_SIZE_PX = { width: 1, height: 1 };

/** Records the current page with any preview, in page space. The caller disposes the picture. */
export function recordArtwork(editor: Editor): SkPicture {
  const { artworkRenderer, viewport, resources } = editor;
  const { preview } = editor.document;
  const state = getPageState(editor);
  return recordPicture(resources.skia, UNLIMITED_BOUNDS, (canvas) => {
    if (preview) artworkRenderer.drawPreview(canvas, state, preview, viewport.rasterRegion);
    else artworkRenderer.drawPage(canvas, state);
  });
}

/** Records the active tool's editor-only artwork, in page space. The caller disposes the picture. */
export function recordToolArtwork({ tools, resources }: Editor): SkPicture {
  const items = tools.activeTool.getOverlayArtwork?.() ?? [];
  return recordPicture(resources.skia, UNLIMITED_BOUNDS, (canvas) =>
    drawItems(canvas, items, resources),
  );
}

/** Returns the color of the committed artwork, or null off the page and where it is transparent. */
export function readArtworkColor(
  editor: Editor,
  pagePoint: Point,
): { color: Color; alpha: number } | null {
  if (!containsPoint(getPageRect(editor.document.design), pagePoint)) return null;
  // The sample is no larger than a page px or a screen px, so that thin strokes keep their color.
  const scale = Math.max(1, editor.viewport.zoom);
  const drawSample = (canvas: SkCanvas) => {
    canvas.scale(scale, scale);
    canvas.translate(-pagePoint.x, -pagePoint.y);
    editor.artworkRenderer.drawPage(canvas, getPageState(editor));
  };
  const sample = rasterizeDrawing(
    editor.resources.skia,
    SAMPLE_SIZE_PX,
    drawSample,
    readImagePixels,
  );
  const [r = 0, g = 0, b = 0, a = 0] = sample.rgbaBytes;
  return a === 0 ? null : { color: formatColor({ r, g, b }), alpha: a / 255 };
}

function getPageState({ document, selection, resourceRevision }: Editor) {
  return {
    design: document.design,
    pageId: selection.pageId,
    resourceRevision: resourceRevision.get(),
  };
}
