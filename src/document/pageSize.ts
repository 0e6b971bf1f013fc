import { z } from 'zod';

import { type Bounds } from '../geometry/bounds';

export const MIN_PAGE_SIDE_PX = 16;
export const MAX_PAGE_SIDE_PX = 20_000;
export const MIN_DPI = 72;
export const MAX_DPI = 600;
export const DEFAULT_PRINT_DPI = 300;
/** The density at which a page measured in px prints. */
const SCREEN_DPI = 96;
export const MILLIMETERS_PER_INCH = 25.4;
export const POINTS_PER_INCH = 72;
export const UNITS = ['px', 'mm', 'in'] as const;

const pageSideSchema = z.int().min(MIN_PAGE_SIDE_PX).max(MAX_PAGE_SIDE_PX);

export const pageSizeSchema = z.object({
  unit: z.enum(UNITS),
  dpi: z.number().min(MIN_DPI).max(MAX_DPI),
  /** The size as entered, in `unit`. A PDF uses it, because the px size is rounded. */
  width: z.number().positive(),
  height: z.number().positive(),
  widthPx: pageSideSchema,
  heightPx: pageSideSchema,
});

export type PageSize = z.infer<typeof pageSizeSchema>;
export type Unit = PageSize['unit'];
export type UnitScale = Pick<PageSize, 'unit' | 'dpi'>;

export interface PageSizeInput {
  width: number;
  height: number;
  unit: Unit;
  /** Ignored when `unit` is px. */
  dpi?: number;
}

/** Derives the px size. It does not check ranges; `pageSizeSchema` does. */
export function createPageSize({ width, height, unit, dpi }: PageSizeInput): PageSize {
  const scale = { unit, dpi: unit === 'px' ? SCREEN_DPI : (dpi ?? DEFAULT_PRINT_DPI) };
  return {
    ...scale,
    width,
    height,
    widthPx: Math.round(width * getPixelsPerUnit(scale)),
    heightPx: Math.round(height * getPixelsPerUnit(scale)),
  };
}

/** Copies the size fields out of a design. */
export function getPageSize({ unit, dpi, width, height, widthPx, heightPx }: PageSize): PageSize {
  return { unit, dpi, width, height, widthPx, heightPx };
}

/** Returns the page rectangle in page space. */
export function getPageRect({ widthPx, heightPx }: Pick<PageSize, 'widthPx' | 'heightPx'>): Bounds {
  return { x: 0, y: 0, width: widthPx, height: heightPx };
}

export function getPixelsPerUnit({ unit, dpi }: UnitScale): number {
  switch (unit) {
    case 'px':
      return 1;
    case 'mm':
      return dpi / MILLIMETERS_PER_INCH;
    case 'in':
      return dpi;
  }
}

/** Text sizes and stroke widths are displayed in points on print pages and in px otherwise. */
export function getPixelsPerTypographicUnit({ unit, dpi }: UnitScale): number {
  return unit === 'px' ? 1 : dpi / POINTS_PER_INCH;
}
