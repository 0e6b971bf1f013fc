import { type NodeData } from '../../../document/nodeData';
import { createSolidPaint, type Color } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { createBranch, type Branch } from '../artwork/foliage';
import { TULIP } from '../artwork/motifs';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import { mirrorPathData, transformPathData } from '../artwork/pathPlacement';
import { drawCircle } from '../artwork/pathShapes';
import { drawRadialCopies } from '../artwork/radialShapes';
import { createGroup, createRect, createText } from '../nodeBuilder';
import { type Template } from '../template';

const LINEN = '#FFF9F1';
const BLUSH = '#F9DDD0';
const PINK = '#F0A08E';
const ROSE = '#B8453F';
const HONEY = '#EDB248';
const SAGE = '#9DB08A';
const MOSS = '#37503A';

const BODY = { fontId: 'bitter', size: 18, lineHeight: 1.55, sizing: 'wrap', fill: MOSS } as const;
const LABEL = { size: 14, weight: 700, uppercase: true, letterSpacing: 0.16, fill: ROSE } as const;
const DISPLAY = { fontId: 'playfair-display', weight: 700, fill: MOSS } as const;

const DETAILS = [
  {
    label: 'Billed to',
    x: 72,
    y: 366,
    lines: ['Clara and Sam Bennett', '16 Orchard Close', 'clara@example.com'],
  },
  {
    label: 'Invoice 0381',
    x: 372,
    y: 366,
    lines: ['Wedding flowers', 'Issued 7 June', 'Due 21 June'],
  },
  {
    label: 'How to pay',
    x: 72,
    y: 892,
    lines: ['By card in the shop, or by transfer to account 0000 5550 0126.'],
  },
];

const ITEMS = [
  'Bridal bouquet of peonies and sweet peas $185.00',
  'Bridesmaid posies, 3 at $65 each $195.00',
  'Buttonholes, 6 at $14 each $84.00',
  'Table arrangements, 8 at $72 each $576.00',
  'Ceremony arch with garden roses $640.00',
  'Delivery and setup $120.00',
];
const SUMMARY = ['Subtotal $1,800.00', 'Tax at 7% $126.00', 'Deposit paid −$500.00'];

/** The spray is drawn around its largest flower, and trails to the left and downward. */
const BRANCHES: Branch[] = [
  {
    stem: [0, -30, -120, -110, -226, -84],
    leafShape: 'round',
    leafCount: 9,
    leafLength: 52,
    color: SAGE,
  },
  {
    stem: [30, 0, 100, 150, 50, 290],
    leafShape: 'round',
    leafCount: 11,
    leafLength: 52,
    color: SAGE,
  },
  {
    stem: [0, 0, -110, 10, -180, 80],
    leafShape: 'oval',
    leafCount: 7,
    leafLength: 76,
    color: MOSS,
    veinColor: SAGE,
  },
  {
    stem: [0, 0, -10, 120, -70, 200],
    leafShape: 'narrow',
    leafCount: 11,
    leafLength: 70,
    color: MOSS,
  },
  {
    stem: [0, 0, 60, -70, 160, -140],
    leafShape: 'oval',
    leafCount: 7,
    leafLength: 90,
    color: MOSS,
    veinColor: SAGE,
  },
];

function createPeony(outerColor: Color, innerColor: Color): NodeData {
  const petals = drawRadialCopies(
    'M0 0C-46 -24 -64 -72 -32 -92Q-18 -106 -2 -100Q18 -108 32 -92C62 -72 46 -24 0 0Z',
    5,
  );
  const veins = drawRadialCopies('M0 -66V-88M-13 -66L-20 -83M13 -66L20 -83', 5);
  return createGroup({ name: 'Peony' }, [
    createFilledPath('Outer petals', outerColor, petals),
    createStrokedPath('Petal veins', innerColor, 1.6, veins),
    createFilledPath(
      'Middle petals',
      innerColor,
      transformPathData(petals, { scale: 0.72, rotation: 36 }),
    ),
    createFilledPath(
      'Inner petals',
      createSolidPaint(LINEN, 0.55),
      transformPathData(petals, { scale: 0.46 }),
    ),
    createStrokedPath('Stamens', ROSE, 2.4, drawRadialCopies('M0 -12V-26', 14)),
    createFilledPath('Center', HONEY, drawCircle(0, 0, 15)),
  ]);
}

function createDaisy(): NodeData {
  return createGroup({ name: 'Daisy' }, [
    createFilledPath('Petals', HONEY, drawRadialCopies('M0 0C-24 -50 24 -50 0 0Z', 10)),
    createFilledPath('Center', ROSE, drawCircle(0, 0, 9)),
  ]);
}

function createSpray(): NodeData {
  return createGroup({ name: 'Flower spray' }, [
    ...BRANCHES.map(createBranch),
    applyPlacement(createPeony(PINK, BLUSH), { x: -128, y: -52, scale: 0.62, rotation: 20 }),
    applyPlacement(createPeony(PINK, BLUSH), { x: 66, y: 128, scale: 0.66 }),
    createPeony(ROSE, PINK),
    applyPlacement(createDaisy(), { x: -78, y: 98 }),
    applyPlacement(createDaisy(), { x: 112, y: 26, scale: 0.9 }),
  ]);
}

function createLogo(): NodeData {
  return createGroup({ name: 'Logo' }, [
    createFilledPath('Disc', MOSS, drawCircle(0, 0, 42)),
    createFilledPath(
      'Leaves',
      SAGE,
      mirrorPathData('M0 29C2 14 10 7 23 6C21 20 13 28 0 29ZM0 0H1.5V29H0Z'),
    ),
    createFilledPath('Tulip', PINK, transformPathData(TULIP, { y: 3, scale: 0.66 })),
  ]);
}

function createTable(): NodeData[] {
  return [
    createRect({
      name: 'Table header',
      x: 52,
      y: 524,
      width: 896,
      height: 44,
      cornerRadius: 22,
      fill: BLUSH,
    }),
    createText({
      content: 'Flowers and services',
      ...LABEL,
      x: 72,
      y: 538,
      width: 600,
      fill: MOSS,
    }),
    createText({
      content: 'Amount',
      ...LABEL,
      x: 728,
      y: 538,
      width: 200,
      align: 'right',
      fill: MOSS,
    }),
    createText({
      name: 'Items',
      content: ITEMS.join('\n'),
      ...BODY,
      x: 72,
      y: 582,
      width: 856,
      size: 20,
      lineHeight: 2.1,
      listStyle: 'price-with-leaders',
    }),
    createText({
      name: 'Summary',
      content: SUMMARY.join('\n'),
      ...BODY,
      x: 552,
      y: 882,
      width: 376,
      size: 20,
      lineHeight: 1.7,
      listStyle: 'price',
    }),
    createRect({
      name: 'Total band',
      x: 528,
      y: 1022,
      width: 420,
      height: 68,
      cornerRadius: 22,
      fill: MOSS,
    }),
    createText({
      content: 'Total due',
      ...LABEL,
      x: 552,
      y: 1047,
      width: 140,
      size: 16,
      fill: LINEN,
    }),
    createText({
      name: 'Total',
      content: '$1,426.00',
      x: 700,
      y: 1036,
      width: 228,
      size: 34,
      fontId: 'bitter',
      weight: 700,
      align: 'right',
      fill: LINEN,
    }),
  ];
}

export const floristInvoice: Template = {
  id: 'florist-invoice',
  name: 'Florist Invoice',
  category: 'invoice',
  tags: ['bill', 'receipt', 'small business', 'flowers', 'botanical'],
  sizePreset: SIZE_PRESETS.flyerLetter,
  background: LINEN,
  createNodes: () => [
    applyPlacement(createSpray(), { x: 830, y: 158 }),
    applyPlacement(createSpray(), { x: 120, y: 1189, scale: 0.82, rotation: -104 }),
    applyPlacement(createLogo(), { x: 114, y: 112 }),
    createText({ content: 'Posy & Thistle', ...DISPLAY, x: 174, y: 72, width: 390, size: 42 }),
    createText({ content: 'Seasonal flower shop', ...LABEL, x: 176, y: 130, width: 388 }),
    createText({
      content: 'Invoice',
      ...DISPLAY,
      x: 72,
      y: 190,
      width: 540,
      size: 120,
      weight: 400,
      italic: true,
    }),
    ...DETAILS.flatMap(({ label, x, y, lines }) => [
      createText({ content: label, ...LABEL, x, y, width: 290 }),
      createText({ content: lines.join('\n'), ...BODY, x, y: y + 26, width: 290 }),
    ]),
    ...createTable(),
    createText({
      content: 'Thank you, with all our hearts',
      ...DISPLAY,
      x: 448,
      y: 1150,
      width: 480,
      size: 32,
      weight: 400,
      italic: true,
      align: 'right',
      fill: ROSE,
    }),
    createText({
      content: '5 Meadow Walk · 555-0126 · posy@example.com',
      ...BODY,
      x: 448,
      y: 1200,
      width: 480,
      size: 17,
      align: 'right',
    }),
  ],
};
