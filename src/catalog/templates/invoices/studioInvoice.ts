import { type NodeData } from '../../../document/nodeData';
import { createSolidPaint, WHITE } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { drawHalftoneDisc } from '../artwork/halftone';
import { createFilledPath } from '../artwork/pathNodes';
import { repeatPathData, transformPathData } from '../artwork/pathPlacement';
import { drawCircle, drawRect } from '../artwork/pathShapes';
import { createGroup, createText } from '../nodeBuilder';
import { type Template } from '../template';

const COBALT = '#1838E0';
const ORANGE = '#FF7A3D';
const INK = '#111114';

const MONO = {
  fontId: 'ibm-plex-mono',
  size: 17,
  lineHeight: 1.55,
  sizing: 'wrap',
  fill: INK,
} as const;
const LABEL = {
  fontId: 'ibm-plex-mono',
  size: 15,
  weight: 700,
  uppercase: true,
  letterSpacing: 0.06,
  fill: COBALT,
} as const;
const DISPLAY = { fontId: 'rubik', weight: 700, letterSpacing: -0.02, fill: WHITE } as const;

/** The grid has three columns of this width, at x = 60, 360 and 660. */
const COLUMN_WIDTH = 280;

const SPHERE = { x: 802, y: 202, scale: 0.5, rotation: 45 };

const DETAILS = [
  {
    label: 'Billed to',
    x: 60,
    y: 440,
    lines: ['Kestrel Cycle Works', 'Attn. Dana Whitlock', '210 Foundry Avenue'],
  },
  { label: 'Project', x: 360, y: 440, lines: ['Brand identity', 'and website', 'Order KC-118'] },
  { label: 'Dates', x: 660, y: 440, lines: ['Issued 3 March', 'Due 2 April', 'Terms: 30 days'] },
  {
    label: 'Pay by transfer',
    x: 60,
    y: 1232,
    lines: ['Raster Studio LLC', 'Account 0000 5550 0173', 'Reference 0264'],
  },
  {
    label: 'Questions',
    x: 360,
    y: 1232,
    lines: ['accounts@example.com', '(312) 555-0173', 'example.com/raster'],
  },
  {
    label: 'Studio',
    x: 660,
    y: 1232,
    lines: ['77 Printers Yard', 'Fourth floor', 'Chicago, Illinois'],
  },
];

const ITEMS = [
  'Strategy workshop, 2 days × $900 $1,800.00',
  'Logo and identity system, fixed fee $4,200.00',
  'Website design, 32 hours × $110 $3,520.00',
  'Shop signs, 6 layouts × $140 $840.00',
  'Print supervision, 4 hours × $110 $440.00',
];
const SUMMARY = ['Subtotal $10,800.00', 'Tax at 8% $864.00', 'Deposit paid −$3,000.00'];

function createBackdrop(): NodeData {
  return createGroup({ name: 'Backdrop', locked: true }, [
    createFilledPath('Header', COBALT, drawRect(-16, -16, 1032, 412)),
    createFilledPath('Sphere', ORANGE, drawCircle(SPHERE.x, SPHERE.y, 138)),
    createFilledPath('Halftone', COBALT, transformPathData(drawHalftoneDisc(), SPHERE)),
    createFilledPath(
      'Row stripes',
      createSolidPaint(COBALT, 0.07),
      repeatPathData(3, (index) => drawRect(-16, 654 + index * 100, 1032, 50)),
    ),
    createFilledPath('Table header', INK, drawRect(-16, 604, 1032, 50)),
    createFilledPath('Total band', ORANGE, drawRect(-16, 1076, 1032, 112)),
  ]);
}

function createDetail({ label, x, y, lines }: (typeof DETAILS)[number]): NodeData[] {
  return [
    createFilledPath(`${label} rule`, INK, drawRect(x, y, COLUMN_WIDTH, 1.5)),
    createText({ content: label, ...LABEL, x, y: y + 13, width: COLUMN_WIDTH }),
    createText({ content: lines.join('\n'), ...MONO, x, y: y + 40, width: COLUMN_WIDTH }),
  ];
}

function createTable(): NodeData[] {
  const prices = { ...MONO, size: 20, listStyle: 'price' } as const;
  return [
    createText({ content: 'Work', ...LABEL, x: 60, y: 619, width: 580, fill: WHITE }),
    createText({
      content: 'Amount',
      ...LABEL,
      x: 660,
      y: 619,
      width: COLUMN_WIDTH,
      fill: WHITE,
      align: 'right',
    }),
    createText({
      name: 'Items',
      content: ITEMS.join('\n'),
      ...prices,
      x: 60,
      y: 654,
      width: 880,
      lineHeight: 2.5,
    }),
    createText({
      name: 'Summary',
      content: SUMMARY.join('\n'),
      ...prices,
      x: 360,
      y: 942,
      width: 580,
      lineHeight: 1.6,
    }),
    createText({
      content: 'Total due',
      ...LABEL,
      x: 60,
      y: 1120,
      width: 460,
      size: 20,
      fill: INK,
    }),
    createText({
      name: 'Total',
      content: '$8,664.00',
      ...DISPLAY,
      x: 560,
      y: 1095,
      width: 380,
      fill: INK,
      size: 62,
      align: 'right',
    }),
  ];
}

export const studioInvoice: Template = {
  id: 'studio-invoice',
  name: 'Studio Invoice',
  category: 'invoice',
  tags: ['bill', 'freelance', 'business', 'swiss', 'bold', 'quote'],
  sizePreset: SIZE_PRESETS.flyerA4,
  background: WHITE,
  createNodes: () => [
    createBackdrop(),
    createText({
      content: 'Raster Studio',
      ...DISPLAY,
      x: 60,
      y: 56,
      width: COLUMN_WIDTH,
      size: 34,
    }),
    createText({ content: 'No. 0264', ...LABEL, x: 360, y: 67, width: 220, size: 20, fill: WHITE }),
    createText({
      content: 'Invoice',
      ...DISPLAY,
      x: 51,
      y: 204,
      width: 591,
      size: 162,
      lineHeight: 1,
    }),
    ...DETAILS.flatMap(createDetail),
    ...createTable(),
    createText({
      content: 'Thank you.',
      ...DISPLAY,
      x: 60,
      y: 962,
      width: 260,
      size: 44,
      fill: COBALT,
    }),
  ],
};
