import { type GroupData, type NodeData } from '../../../document/nodeData';
import { createSolidPaint } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { createBranch } from '../artwork/foliage';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import {
  copyPathData,
  drawCircle,
  drawEllipse,
  drawRect,
  mirrorPathData,
  repeatPathData,
  transformPathData,
} from '../artwork/pathShapes';
import { createGroup, createText } from '../nodeBuilder';
import { type Template } from '../template';

const LINEN = '#F5EDE2';
const SAND = '#E8D8C3';
const BLUSH = '#EDC3A8';
const CLAY = '#B04E2C';
const OCHRE = '#D89B3F';
const SAGE = '#8C9A72';
const OLIVE = '#323D2A';

const TEXT_X = 80;

export const slowGarden: Template = {
  id: 'slow-garden',
  name: 'Slow garden',
  category: 'social',
  tags: ['quote', 'minimal', 'editorial', 'botanical', 'wellness', 'square', 'post'],
  sizePreset: SIZE_PRESETS.squarePost,
  background: LINEN,
  createNodes: () => [
    createBackdrop(),
    createOliveBranches(),
    applyPlacement(createVase(), { x: 790, y: 900 }),
    applyPlacement(createFruitBowl(), { x: 596, y: 930 }),
    createQuotationMark(),
    createText({
      content: 'Roots grow\nlong before\nanything',
      x: TEXT_X,
      y: 206,
      width: 510,
      size: 92,
      fontId: 'playfair-display',
      lineHeight: 1.1,
      letterSpacing: -0.015,
      fill: OLIVE,
    }),
    createText({
      content: 'blooms.',
      x: TEXT_X,
      y: 514,
      width: 520,
      size: 152,
      fontId: 'playfair-display',
      italic: true,
      lineHeight: 1,
      letterSpacing: -0.02,
      fill: CLAY,
    }),
    createText({
      content: 'Notes from a slow garden',
      x: TEXT_X,
      y: 712,
      width: 470,
      size: 23,
      weight: 600,
      uppercase: true,
      letterSpacing: 0.14,
      fill: OLIVE,
    }),
    createText({
      content: '@fernandfable',
      x: TEXT_X,
      y: 906,
      width: 360,
      size: 25,
      weight: 500,
      fill: OLIVE,
    }),
  ],
};

function createBackdrop(): GroupData {
  return createGroup({ name: 'Backdrop', locked: true }, [
    createFilledPath(
      'Blush shape',
      BLUSH,
      'M1010 170C900 130 790 170 716 270C620 400 596 620 660 900H1010Z',
    ),
    createFilledPath('Sun', OCHRE, drawCircle(752, 196, 100)),
    createFilledPath('Table', SAND, 'M-10 850C200 810 380 860 580 842S880 800 1010 818V1010H-10Z'),
  ]);
}

function createQuotationMark(): NodeData {
  const comma =
    'M34 0C12 10 0 28 0 48C0 62 8 70 20 70S38 62 38 52C38 38 26 32 14 36C16 22 24 12 36 5Z';
  return createFilledPath(
    'Quotation mark',
    CLAY,
    copyPathData(comma, [
      { x: TEXT_X + 4, y: 96 },
      { x: TEXT_X + 54, y: 96 },
    ]),
  );
}

function createOliveBranches(): GroupData {
  const back = { leafShape: 'narrow', leafLength: 104, color: SAGE } as const;
  const front = { leafShape: 'narrow', leafLength: 122, color: OLIVE, veinColor: SAGE } as const;
  const olives = copyPathData(drawEllipse(0, 30, 11, 15) + drawRect(-1.2, 0, 2.4, 20), [
    { x: 792, y: 440, rotation: 62 },
    { x: 812, y: 322, rotation: -64 },
    { x: 858, y: 510, rotation: -30 },
  ]);
  return createGroup({ name: 'Olive branches' }, [
    createBranch({ ...back, stem: [786, 640, 764, 470, 684, 366], leafCount: 9 }),
    createBranch({ ...back, stem: [796, 640, 836, 520, 912, 452], leafCount: 7 }),
    createBranch({ ...front, stem: [790, 650, 776, 380, 856, 178], leafCount: 12 }),
    createFilledPath('Olives', CLAY, olives),
  ]);
}

function createVase(): GroupData {
  const body =
    'M-50 -300H50C34 -280 30 -250 40 -230C56 -204 116 -186 116 -118C116 -66 82 -30 56 0H-56' +
    'C-82 -30 -116 -66 -116 -118C-116 -186 -56 -204 -40 -230C-30 -250 -34 -280 -50 -300Z';
  const scallops = repeatPathData(6, (index) => `M${-96 + index * 32} -112a16 18 0 0 1 32 0`);
  const dots = repeatPathData(7, (index) => drawCircle(-66 + index * 22, -70, 3.5));
  return createGroup({ name: 'Vase' }, [
    createFilledPath('Shadow', createSolidPaint(OLIVE, 0.12), drawEllipse(30, -2, 130, 14)),
    createStrokedPath('Handles', CLAY, 14, mirrorPathData('M36 -262C100 -286 128 -226 90 -176')),
    createFilledPath('Body', CLAY, body),
    createStrokedPath('Bands', LINEN, 3.5, `M-96 -148H96M-98 -94H98${scallops}`),
    createFilledPath('Dots', LINEN, dots),
  ]);
}

function createFruitBowl(): GroupData {
  const pear = 'M0 -92C20 -92 20 -66 30 -50C52 -18 34 8 0 8S-52 -18 -30 -50C-20 -66 -20 -92 0 -92Z';
  return createGroup({ name: 'Fruit bowl' }, [
    createFilledPath('Shadow', createSolidPaint(OLIVE, 0.12), drawEllipse(20, -1, 84, 9)),
    createStrokedPath('Pear stem', OLIVE, 4, 'M36 -136Q36 -152 48 -160'),
    createFilledPath('Peach', BLUSH, drawCircle(-36, -72, 35)),
    createFilledPath('Pear', OCHRE, transformPathData(pear, { x: 24, y: -50, rotation: 8 })),
    createFilledPath(
      'Bowl',
      OLIVE,
      'M-88 -64H88C86 -34 60 -14 32 -10V0H-32V-10C-60 -14 -86 -34 -88 -64Z',
    ),
  ]);
}
