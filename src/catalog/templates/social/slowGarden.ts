import { type GroupData, type NodeData } from '../../../document/nodeData';
import { createSolidPaint } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { drawLeaf } from '../artwork/foliage';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import {
  copyPathData,
  mirrorPathData,
  transformPathData,
  type Placement,
} from '../artwork/pathPlacement';
import { drawCircle, drawEllipse, drawRect } from '../artwork/pathShapes';
import { drawRadialCopies } from '../artwork/radialShapes';
import { createCircle, createGroup, createText } from '../nodeBuilder';
import { createLinearGradient } from '../paintBuilder';
import { type Template } from '../template';

const LILAC = '#ECE5F4';
const LAVENDER = '#D3C4E8';
const AUBERGINE = '#2F2342';
const RED = '#BF2B27';
const CORAL = '#F2603F';
const BUTTER = '#FBE7A8';
const GREEN = '#35695A';
const SAGE = '#86AA94';

const TEXT_X = 80;
const SEEDLINGS: Placement[] = [
  { x: 120, y: 800, scale: 0.36 },
  { x: 250, y: 803, scale: 0.5, isMirrored: true },
  { x: 400, y: 800, scale: 0.72 },
];
/** Where each stem meets the soil. */
const ROOT_CROWNS: Placement[] = [
  { x: 661, y: 754, scale: 0.72, rotation: 32, isMirrored: true },
  { x: 771, y: 738, scale: 1 },
  { x: 866, y: 734, scale: 0.56, rotation: -22, isMirrored: true },
];
const PEBBLES: Placement[] = [
  { x: 500, y: 850, scale: 0.7, rotation: -14 },
  { x: 560, y: 944, rotation: 10 },
  { x: 598, y: 962, scale: 0.55, rotation: -20 },
  { x: 916, y: 936, scale: 0.9, rotation: -24 },
  { x: 50, y: 860, scale: 0.6, rotation: 12 },
];

export const slowGarden: Template = {
  id: 'slow-garden',
  name: 'Slow garden',
  category: 'social',
  tags: ['quote', 'minimal', 'editorial', 'botanical', 'wellness', 'square', 'post'],
  sizePreset: SIZE_PRESETS.squarePost,
  background: LILAC,
  createNodes: () => [
    createCircle({ name: 'Sun', centerX: 860, centerY: 396, radius: 246, fill: BUTTER }),
    createPoppies(),
    createSeedlings(),
    createSoil(),
    createQuotationMark(),
    createText({
      name: 'Quote',
      content: 'Roots grow quietly, long before a single flower opens.',
      x: TEXT_X,
      y: 176,
      width: 460,
      size: 76,
      fontId: 'playfair-display',
      weight: 700,
      italic: true,
      letterSpacing: -0.015,
      lineHeight: 1.14,
      sizing: 'wrap',
      fill: AUBERGINE,
    }),
    createText({
      content: 'Notes from\na slow garden',
      x: 190,
      y: 82,
      width: 380,
      lineHeight: 1.3,
      size: 23,
      weight: 600,
      uppercase: true,
      letterSpacing: 0.14,
      fill: RED,
    }),
    createText({
      content: '@fernandfable',
      x: TEXT_X,
      y: 924,
      width: 270,
      size: 26,
      weight: 500,
      fill: LILAC,
    }),
  ],
};

function createQuotationMark(): NodeData {
  const comma =
    'M34 0C12 10 0 28 0 48C0 62 8 70 20 70S38 62 38 52C38 38 26 32 14 36C16 22 24 12 36 5Z';
  const placements = [TEXT_X + 4, TEXT_X + 48].map((x) => ({ x, y: 80, scale: 0.9 }));
  return createFilledPath('Quotation mark', RED, copyPathData(comma, placements));
}

function createSoil(): GroupData {
  const taproot = 'M-5 0C-10 60 6 100 -2 150S-2 200 2 222C0 196 -2 180 2 150C12 100 -2 60 5 0Z';
  const sideRoots =
    'M0 20C-14 44 -48 44 -60 92M0 36C20 60 56 60 68 116M0 80C-10 110 -40 120 -46 172M3 112C14 140 36 150 40 196';
  const rootHairs =
    'M-36 53Q-30 76 -36 98M-48 66Q-66 68 -78 80M36 64Q34 90 44 110M60 92Q80 100 88 124M-30 122Q-54 126 -66 146M-22 114Q-16 146 -24 164M26 150Q50 152 62 170M-1 168Q-16 184 -18 208M68 116Q70 134 66 144';
  const roots = [...ROOT_CROWNS, ...SEEDLINGS];
  return createGroup({ name: 'Soil and roots', locked: true }, [
    createFilledPath(
      'Soil',
      AUBERGINE,
      'M-10 800C180 786 380 822 560 774S860 724 1010 742V1010H-10Z',
    ),
    createFilledPath(
      'Pebbles',
      createSolidPaint(LAVENDER, 0.22),
      copyPathData(drawEllipse(0, 0, 20, 12), PEBBLES),
    ),
    createFilledPath('Taproots', BUTTER, copyPathData(taproot, roots)),
    createStrokedPath('Side roots', BUTTER, 3, copyPathData(sideRoots, roots)),
    createStrokedPath('Root hairs', BUTTER, 1.6, copyPathData(rootHairs, roots)),
  ]);
}

function createSeedlings(): GroupData {
  const leaf = drawLeaf('oval', 92);
  const leftLeaf = transformPathData(leaf, { x: -2, y: -84, rotation: -58, scale: 0.84 });
  const rightLeaf = transformPathData(leaf, { x: 4, y: -118, rotation: 40 });
  return createGroup({ name: 'Seedlings' }, [
    createFilledPath('Lower leaves', SAGE, copyPathData(leftLeaf, SEEDLINGS)),
    createFilledPath('Upper leaves', GREEN, copyPathData(rightLeaf, SEEDLINGS)),
    createStrokedPath('Stems', GREEN, 4, copyPathData('M0 6C6 -40 -12 -84 6 -122', SEEDLINGS)),
  ]);
}

function createPoppies(): GroupData {
  const stems =
    'M770 750C790 580 730 440 764 270M660 766C664 660 700 580 670 490M866 750C856 680 866 610 890 556M772 690C820 560 820 420 862 368C890 336 926 350 926 384';
  const leaf =
    'M0 0C-4 -24 -30 -34 -38 -66Q-20 -64 -12 -54C-16 -76 -34 -90 -34 -120Q-16 -112 -8 -100C-18 -130 -10 -158 6 -182C18 -154 20 -128 10 -102Q20 -114 38 -118C36 -90 16 -76 12 -54Q22 -64 40 -62C30 -32 6 -24 0 0Z';
  return createGroup({ name: 'Poppies' }, [
    createFilledPath(
      'Back leaves',
      SAGE,
      copyPathData(leaf, [
        { x: 768, y: 744, rotation: -27, scale: 0.84 },
        { x: 866, y: 744, rotation: 36, scale: 0.8 },
        { x: 762, y: 500, rotation: 26, scale: 0.74 },
      ]),
    ),
    createFilledPath(
      'Front leaves',
      GREEN,
      copyPathData(leaf, [
        { x: 660, y: 762, rotation: -26, scale: 0.86, isMirrored: true },
        { x: 772, y: 748, rotation: 28, scale: 0.76 },
      ]),
    ),
    createStrokedPath('Stems', GREEN, 6, stems),
    createFilledPath('Bud', GREEN, drawEllipse(926, 406, 19, 28)),
    createFilledPath('Bud opening', CORAL, 'M926 396C938 416 938 437 926 437S914 416 926 396Z'),
    createBloom({ x: 764, y: 286, scale: 1.16, rotation: 8 }),
    createBloom({ x: 672, y: 498, scale: 0.68, rotation: -18 }),
    createBloom({ x: 888, y: 562, scale: 0.5, rotation: 20 }),
  ]);
}

function createBloom(placement: Placement): NodeData {
  const backPetals =
    'M0 -10C-70 -20 -116 -80 -92 -126C-80 -150 -56 -148 -44 -156C-24 -172 -4 -164 4 -158C28 -176 56 -164 66 -150C96 -148 112 -112 100 -82C86 -40 50 -16 0 -10Z';
  const sidePetal = 'M0 0C60 4 118 -34 120 -92C104 -108 86 -96 76 -88C44 -80 10 -50 0 0Z';
  const frontPetal =
    'M0 4C-44 4 -76 -22 -78 -54C-62 -76 -40 -66 -26 -70C-8 -80 10 -68 24 -70C46 -76 66 -68 74 -52C72 -22 44 4 0 4Z';
  const stamens = drawRadialCopies(drawCircle(0, -42, 3.6) + drawRect(-0.8, -42, 1.6, 24), 18);
  const bloom = createGroup({ name: 'Bloom' }, [
    createFilledPath('Back petals', RED, backPetals),
    createFilledPath('Stamens', BUTTER, transformPathData(stamens, { y: -90 })),
    createFilledPath('Center', AUBERGINE, drawCircle(0, -90, 24)),
    createFilledPath(
      'Side petals',
      createLinearGradient(90, [CORAL, RED]),
      mirrorPathData(sidePetal),
    ),
    createFilledPath('Front petal', CORAL, frontPetal),
    createStrokedPath('Creases', RED, 1.8, 'M0 -4V-42M-10 -5Q-28 -18 -34 -42M10 -5Q28 -18 34 -42'),
  ]);
  return applyPlacement(bloom, placement);
}
