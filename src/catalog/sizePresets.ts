import { type PageSizeInput } from '../document/pageSize';

export interface SizePreset extends PageSizeInput {
  name: string;
  /** The name of a standard paper size, where one exists. */
  paperName?: string;
}

export const SIZE_PRESETS = {
  squarePost: { name: 'Square post', width: 1080, height: 1080, unit: 'px' },
  tallPost: { name: 'Tall post', width: 1080, height: 1350, unit: 'px' },
  story: { name: 'Story', width: 1080, height: 1920, unit: 'px' },
  slide: { name: 'Slide', width: 1920, height: 1080, unit: 'px' },
  posterA3: { name: 'Poster', paperName: 'A3', width: 297, height: 420, unit: 'mm' },
  posterA2: { name: 'Poster', paperName: 'A2', width: 420, height: 594, unit: 'mm' },
  poster18x24: { name: 'Poster', width: 18, height: 24, unit: 'in' },
  flyerA4: { name: 'Flyer', paperName: 'A4', width: 210, height: 297, unit: 'mm' },
  flyerA5: { name: 'Flyer', paperName: 'A5', width: 148, height: 210, unit: 'mm' },
  flyerLetter: { name: 'Flyer', paperName: 'US Letter', width: 8.5, height: 11, unit: 'in' },
  businessCard: { name: 'Card', width: 3.5, height: 2, unit: 'in' },
  card5x7: { name: 'Card', width: 5, height: 7, unit: 'in' },
  cardA6: { name: 'Card', paperName: 'A6', width: 105, height: 148, unit: 'mm' },
} as const satisfies Record<string, SizePreset>;

/** Formats the dimensions, such as "1080 × 1350" or "3.5 × 2 in". */
export function formatDimensions({ width, height, unit }: PageSizeInput): string {
  return unit === 'px' ? `${width} × ${height}` : `${width} × ${height} ${unit}`;
}

/** Returns the shortest familiar label, such as "A4", "Story" or "5 × 7 in". */
export function formatPageSize(size: PageSizeInput): string {
  const presets: SizePreset[] = Object.values(SIZE_PRESETS);
  const preset = presets.find(({ width, height, unit }) => {
    const isRotated = unit !== 'px' && width === size.height && height === size.width;
    return unit === size.unit && (isRotated || (width === size.width && height === size.height));
  });
  return (size.unit === 'px' ? preset?.name : preset?.paperName) ?? formatDimensions(size);
}
