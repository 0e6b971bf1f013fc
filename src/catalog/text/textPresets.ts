import { TEXT_DEFAULTS, type LeafData } from '../../document/nodeData';
import { WHITE, type Color, type Shadow } from '../../document/paint';
import { IDENTITY_TRANSFORM } from '../../document/transform';
import {
  convertToPaint,
  createHardShadow,
  createLinearGradient,
  createStroke,
} from '../templates/paintBuilder';

type TextData = LeafData<'text'>;
type TextColors = Partial<Pick<TextData, 'fill' | 'stroke' | 'shadow'>>;

/** Lengths are for a square page of `LAYOUT_WIDTH`. */
export interface TextPreset {
  id: string;
  name: string;
  text: TextData;
  /** The alternatives for light and dark backdrops. */
  colorVariants: readonly TextColors[];
}

const INK: Color = '#17161D';

export const PLAIN_COLOR_VARIANTS = createFillVariants(INK, WHITE);

export const HEADING_PRESET = createPreset('Add a heading', {
  content: 'Add a heading',
  size: 88,
  weight: 700,
  lineHeight: 1.1,
});

export const SUBHEADING_PRESET = createPreset('Add a subheading', {
  content: 'Add a subheading',
  size: 52,
  weight: 600,
});

export const BODY_PRESET = createPreset('Add body text', {
  content: 'Add body text',
  size: 34,
  lineHeight: 1.4,
});

export const STYLED_PRESETS: readonly TextPreset[] = [
  createPreset(
    'Sticker',
    {
      content: 'Big\nsale',
      fontId: 'rubik',
      size: 170,
      weight: 900,
      uppercase: true,
      lineHeight: 0.92,
    },
    [
      {
        fill: convertToPaint('#FFD23F'),
        stroke: createStroke(INK, 9),
        shadow: createHardShadow('#F0386B', 13),
      },
    ],
  ),
  createPreset('Gold script', { content: 'Thank you', fontId: 'great-vibes', size: 170 }, [
    { fill: createLinearGradient(20, ['#7A4E0E', '#B07F22', '#7A4E0E']) },
    { fill: createLinearGradient(20, ['#E2B04A', '#FFF0B8', '#E2B04A']) },
  ]),
  createPreset('Neon', { content: 'Open late', fontId: 'pacifico', size: 130, lineHeight: 1.5 }, [
    { fill: convertToPaint('#E0148C'), shadow: createGlow('#FF6EC7') },
    {
      fill: convertToPaint('#FFF2FB'),
      stroke: createStroke('#FF3DB4', 3),
      shadow: createGlow('#FF3DB4'),
    },
  ]),
  createPreset(
    'Hollow',
    {
      content: 'Coming\nsoon',
      size: 130,
      weight: 700,
      uppercase: true,
      letterSpacing: 0.05,
      lineHeight: 1.05,
    },
    [{ stroke: createStroke(INK, 5) }, { stroke: createStroke(WHITE, 5) }],
  ),
  createPreset(
    'Arch',
    {
      content: 'Farmers market',
      fontId: 'oswald',
      size: 96,
      weight: 700,
      uppercase: true,
      letterSpacing: 0.06,
      curveAngle: 110,
    },
    createFillVariants('#1E6B45', '#B8F0C8'),
  ),
  createPreset(
    'Editorial',
    {
      content: 'The spring\ncollection',
      fontId: 'playfair-display',
      size: 120,
      weight: 700,
      italic: true,
      lineHeight: 1.05,
    },
    createFillVariants('#3A1F2B', '#FBEFE3'),
  ),
  createPreset(
    'Party',
    { content: 'Let’s\nparty!', fontId: 'baloo-2', size: 180, weight: 800, lineHeight: 0.82 },
    [
      {
        fill: createLinearGradient(30, ['#6A35F0', '#E5267E', '#E8590C']),
        stroke: createStroke(WHITE, 12),
        shadow: { color: INK, alpha: 0.3, offsetX: 0, offsetY: 8, blur: 16 },
      },
    ],
  ),
  createPreset(
    'Handwritten',
    {
      content: 'see you there!',
      fontId: 'caveat',
      size: 120,
      weight: 700,
      transform: { ...IDENTITY_TRANSFORM, rotation: -6 },
    },
    createFillVariants('#1F4FD1', '#BFE0FF'),
  ),
  createPreset('Bulleted list', {
    content: 'Live music\nStreet food\nFree entry',
    size: 42,
    weight: 600,
    align: 'left',
    lineHeight: 1.5,
    listStyle: 'bullet',
  }),
  createPreset('Price list', {
    content: 'Espresso 2.80\nFlat white 4.20\nIced tea 3.50',
    fontId: 'bitter',
    size: 46,
    align: 'left',
    lineHeight: 1.5,
    sizing: 'wrap',
    width: 500,
    listStyle: 'price-with-leaders',
  }),
];

function createPreset(
  name: string,
  fields: Partial<TextData> & Pick<TextData, 'content' | 'size'>,
  colorVariants: readonly TextColors[] = PLAIN_COLOR_VARIANTS,
): TextPreset {
  const id = name.toLowerCase().replaceAll(' ', '-');
  return { id, name, text: { ...TEXT_DEFAULTS, align: 'center', ...fields }, colorVariants };
}

function createFillVariants(...colors: Color[]): TextColors[] {
  return colors.map((color) => ({ fill: convertToPaint(color) }));
}

function createGlow(color: Color): Shadow {
  return { color, alpha: 1, offsetX: 0, offsetY: 0, blur: 28 };
}
