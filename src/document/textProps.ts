import { z } from 'zod';

import { LIMITS } from './limits';

/** The range of the displayed size, in points on print pages and in px otherwise. */
export const MIN_TEXT_SIZE = 4;
export const MAX_TEXT_SIZE = 999;

export const FONT_IDS = [
  'montserrat',
  'oswald',
  'rubik',
  'playfair-display',
  'bitter',
  'great-vibes',
  'pacifico',
  'caveat',
  'baloo-2',
  'noto-sans',
  'amiri',
  'ibm-plex-mono',
] as const;

export const fontIdSchema = z.enum(FONT_IDS);

export const textPropsSchema = z.object({
  content: z.string().max(LIMITS.textLength),
  fontId: fontIdSchema,
  /** The em size in px. */
  size: z.number().positive(),
  /** The nearest weight that the font has is drawn. */
  weight: z.int().min(100).max(900),
  italic: z.boolean(),
  uppercase: z.boolean(),
  align: z.enum(['left', 'center', 'right', 'justify']),
  /** In multiples of `size`. */
  letterSpacing: z.number().min(-1).max(10),
  /** In multiples of `size`. */
  lineHeight: z.number().positive().max(10),
  /**
   * `wrap`: lines break at `width`.
   * `shrink`: each paragraph stays on one line, and the drawn size is reduced until all fit `width`.
   * `auto`: the bounds follow the longest paragraph, which is aligned within `width` and may
   * overflow it. Centered text therefore grows from its center.
   */
  sizing: z.enum(['auto', 'wrap', 'shrink']),
  width: z.number().min(0),
  /** Degrees of arc that the text spans. Positive arches upward, and 0 is straight. */
  curveAngle: z.number().min(-360).max(360),
  listStyle: z.enum(['none', 'bullet', 'price', 'price-with-leaders']),
});

export type FontId = z.infer<typeof fontIdSchema>;
export type TextProps = z.infer<typeof textPropsSchema>;
