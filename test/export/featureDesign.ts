import {
  createArtwork,
  createEllipse,
  createGroup,
  createPath,
  createPolygon,
  createRect,
  createStar,
  createText,
  type TextOptions,
} from '../../src/catalog/templates/nodeBuilder';
import {
  createLinearGradient,
  createRadialGradient,
  createStroke,
} from '../../src/catalog/templates/paintBuilder';
import { type Design } from '../../src/document/design';
import { LEAF_DEFAULTS, QR_DEFAULTS, type NodeData } from '../../src/document/nodeData';
import { transformNodeData } from '../../src/document/nodeTransform';
import { BLEND_MODES, createSolidPaint, NO_PAINT } from '../../src/document/paint';
import { createScale, createTranslation } from '../../src/geometry/matrix';
import { createDesignWithNodes } from '../support/outputs';
import { createImage, createPlusIcon, storeTransparentLogo, storeTwoColorPhoto } from './fixtures';

const COLUMN_COUNT = 8;
const CELL_SIZE = 125;
const BOX = { x: 0, y: 0, width: 90, height: 90 };
const INK = '#14213D';
const RED = '#E63946';
const LINEAR = createLinearGradient(30, [RED, '#FFB703', '#219EBC']);
const RADIAL = createRadialGradient(['#FFB703', '#7209B7']);
const FADE = createLinearGradient(0, [INK, { color: RED, alpha: 0.2 }]);
const GLOW = createRadialGradient([RED, { color: RED, alpha: 0 }]);
const HARD_STOPS = createLinearGradient(90, [
  { color: RED, offset: 0.4 },
  { color: INK, offset: 0.4 },
]);
const SHARP_SHADOW = { color: '#7209B7', alpha: 0.7, offsetX: 8, offsetY: 6, blur: 0 };
const SOFT_SHADOW = { ...SHARP_SHADOW, blur: 10 };

/** A grid of every node type, paint, stroke style, blend mode, shadow and text feature. */
export async function createFeatureDesign(): Promise<Design> {
  const samples = [
    ...createShapeSamples(),
    ...createCompositingSamples(),
    ...createTextSamples(),
    ...(await createImageSamples()),
  ];
  const nodes = samples.map((sample, index) => {
    const x = 17 + (index % COLUMN_COUNT) * CELL_SIZE;
    const y = 17 + Math.floor(index / COLUMN_COUNT) * CELL_SIZE;
    return transformNodeData(sample, createTranslation({ x, y }));
  });
  return createDesignWithNodes(nodes, {
    size: { width: 1000, height: 750, unit: 'px' },
    background: createLinearGradient(60, ['#FFF8E7', '#D7ECFF']),
  });
}

function createShapeSamples(): NodeData[] {
  const wave = 'M0 80C20 -40 60 130 90 10';
  const dots = createStroke(INK, 8, { lineCap: 'round', dashPattern: [0, 2] });
  const dashes = createStroke(LINEAR, 6, { lineCap: 'square', dashPattern: [2, 3] });
  const star = { centerX: 45, centerY: 45, radius: 45, pointCount: 5, innerRadiusRatio: 0.5 };
  const ring = 'M0 0H90V90H0ZM20 20H70V70H20Z';
  const artwork = createArtwork({ width: 4, height: 4 }, [
    { pathData: 'M0 0H4V4H0Z', fill: '#FFB703' },
    { pathData: 'M1 2H3L2 3Z', fill: '#000000' },
  ]);
  const emoji = { name: 'emoji', width: 90, height: 90, artwork };
  return [
    createRect({ name: 'rect', ...BOX, cornerRadius: 16, fill: LINEAR, rotation: 12 }),
    createEllipse({ name: 'ellipse', ...BOX, fill: RADIAL, stroke: createStroke(FADE, 12) }),
    createPolygon({ name: 'polygon', ...BOX, sideCount: 6, fill: FADE }),
    createStar({ name: 'star', ...star, fill: GLOW, stroke: createStroke(INK, 4) }),
    createRect({ name: 'hard stops', ...BOX, fill: HARD_STOPS }),
    createRect({
      name: 'translucent stroke',
      ...BOX,
      fill: createSolidPaint(RED, 0.6),
      stroke: createStroke(createSolidPaint(INK, 0.5), 16, { lineJoin: 'bevel' }),
    }),
    createPath({ name: 'even-odd path', pathData: ring, fillRule: 'evenodd', fill: INK }),
    createPath({ name: 'dots', pathData: wave, stroke: dots }),
    createPath({ name: 'dashes', pathData: wave, stroke: dashes }),
    createPlusIcon(BOX, createStroke(LINEAR, 14, { lineCap: 'round' })),
    { ...LEAF_DEFAULTS, ...emoji, type: 'emoji', colorOverrides: { '#000000': RED } },
    { ...QR_DEFAULTS, name: 'qr', width: 87, height: 87, content: { kind: 'text', value: 'QR' } },
  ];
}

function createCompositingSamples(): NodeData[] {
  const backdrop = createRect({ name: 'backdrop', ...BOX, width: 60, fill: LINEAR });
  const disc = createEllipse({
    name: 'disc',
    x: 20,
    y: 15,
    width: 70,
    height: 60,
    fill: '#5FA8D3',
  });
  const multiplied = [backdrop, { ...disc, blendMode: 'multiply' as const }];
  return [
    ...BLEND_MODES.map((blendMode) =>
      createGroup({ name: blendMode }, [backdrop, { ...disc, name: blendMode, blendMode }]),
    ),
    createGroup({ name: 'group opacity', opacity: 0.5 }, multiplied),
    createGroup({ name: 'group blend mode', blendMode: 'difference' }, multiplied),
    createGroup({ name: 'sharp shadow', shadow: SHARP_SHADOW }, multiplied),
    createGroup({ name: 'nested shadow', shadow: SHARP_SHADOW }, [
      { ...disc, shadow: SOFT_SHADOW },
    ]),
    createRect({ name: 'shadow of a fade', ...BOX, fill: FADE, shadow: SHARP_SHADOW }),
    createRect({
      name: 'soft shadow',
      ...BOX,
      height: 50,
      fill: RED,
      rotation: 70,
      shadow: SOFT_SHADOW,
      y: 20,
    }),
  ];
}

function createTextSamples(): NodeData[] {
  const styles: Partial<TextOptions>[] = [
    { name: 'small text', content: 'Gates at 4 pm', size: 12, weight: 400 },
    { name: 'gradient text', fill: LINEAR, rotation: 15 },
    { name: 'fading script', content: 'hello', fontId: 'pacifico', fill: FADE },
    { name: 'outlined text', fill: '#FFFFFF', stroke: createStroke(RED, 3), shadow: SHARP_SHADOW },
    { name: 'hollow text', fill: NO_PAINT, stroke: createStroke(INK, 2) },
    { name: 'text shadow', shadow: SOFT_SHADOW, fontId: 'playfair-display', italic: true },
    { name: 'curved text', content: 'Round and round', size: 16, curveAngle: 200, align: 'center' },
    { name: 'spaced text', content: 'office', size: 20, letterSpacing: 0.3 },
    {
      name: 'justified text',
      content: 'An office of fine type in a row',
      size: 16,
      sizing: 'wrap',
      align: 'justify',
    },
    { name: 'scripts', content: 'محمد 5B\nनमस्ते कि\nשלום!', size: 22, weight: 400 },
    { name: 'emoji in text', content: 'Hi 🎉', size: 32 },
    {
      name: 'price list',
      content: 'Tea 3\nPie 12',
      size: 16,
      sizing: 'wrap',
      listStyle: 'price-with-leaders',
    },
  ];
  const defaults = { x: 0, y: 10, width: 90, content: 'AB4', size: 40, weight: 700, fill: INK };
  return styles.map((style) => createText({ ...defaults, sizing: 'auto', ...style }));
}

async function createImageSamples(): Promise<NodeData[]> {
  const photo = await storeTwoColorPhoto();
  const logo = await storeTransparentLogo();
  const croppedLogo = { ...logo, cropRect: { x: 0.1, y: 0.1, width: 0.55, height: 0.55 } };
  const adjustments = { brightness: 0.3, contrast: -0.4, saturation: -0.6 };
  const horizontalFlip = createScale(-1, 1, { x: 45, y: 0 });
  return [
    createImage(photo, { name: 'photo', ...BOX, cornerRadius: 20, stroke: createStroke(INK, 4) }),
    transformNodeData(createImage(photo, { name: 'flipped photo', ...BOX }), horizontalFlip),
    { ...createImage(photo, { name: 'adjusted photo', ...BOX, rotation: 10 }), adjustments },
    createImage(photo, { name: 'frame', ...BOX, pathData: 'M0 2L1 0L2 2Z', shadow: SHARP_SHADOW }),
    createImage(croppedLogo, { name: 'cropped logo', ...BOX, opacity: 0.8 }),
    createImage(logo, { name: 'logo shadow', ...BOX, shadow: SHARP_SHADOW }),
    createImage(null, { name: 'empty frame', ...BOX, fill: '#CCCCCC' }),
  ];
}
