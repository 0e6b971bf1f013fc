import { getPage } from '../../document/design';
import { type PageSize } from '../../document/pageSize';
import {
  createSingleDesignSequence,
  getSequencePage,
  type DesignSequence,
} from '../../export/designSequence';
import { getBleedPt, type PrintOptions } from '../../export/imposition/layOutSheets';
import { getCountPerSheet, type Paper } from '../../export/imposition/severalPerSheet';
import { getTrimSizePt } from '../../export/imposition/sheet';
import { type FileOptions } from '../../export/job/planFiles';
import {
  DEFAULT_QUALITY,
  RASTER_MIME_TYPES,
  type RasterFormat,
} from '../../export/raster/encodeImage';
import { findExceededLimit, getLargestScale, RASTER_SCALES } from '../../export/raster/rasterSize';

export type ExportFormat = FileOptions['format'] | 'design';

/** Every choice on the screen. A choice is kept while a format that ignores it is selected. */
export interface ExportSettings {
  format: ExportFormat;
  /** The current page, as an index into the pages of the sequence. */
  pageIndex: number;
  includesAllPages: boolean;
  scale: number;
  isTransparent: boolean;
  quality: number;
  keepsLiveText: boolean;
  hasBleed: boolean;
  hasCropMarks: boolean;
  isSeveralPerSheet: boolean;
  paper: Paper;
  isTwoSided: boolean;
  includesMergeList: boolean;
}

export interface SettingsProps {
  sequence: DesignSequence;
  settings: ExportSettings;
  onChange: (changes: Partial<ExportSettings>) => void;
}

export function createDefaultSettings(sequence: DesignSequence, pageIndex = 0): ExportSettings {
  const { design, pageId } = getSequencePage(sequence, pageIndex);
  return {
    format: 'png',
    pageIndex,
    includesAllPages: false,
    scale: 1,
    isTransparent: getPage(design, pageId).background.paint.kind === 'none',
    quality: DEFAULT_QUALITY,
    keepsLiveText: false,
    hasBleed: false,
    hasCropMarks: false,
    isSeveralPerSheet: false,
    paper: design.unit === 'in' ? 'letter' : 'a4',
    isTwoSided: sequence.pageIds.length === 2,
    includesMergeList: false,
  };
}

export function isRasterFormat(format: ExportFormat): format is RasterFormat {
  return format in RASTER_MIME_TYPES;
}

/** Returns `scale` if it is within the limits, otherwise the largest scale that is. */
export function getAllowedScale(pageSize: PageSize, scale: number, format: RasterFormat): number {
  const isAllowed = (candidate: number) => !findExceededLimit(pageSize, candidate, format);
  return [...RASTER_SCALES, scale].findLast(isAllowed) ?? getLargestScale(pageSize, format);
}

/** Returns the papers that hold at least two pages, with the number that each holds. */
export function getPaperChoices(pageSize: PageSize, settings: ExportSettings) {
  const bleedPt = getBleedPt(pageSize, settings);
  return (['a4', 'letter'] as const)
    .map((paper) => ({ paper, count: getCountPerSheet(getTrimSizePt(pageSize), paper, bleedPt) }))
    .filter(({ count }) => count >= 2);
}

export function getPrintOptions(pageSize: PageSize, settings: ExportSettings): PrintOptions {
  const { hasBleed, hasCropMarks, isSeveralPerSheet, isTwoSided } = settings;
  const papers = getPaperChoices(pageSize, settings).map((choice) => choice.paper);
  const paper = papers.includes(settings.paper) ? settings.paper : papers[0];
  const severalPerSheet = isSeveralPerSheet && paper ? { paper, isTwoSided } : null;
  return { hasBleed, hasCropMarks, severalPerSheet };
}

export function getFileOptions(
  format: FileOptions['format'],
  pageSize: PageSize,
  settings: ExportSettings,
): FileOptions {
  if (format === 'pdf') return { format, ...getPrintOptions(pageSize, settings) };
  if (format === 'svg') return { format, keepsLiveText: settings.keepsLiveText };
  const scale = getAllowedScale(pageSize, settings.scale, format);
  if (format === 'jpg') return { format, scale, quality: settings.quality };
  return { format, scale, isTransparent: settings.isTransparent };
}

/** A PDF always holds every page. */
export function getExportedSequence(
  sequence: DesignSequence,
  settings: ExportSettings,
): DesignSequence {
  if (settings.format === 'pdf' || settings.includesAllPages) return sequence;
  const { design, pageId } = getSequencePage(sequence, settings.pageIndex);
  return createSingleDesignSequence(design, [pageId]);
}
