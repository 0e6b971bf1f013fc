import { type NodeData } from '../../../document/nodeData';
import { createBranch, type Branch } from '../artwork/foliage';
import { applyPlacement, mirrorAcrossPage } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import { mirrorPathData } from '../artwork/pathPlacement';
import { drawCircle, drawEllipse } from '../artwork/pathShapes';
import { createGroup, createRect, createText } from '../nodeBuilder';
import { type Template } from '../template';

const JUNGLE = '#0B7564';
const DEEP_JUNGLE = '#075A4E';
const LEAF = '#2FA37C';
const ORANGE = '#FF9B2F';
const PALE_ORANGE = '#FFB85C';
const PINK = '#F7705F';
const CREAM = '#FFFAEE';
const BROWN = '#3A2218';

/** The tiger's origin is the middle of its chin line, on the top edge of the name card. */
const TIGER_PLACEMENT = { x: 732, y: 280 };

const FAR_LEAVES = {
  leafShape: 'blade',
  leafCount: 15,
  leafLength: 120,
  color: DEEP_JUNGLE,
} as const;
const NEAR_LEAVES = {
  leafShape: 'oval',
  leafCount: 7,
  leafLength: 100,
  color: LEAF,
  veinColor: JUNGLE,
} as const;
const BRANCHES: Branch[] = [
  { ...FAR_LEAVES, stem: [700, 330, 690, 120, 590, 20] },
  { ...FAR_LEAVES, stem: [800, 330, 860, 110, 990, 10] },
  { ...FAR_LEAVES, stem: [500, 700, 400, 580, 280, 570] },
  { ...FAR_LEAVES, stem: [500, 700, 600, 580, 720, 570] },
  { ...NEAR_LEAVES, stem: [660, 400, 620, 280, 540, 232] },
  { ...NEAR_LEAVES, stem: [850, 380, 900, 270, 930, 180] },
];

function createTigerHead(): NodeData {
  const head =
    'M0 -214C84 -214 140 -166 146 -100L162 -82L148 -74L158 -52L140 -48C124 4 60 24 0 24C-60 24 -124 4 -140 -48L-158 -52L-148 -74L-162 -82L-146 -100C-140 -166 -84 -214 0 -214Z';
  const foreheadStripes =
    'M-44 -198Q0 -210 44 -198Q0 -182 -44 -198ZM-34 -174Q0 -186 34 -174Q0 -160 -34 -174ZM-20 -152Q0 -161 20 -152Q0 -140 -20 -152Z';
  const cheekStripes =
    'M134 -144Q110 -140 94 -124Q118 -128 142 -124Q139 -134 134 -144ZM145 -108Q122 -110 102 -98Q128 -98 155 -90L146 -100Z';
  return createGroup({ name: 'Tiger' }, [
    createFilledPath('Ears', ORANGE, mirrorPathData(drawCircle(104, -190, 44))),
    createFilledPath('Inner ears', BROWN, mirrorPathData(drawCircle(104, -190, 24))),
    createFilledPath('Head', ORANGE, head),
    createFilledPath('Stripes', BROWN, foreheadStripes + mirrorPathData(cheekStripes)),
    createFilledPath('Cheeks', PINK, mirrorPathData(drawEllipse(92, -68, 19, 13))),
    createFilledPath(
      'Muzzle',
      CREAM,
      'M0 -98C34 -98 62 -76 62 -52C62 -26 30 -12 0 -12C-30 -12 -62 -26 -62 -52C-62 -76 -34 -98 0 -98Z',
    ),
    createFilledPath('Eyes', BROWN, mirrorPathData(drawEllipse(58, -112, 15, 18))),
    createFilledPath(
      'Eye highlights',
      CREAM,
      drawCircle(-53, -119, 5.5) + drawCircle(63, -119, 5.5),
    ),
    createFilledPath('Tongue', PINK, 'M-15 -48L0 -58L15 -48C16 -18 -16 -18 -15 -48Z'),
    createFilledPath('Nose', BROWN, 'M0 -92C26 -92 24 -78 0 -66C-24 -78 -26 -92 0 -92Z'),
    createStrokedPath('Smile', BROWN, 5.5, mirrorPathData('M0 -70V-62C2 -44 28 -42 34 -60')),
  ]);
}

function createTigerPaws(): NodeData {
  return createGroup({ name: 'Paws' }, [
    createFilledPath(
      'Fur',
      PALE_ORANGE,
      mirrorPathData('M92 4C92 -34 176 -34 176 4C176 30 160 40 134 40C108 40 92 30 92 4Z'),
    ),
    createStrokedPath('Toes', BROWN, 5, mirrorPathData('M120 18V36M148 18V36')),
  ]);
}

export const helloTiger: Template = {
  id: 'hello-tiger',
  name: 'Hello Tiger',
  category: 'nameBadge',
  tags: ['classroom', 'school', 'kids', 'volunteer', 'name tag', 'playful'],
  sizePreset: { width: 90, height: 55, unit: 'mm' },
  background: JUNGLE,
  createNodes: () => [
    createGroup({ name: 'Jungle leaves', locked: true }, BRANCHES.map(createBranch)),
    createGroup({ name: 'Tiger with card' }, [
      applyPlacement(createTigerHead(), TIGER_PLACEMENT),
      createRect({
        name: 'Name card',
        x: 44,
        y: 280,
        width: 912,
        height: 287,
        cornerRadius: 40,
        fill: CREAM,
      }),
      applyPlacement(createTigerPaws(), TIGER_PLACEMENT),
    ]),
    createGroup(
      { name: 'Corner leaves', locked: true },
      mirrorAcrossPage(
        createBranch({ ...NEAR_LEAVES, stem: [-150, 780, 20, 660, 56, 530], leafCount: 10 }),
      ),
    ),
    createText({
      content: 'Hello!',
      x: 66,
      y: 46,
      width: 440,
      size: 160,
      fontId: 'baloo-2',
      weight: 800,
      lineHeight: 0.95,
      fill: CREAM,
    }),
    createText({
      content: 'my name is',
      x: 74,
      y: 192,
      width: 420,
      size: 56,
      fontId: 'baloo-2',
      weight: 700,
      lineHeight: 1.1,
      fill: CREAM,
    }),
    createText({
      name: 'Name',
      content: 'Oliver Chen',
      x: 84,
      y: 350,
      width: 832,
      size: 112,
      fontId: 'pacifico',
      lineHeight: 1,
      align: 'center',
      fill: BROWN,
    }),
    createText({
      name: 'Class',
      content: 'Tiger Class · Room 4',
      x: 150,
      y: 498,
      width: 700,
      size: 38,
      fontId: 'baloo-2',
      weight: 700,
      align: 'center',
      fill: JUNGLE,
    }),
  ],
};
