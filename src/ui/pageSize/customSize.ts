import {
  createPageSize,
  DEFAULT_PRINT_DPI,
  getPixelsPerUnit,
  MAX_DPI,
  MAX_PAGE_SIDE_PX,
  MIN_DPI,
  MIN_PAGE_SIDE_PX,
  type PageSize,
  type Unit,
  type UnitScale,
} from '../../document/pageSize';
import { roundNumber } from '../../geometry/scalar';
import { convertPixelRange, parseNumber, type NumberRules } from '../components/inputs/parseNumber';

const DECIMAL_COUNTS: Record<Unit, number> = { px: 0, mm: 2, in: 3 };

export type SizeFieldName = 'width' | 'height' | 'dpi';

/** The custom size form as typed. */
interface CustomSizeFields extends Record<SizeFieldName, string> {
  unit: Unit;
}

interface ParsedCustomSize {
  /** Null while any field has an error. */
  size: PageSize | null;
  errors: Record<SizeFieldName, string | null>;
}

/** Expresses `size` in `unit`, keeping its size in px. */
export function createCustomSizeFields(size: PageSize, unit: Unit): CustomSizeFields {
  const dpi = size.unit === 'px' ? DEFAULT_PRINT_DPI : size.dpi;
  const factor = getPixelsPerUnit(size) / getPixelsPerUnit({ unit, dpi });
  const formatSide = (side: number) => String(roundNumber(side * factor, DECIMAL_COUNTS[unit]));
  return { unit, width: formatSide(size.width), height: formatSide(size.height), dpi: String(dpi) };
}

export function parseCustomSize(fields: CustomSizeFields): ParsedCustomSize {
  const { unit } = fields;
  const parsedDpi = parseNumber(fields.dpi, { min: MIN_DPI, max: MAX_DPI, decimalCount: 0 });
  const dpi = parsedDpi.value ?? DEFAULT_PRINT_DPI;
  const sideRules = getSideRules({ unit, dpi });
  const width = parseNumber(fields.width, sideRules);
  const height = parseNumber(fields.height, sideRules);
  const dpiError = unit === 'px' ? null : parsedDpi.error;
  const errors = { width: width.error, height: height.error, dpi: dpiError };

  if (width.value === null || height.value === null || dpiError) return { size: null, errors };
  return { size: createPageSize({ width: width.value, height: height.value, unit, dpi }), errors };
}

function getSideRules(scale: UnitScale): NumberRules {
  const { unit } = scale;
  const range = { minPx: MIN_PAGE_SIDE_PX, maxPx: MAX_PAGE_SIDE_PX };
  return { ...convertPixelRange(range, getPixelsPerUnit(scale), DECIMAL_COUNTS[unit]), unit };
}
