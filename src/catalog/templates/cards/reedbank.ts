import { type GroupData } from '../../../document/nodeData';
import { SIZE_PRESETS } from '../../sizePresets';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import { repeatPathData } from '../artwork/pathPlacement';
import { drawCircle, drawRect } from '../artwork/pathShapes';
import { createCircle, createGroup, createRect, createText } from '../nodeBuilder';
import { type Template } from '../template';

const NAVY = '#10304A';
const TEAL = '#2BA8B8';
const DEEP_TEAL = '#176F86';
const ORANGE = '#F28A3C';
const PAPER = '#FCF8F1';

const PANEL_WIDTH = 400;
const TEXT_X = 466;
const TEXT_WIDTH = 474;
const CONTACT_Y = 336;
const CONTACT_SPACING = 72;
const ICON_RADIUS = 25;
const CONTACT_INDENT = 70;
/** Each icon is centered on the origin. */
const CONTACTS = [
  {
    name: 'Phone',
    content: '(415) 555-0127',
    pathData: 'M-5 -13H5Q8 -13 8 -10V10Q8 13 5 13H-5Q-8 13 -8 10V-10Q-8 -13 -5 -13ZM-2 8H2',
  },
  { name: 'Email', content: 'imogen@example.com', pathData: 'M-12 -9H12V9H-12ZM-12 -7L0 2L12 -7' },
  {
    name: 'Address',
    content: '8 Mill Wharf, Eastbank',
    pathData: `M0 14C-6 8 -10 3 -10 -3A10 10 0 0 1 10 -3C10 3 6 8 0 14Z${drawCircle(0, -3, 3.2)}`,
  },
];
const BRAND_TEXT = { x: 50, width: PANEL_WIDTH - 100, align: 'center' } as const;

export const reedbank: Template = {
  id: 'reedbank',
  name: 'Reedbank',
  category: 'card',
  tags: ['business card', 'contact', 'logo', 'studio', 'professional', 'geometric'],
  sizePreset: SIZE_PRESETS.businessCard,
  background: PAPER,
  createNodes: () => [
    createPanel(),
    applyPlacement(createLogo(), { x: PANEL_WIDTH / 2, y: 186 }),
    createText({
      ...BRAND_TEXT,
      content: 'Reedbank',
      y: 338,
      size: 56,
      fontId: 'bitter',
      weight: 700,
      fill: PAPER,
    }),
    createText({
      ...BRAND_TEXT,
      content: 'Interiors',
      y: 410,
      size: 28,
      weight: 600,
      uppercase: true,
      letterSpacing: 0.3,
      fill: ORANGE,
    }),
    createText({
      content: 'Imogen Hart',
      x: TEXT_X,
      y: 66,
      width: TEXT_WIDTH,
      size: 72,
      fontId: 'bitter',
      weight: 700,
      fill: NAVY,
    }),
    createText({
      content: 'Founder and lead designer',
      x: TEXT_X,
      y: 160,
      width: TEXT_WIDTH,
      size: 30,
      weight: 500,
      fill: DEEP_TEAL,
    }),
    createRect({ name: 'Accent rule', x: TEXT_X, y: 246, width: 72, height: 7, fill: ORANGE }),
    ...CONTACTS.flatMap(({ name, content, pathData }, index) => {
      const y = CONTACT_Y + index * CONTACT_SPACING;
      return [
        applyPlacement(createContactIcon(name, pathData), { x: TEXT_X + ICON_RADIUS, y }),
        createText({
          content,
          x: TEXT_X + CONTACT_INDENT,
          y: y - 18,
          width: TEXT_WIDTH - CONTACT_INDENT,
          size: 30,
          weight: 500,
          fill: NAVY,
        }),
      ];
    }),
  ],
};

function drawWaves(x: number, y: number): string {
  const crests = repeatPathData(10, () => 'q25 26 50 0');
  return `M${x} ${y}${crests}V612H${x}Z`;
}

function createPanel(): GroupData {
  return createGroup({ name: 'Panel', locked: true }, [
    createFilledPath('Ground', NAVY, drawRect(-40, -40, PANEL_WIDTH + 40, 652)),
    createFilledPath('Back waves', DEEP_TEAL, drawWaves(-100, 502)),
    createFilledPath('Front waves', TEAL, drawWaves(-100, 532)),
  ]);
}

function createContactIcon(name: string, pathData: string): GroupData {
  return createGroup({ name: `${name} icon` }, [
    createCircle({ name: 'Circle', centerX: 0, centerY: 0, radius: ICON_RADIUS, fill: NAVY }),
    createStrokedPath(name, PAPER, 2.6, pathData),
  ]);
}

function createLogo(): GroupData {
  return createGroup({ name: 'Logo' }, [
    createStrokedPath('Reed stems', PAPER, 3.5, 'M66 116Q62 80 72 40M90 99Q90 50 100 4'),
    createStrokedPath('Reed heads', ORANGE, 11, 'M67 64L72 38M95 30L101 0'),
    createStrokedPath('Ring', PAPER, 4, drawCircle(0, 0, 134)),
    applyPlacement(createKingfisher(), { x: -10, y: -10, scale: 0.8 }),
  ]);
}

function createKingfisher(): GroupData {
  return createGroup({ name: 'Kingfisher' }, [
    createFilledPath('Tail', DEEP_TEAL, 'M-56 70L-86 128H-52L-14 84Z'),
    createFilledPath('Breast', ORANGE, 'M-30 -52H70V-8A104 104 0 0 1 -34 96H-70Z'),
    createFilledPath('Beak', PAPER, 'M62 -76L146 -50H62Z'),
    createFilledPath('Head', TEAL, 'M-38 -48V-50A54 54 0 0 1 70 -50H20Z'),
    createFilledPath('Collar', PAPER, 'M-38 -50H22A34 30 0 0 1 -12 -20H-38Z'),
    createFilledPath('Wing', TEAL, 'M-38 -28C30 -28 50 96 -86 96C-70 50 -50 10 -38 -28Z'),
    createStrokedPath('Feathers', NAVY, 4, 'M-52 70Q-22 54 -14 24M-48 42Q-34 30 -30 12'),
    createFilledPath('Eye', NAVY, drawCircle(34, -72, 7.5)),
  ]);
}
