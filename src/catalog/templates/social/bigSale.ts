import { type GroupData, type NodeData } from '../../../document/nodeData';
import { WHITE } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { createBranch } from '../artwork/foliage';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import { copyPathData, mirrorPathData, transformPathData } from '../artwork/pathPlacement';
import { drawCircle } from '../artwork/pathShapes';
import { drawRadialCopies } from '../artwork/radialShapes';
import { createSparkle } from '../artwork/sparkle';
import { createGroup, createPath, createRect, createText } from '../nodeBuilder';
import { createHardShadow, createStroke } from '../paintBuilder';
import { type Template } from '../template';

const BLUE = '#1F3BE0';
const LIGHT_BLUE = '#3050F5';
const NAVY = '#0B1560';
const LIME = '#DFFF4F';
const AQUA = '#4FE3E0';
const PINK = '#FF70B5';

export const bigSale: Template = {
  id: 'big-sale',
  name: 'Big sale',
  category: 'social',
  tags: ['sale', 'discount', 'offer', 'shop', 'summer', 'square', 'post'],
  sizePreset: SIZE_PRESETS.squarePost,
  background: BLUE,
  createNodes: () => [
    createBackdrop(),
    createGroup({ name: 'Sparkles' }, [
      createSparkle(930, 200, 22, LIME),
      createSparkle(262, 208, 22, WHITE),
      createSparkle(44, 400, 16, LIME),
    ]),
    applyPlacement(createIcePop(), { x: 126, y: 832, rotation: -14 }),
    applyPlacement(createSunglasses(), { x: 724, y: 256, rotation: 12, scale: 0.92 }),
    createText({
      content: 'This weekend only',
      x: 180,
      y: 84,
      width: 640,
      size: 32,
      weight: 700,
      uppercase: true,
      letterSpacing: 0.3,
      align: 'center',
      fill: WHITE,
    }),
    ...createHeadline().map((node) => applyPlacement(node, { x: 494, y: 520, rotation: -7 })),
    ...createDiscountBadge().map((node) => applyPlacement(node, { x: 790, y: 802, rotation: 10 })),
    createRect({
      name: 'Button',
      x: 240,
      y: 836,
      width: 350,
      height: 98,
      cornerRadius: 49,
      fill: WHITE,
      shadow: createHardShadow(BLUE, 9),
    }),
    createText({
      content: 'Shop in store',
      x: 270,
      y: 863,
      width: 290,
      size: 36,
      weight: 800,
      align: 'center',
      fill: NAVY,
    }),
  ],
};

function drawWaves(x: number, y: number): string {
  return `M${x} ${y}q50 -30 100 0${'t100 0'.repeat(10)}V1010H${x}Z`;
}

function createBackdrop(): GroupData {
  const rays = transformPathData(drawRadialCopies('M0 0L-74 -750H74Z', 16), { x: 500, y: 500 });
  const frond = { leafShape: 'blade', leafCount: 17, leafLength: 150, color: AQUA } as const;
  return createGroup({ name: 'Backdrop', locked: true }, [
    createFilledPath('Rays', LIGHT_BLUE, rays),
    createFilledPath('Sun', PINK, drawCircle(500, 540, 360)),
    createFilledPath('Surf', AQUA, drawWaves(-75, 734)),
    createFilledPath('Sea', NAVY, drawWaves(-25, 768)),
    createBranch({ ...frond, stem: [-90, -70, 60, -10, 110, 150] }),
    createBranch({
      ...frond,
      stem: [1110, -60, 990, -30, 936, 50],
      leafCount: 13,
      leafLength: 120,
    }),
  ]);
}

function createHeadline(): NodeData[] {
  return [
    createText({
      content: 'Sale',
      x: -430,
      y: -140,
      width: 860,
      size: 304,
      weight: 900,
      uppercase: true,
      lineHeight: 0.92,
      letterSpacing: 0.015,
      align: 'center',
      fill: LIME,
      stroke: createStroke(NAVY, 7),
      shadow: createHardShadow(NAVY, 14),
    }),
    createText({
      content: 'Summer',
      x: -390,
      y: -296,
      width: 500,
      size: 128,
      fontId: 'pacifico',
      fill: WHITE,
      stroke: createStroke(NAVY, 6),
      shadow: createHardShadow(NAVY, 6),
    }),
  ];
}

function createDiscountBadge(): NodeData[] {
  const label = { x: -84, width: 168, align: 'center' } as const;
  const stripe = 'M-58 -139A151 151 0 0 1 58 -139Q54 -112 38 -92H-38Q-54 -112 -58 -139Z';
  return [
    createGroup({ name: 'Swim ring' }, [
      createFilledPath('Ring', WHITE, drawCircle(0, 0, 151)),
      createFilledPath(
        'Stripes',
        PINK,
        transformPathData(drawRadialCopies(stripe, 4), { rotation: 45 }),
      ),
      createStrokedPath('Outline', NAVY, 7, drawCircle(0, 0, 152)),
      createFilledPath('Center', NAVY, drawCircle(0, 0, 102)),
    ]),
    createText({
      ...label,
      content: '50%',
      y: -52,
      size: 72,
      lineHeight: 1,
      weight: 900,
      fill: LIME,
    }),
    createText({
      ...label,
      content: 'OFF',
      y: 22,
      size: 32,
      weight: 800,
      letterSpacing: 0.16,
      fill: WHITE,
    }),
  ];
}

function createIcePop(): GroupData {
  const body = 'M-50 44V-44A50 50 0 0 1 50 -44V44Q50 58 36 58H-36Q-50 58 -50 44Z';
  return createGroup({ name: 'Ice pop' }, [
    createFilledPath('Stick', WHITE, 'M-12 50H12V104A12 12 0 0 1 -12 104Z'),
    createFilledPath('Ice', LIME, body),
    createFilledPath(
      'Topping',
      PINK,
      'M-50 -4V-44A50 50 0 0 1 50 -44V-10C34 -22 30 -8 30 2C30 22 4 22 4 2C4 -16 -18 -16 -22 -4S-42 8 -50 -4Z',
    ),
    createStrokedPath('Outline', NAVY, 6, body),
    createStrokedPath('Glint', WHITE, 8, 'M-30 -36Q-32 -62 -14 -72'),
  ]);
}

function createSunglasses(): GroupData {
  const frame =
    'M0 -30C40 -56 112 -56 168 -62C178 -48 166 -30 158 -18C158 36 126 62 86 62C46 62 22 36 16 4Q0 -10 -16 4' +
    'C-22 36 -46 62 -86 62C-126 62 -158 36 -158 -18C-166 -30 -178 -48 -168 -62C-112 -56 -40 -56 0 -30Z';
  const lens = 'M36 -12C46 -34 122 -40 136 -24C144 14 122 42 86 42C54 42 34 18 36 -12Z';
  const glint = 'M62 10L90 -16M86 18L106 0';
  return createGroup({ name: 'Sunglasses' }, [
    createPath({ name: 'Frame', pathData: frame, fill: WHITE, shadow: createHardShadow(NAVY, 9) }),
    createFilledPath('Lenses', NAVY, mirrorPathData(lens)),
    createStrokedPath('Glints', WHITE, 8, copyPathData(glint, [{ x: 0 }, { x: -172 }])),
  ]);
}
