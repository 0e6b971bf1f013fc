import { type FontId, type TextProps } from '../../document/textProps';

export const WEIGHT_NAMES = {
  400: 'Regular',
  500: 'Medium',
  600: 'SemiBold',
  700: 'Bold',
  800: 'ExtraBold',
  900: 'Black',
} as const;

type FontWeight = keyof typeof WEIGHT_NAMES;
/** Inter is the interface font. A design cannot choose it, and takes only symbols from it. */
export type BundledFontId = FontId | 'inter';
export type FontStyle = Pick<TextProps, 'fontId' | 'weight' | 'italic'>;

interface FontFamily {
  name: string;
  /** Ascending. */
  weights: readonly FontWeight[];
  italicWeights: readonly FontWeight[];
}

/** Identifies one bundled font file. */
export interface FaceDescriptor {
  id: string;
  familyName: string;
  weight: FontWeight;
  italic: boolean;
  assetPath: string;
}

export const FONT_FAMILIES: Record<BundledFontId, FontFamily> = {
  montserrat: {
    name: 'Montserrat',
    weights: [400, 500, 600, 700, 800, 900],
    italicWeights: [400, 700],
  },
  oswald: { name: 'Oswald', weights: [400, 500, 700], italicWeights: [] },
  rubik: { name: 'Rubik', weights: [400, 500, 700, 900], italicWeights: [400, 700] },
  'playfair-display': {
    name: 'Playfair Display',
    weights: [400, 700, 900],
    italicWeights: [400, 700],
  },
  bitter: { name: 'Bitter', weights: [400, 700], italicWeights: [400, 700] },
  'great-vibes': { name: 'Great Vibes', weights: [400], italicWeights: [] },
  pacifico: { name: 'Pacifico', weights: [400], italicWeights: [] },
  caveat: { name: 'Caveat', weights: [400, 700], italicWeights: [] },
  'baloo-2': { name: 'Baloo 2', weights: [400, 700, 800], italicWeights: [] },
  'noto-sans': { name: 'Noto Sans', weights: [400, 700], italicWeights: [400, 700] },
  amiri: { name: 'Amiri', weights: [400, 700], italicWeights: [400, 700] },
  'ibm-plex-mono': { name: 'IBM Plex Mono', weights: [400, 700], italicWeights: [400, 700] },
  inter: { name: 'Inter', weights: [400, 700], italicWeights: [] },
};

/** Returns the bundled face nearest to the style. Italic takes precedence over weight, as in CSS. */
export function resolveFace(
  style: Omit<FontStyle, 'fontId'> & { fontId: BundledFontId },
): FaceDescriptor {
  const family = FONT_FAMILIES[style.fontId];
  const italic = style.italic && family.italicWeights.length > 0;
  const weight = (italic ? family.italicWeights : family.weights).reduce((nearest, candidate) =>
    Math.abs(candidate - style.weight) < Math.abs(nearest - style.weight) ? candidate : nearest,
  );
  const variantName = `${weight}${WEIGHT_NAMES[weight]}${italic ? '_Italic' : ''}`;
  const id = `${family.name.replaceAll(' ', '')}_${variantName}`;
  const assetPath = `node_modules/@expo-google-fonts/${style.fontId}/${variantName}/${id}.ttf`;
  return { id, familyName: family.name, weight, italic, assetPath };
}
