import { type NodeData } from '../../../document/nodeData';
import { createSolidPaint, WHITE } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { createFilledPath } from '../artwork/pathNodes';
import { repeatPathData } from '../artwork/pathPlacement';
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
const DISPLAY = { fontId: 'rubik', weight: 700, letterSpacing: -0.04, fill: WHITE } as const;

/** The grid has three columns of this width, at x = 60, 360 and 660. */
const COLUMN_WIDTH = 280;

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
    y: 1244,
    lines: ['Raster Studio LLC', 'Account 0000 5550 0173', 'Reference 0264'],
  },
  {
    label: 'Questions',
    x: 360,
    y: 1244,
    lines: ['accounts@example.com', '(312) 555-0173', 'example.com/raster'],
  },
  {
    label: 'Studio',
    x: 660,
    y: 1244,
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

/** Returns a square of dots in the third column, which grow toward its top right corner. */
function drawHalftone(): string {
  return repeatPathData(7, (rowIndex) =>
    repeatPathData(7, (columnIndex) =>
      drawCircle(680 + columnIndex * 40, 80 + rowIndex * 40, 12 + (columnIndex - rowIndex) * 1.35),
    ),
  );
}

function createBackdrop(): NodeData {
  return createGroup({ name: 'Backdrop', locked: true }, [
    createFilledPath('Header', COBALT, drawRect(-16, -16, 1032, 412)),
    createFilledPath('Halftone', ORANGE, drawHalftone()),
    createFilledPath(
      'Row rules',
      createSolidPaint(INK, 0.16),
      repeatPathData(5, (index) => drawRect(60, 704 + index * 50, 880, 1)),
    ),
    createFilledPath('Total band', INK, drawRect(336, 1096, 680, 104)),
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
    createFilledPath('Table rules', INK, drawRect(60, 648, 880, 6) + drawRect(360, 954, 580, 1.5)),
    createText({ content: 'Work', ...LABEL, x: 60, y: 618, width: 580 }),
    createText({
      content: 'Amount',
      ...LABEL,
      x: 660,
      y: 618,
      width: COLUMN_WIDTH,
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
      y: 966,
      width: 580,
      lineHeight: 1.6,
    }),
    createText({
      content: 'Total due',
      ...LABEL,
      x: 360,
      y: 1136,
      width: 180,
      size: 20,
      fill: WHITE,
    }),
    createText({
      name: 'Total',
      content: '$8,664.00',
      ...DISPLAY,
      x: 560,
      y: 1111,
      width: 380,
      size: 62,
      letterSpacing: -0.02,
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
      letterSpacing: -0.02,
    }),
    createText({ content: 'No. 0264', ...LABEL, x: 360, y: 67, width: 220, size: 20, fill: WHITE }),
    createText({
      content: 'Invoice',
      ...DISPLAY,
      x: 49,
      y: 195,
      width: 591,
      size: 172,
      lineHeight: 1,
    }),
    ...DETAILS.flatMap(createDetail),
    ...createTable(),
    createText({
      content: 'Thank\nyou.',
      ...DISPLAY,
      x: 60,
      y: 1091,
      width: 250,
      size: 56,
      lineHeight: 0.95,
      fill: COBALT,
    }),
  ],
};
