import { getPageIndex } from '../../document/design';
import { type RenderResources } from '../../render/resources';
import { type Codec } from '../../services/services';
import {
  getPageCount,
  getSequencePage,
  type DesignSequence,
  type ReportProgress,
  type SequencePage,
} from '../designSequence';
import { type PrintOptions } from '../imposition/layOutSheets';
import { RASTER_MIME_TYPES, type RasterFormat } from '../raster/encodeImage';
import { getScaledSize } from '../raster/rasterSize';
import { renderPageImage } from '../raster/renderPageImage';
import { writeSvg } from '../svg/writeSvg';
import { sanitizeFileName } from './fileNames';

type PageFileOptions =
  | { format: RasterFormat; scale: number; isTransparent?: boolean; quality?: number }
  | { format: 'svg'; keepsLiveText: boolean };

export type FileOptions = PageFileOptions | ({ format: 'pdf' } & PrintOptions);

export interface ExportResources extends RenderResources {
  codec: Codec;
}

interface ExportedFile {
  /** Sanitized, and without the extension. */
  baseName: string;
  extension: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** A job calls these one at a time, so that it never holds the bytes of two files. */
export type CreateFile = (reportProgress: ReportProgress) => Promise<ExportedFile>;

/** Plans one PDF for the whole sequence, or one file of any other format for each page. */
export function planFiles(
  sequence: DesignSequence,
  options: FileOptions,
  resources: ExportResources,
): CreateFile[] {
  if (options.format === 'pdf') {
    return [(reportProgress) => createPdfFile(sequence, options, resources, reportProgress)];
  }
  return Array.from(
    { length: getPageCount(sequence) },
    (_, pageIndex) => () =>
      createPageFile(getSequencePage(sequence, pageIndex), options, resources),
  );
}

async function createPdfFile(
  sequence: DesignSequence,
  options: PrintOptions,
  resources: ExportResources,
  reportProgress: ReportProgress,
): Promise<ExportedFile> {
  // Evaluating pdfkit is deferred, so that it does not slow the app's launch.
  const { writePdf } = await import('../pdf/writePdf');
  const bytes = await writePdf(sequence, options, resources, reportProgress);
  const baseName = sanitizeFileName(sequence.name);
  return { baseName, extension: 'pdf', mimeType: 'application/pdf', bytes };
}

async function createPageFile(
  page: SequencePage,
  options: PageFileOptions,
  resources: ExportResources,
): Promise<ExportedFile> {
  const { design, pageId } = page;
  const name = { baseName: getPageFileName(page), extension: options.format };
  if (options.format === 'svg') {
    const bytes = await writeSvg(design, pageId, options, resources);
    return { ...name, mimeType: 'image/svg+xml', bytes };
  }
  const sizePx = getScaledSize(design, options.scale);
  const bytes = await renderPageImage(design, pageId, { ...options, sizePx }, resources);
  return { ...name, mimeType: RASTER_MIME_TYPES[options.format], bytes };
}

function getPageFileName({ design, pageId }: SequencePage): string {
  const name = sanitizeFileName(design.name);
  if (design.pages.length === 1) return name;
  return `${name} - page ${getPageIndex(design, pageId) + 1}`;
}
