import { type NodeData } from '../../../document/nodeData';
import { SIZE_PRESETS } from '../../sizePresets';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createOutlinedPath, createStrokedPath } from '../artwork/pathNodes';
import {
  copyPathData,
  mirrorPathData,
  repeatPathData,
  transformPathData,
} from '../artwork/pathPlacement';
import { drawCircle, drawEllipse, drawRect } from '../artwork/pathShapes';
import { createCircle, createGroup, createRect, createText } from '../nodeBuilder';
import { createStroke } from '../paintBuilder';
import { type Template } from '../template';

const NAVY = '#14213D';
const RED = '#C42F17';
const TEAL = '#2A7F84';
const YELLOW = '#F2B134';
const CREAM = '#F3EAD8';

const KEY_WIDTH = 70;

const DETAILS = [
  { x: 80, label: 'When', value: 'Fri 12 March', note: '8 pm till late' },
  { x: 360, label: 'Where', value: 'The Blue Room', note: '14 Canal Street' },
  { x: 662, label: 'Tickets', value: '$18 at the door', note: 'Students $10' },
];

function createRecord(): NodeData {
  return createGroup({ name: 'Record' }, [
    createRect({ name: 'Sleeve', x: 80, y: 80, width: 280, height: 280, fill: NAVY }),
    createCircle({ name: 'Disc', centerX: 220, centerY: 220, radius: 110, fill: CREAM }),
    createCircle({ name: 'Label', centerX: 220, centerY: 220, radius: 37, fill: RED }),
    createStrokedPath(
      'Grooves',
      NAVY,
      2,
      repeatPathData(5, (index) => drawCircle(220, 220, 52 + index * 11)),
    ),
    createFilledPath('Spindle hole', CREAM, drawCircle(220, 220, 6)),
  ]);
}

function createNotes(): NodeData {
  return createGroup({ name: 'Notes' }, [
    createFilledPath('Tile', TEAL, drawRect(360, 80, 280, 280)),
    createFilledPath('Red quarter', RED, 'M360 80A280 280 0 0 1 640 360H360Z'),
    createFilledPath('Stems', CREAM, 'M440 190L540 168V286H531V198L449 216V306H440Z'),
    createFilledPath(
      'Heads',
      CREAM,
      copyPathData(drawEllipse(0, 0, 27, 20), [
        { x: 423, y: 308, rotation: -22 },
        { x: 514, y: 288, rotation: -22 },
      ]),
    ),
  ]);
}

function createSaxophone(): NodeData {
  const bell = transformPathData(drawEllipse(0, 0, 48, 15), { x: 203, y: 136, rotation: 24 });
  const saxophone = createGroup({ name: 'Saxophone' }, [
    createFilledPath('Tile', YELLOW, drawRect(0, 0, 280, 280)),
    createFilledPath('Mouthpiece', RED, 'M28 38L56 28V42H28Z'),
    createFilledPath(
      'Body',
      NAVY,
      'M56 28H78C104 28 116 44 119 68L134 192C137 216 170 214 171 190C172 164 168 140 159 117L247 156C226 164 218 178 216 198C210 276 92 276 90 196L94 70C94 52 90 42 76 42H56Z',
    ),
    createOutlinedPath('Bell', RED, createStroke(NAVY, 6), bell),
    createFilledPath(
      'Keys',
      CREAM,
      repeatPathData(5, (index) => drawCircle(107.5 + index, 88 + index * 23, 5.5 + index * 0.8)),
    ),
    createStrokedPath('Bow bands', YELLOW, 3, 'M96 226L138 204M170 200L212 216M92 66H120'),
  ]);
  return applyPlacement(saxophone, { x: 640, y: 80 });
}

function createPianoKeys(): NodeData {
  const createKeyRect = (name: string, index: number, width: number, height: number) =>
    createRect({ name, x: 360 + index * KEY_WIDTH - width / 2, y: 360, width, height, fill: NAVY });
  return createGroup({ name: 'Piano keys' }, [
    createRect({ name: 'White keys', x: 360, y: 360, width: 560, height: 280, fill: '#FFFAF0' }),
    ...[1, 2, 3, 4, 5, 6, 7].map((index) => createKeyRect('Key gap', index, 4, 280)),
    ...[1, 2, 4, 5, 6].map((index) => createKeyRect('Black key', index, 44, 174)),
  ]);
}

function createDoubleBass(): NodeData {
  return createGroup({ name: 'Double bass' }, [
    createFilledPath('Teal quarter', TEAL, 'M80 360H360V640A280 280 0 0 1 80 360Z'),
    createStrokedPath(
      'Sound holes',
      NAVY,
      9,
      mirrorPathData('M216 404C192 384 196 430 200 452C204 476 208 520 182 502', 254),
    ),
    createFilledPath(
      'Sound hole eyes',
      NAVY,
      mirrorPathData(drawCircle(215, 409, 9) + drawCircle(182, 496, 10), 254),
    ),
    createFilledPath('Tailpiece', NAVY, 'M226 530H282L266 600H242Z'),
    createFilledPath('Bridge', YELLOW, drawRect(218, 464, 72, 12)),
    createFilledPath(
      'Strings',
      CREAM,
      repeatPathData(4, (index) => drawRect(234.5 + index * 12, 360, 3, 184)),
    ),
  ]);
}

export const jazzNight: Template = {
  id: 'jazz-night',
  name: 'Jazz night',
  category: 'poster',
  tags: ['concert', 'music', 'piano', 'club', 'geometric'],
  sizePreset: SIZE_PRESETS.posterA3,
  background: CREAM,
  createNodes: () => [
    createRecord(),
    createNotes(),
    createSaxophone(),
    createDoubleBass(),
    createPianoKeys(),
    createText({
      content: 'jazz',
      x: 104,
      y: 668,
      width: 536,
      size: 264,
      weight: 800,
      letterSpacing: -0.015,
      lineHeight: 1,
      fill: NAVY,
    }),
    createText({
      content: 'after dark',
      x: 80,
      y: 946,
      width: 840,
      size: 196,
      fontId: 'playfair-display',
      italic: true,
      lineHeight: 1,
      fill: RED,
    }),
    createText({
      content: 'Live, with the\nNina Okoro\nQuartet',
      x: 662,
      y: 769,
      width: 258,
      size: 36,
      weight: 700,
      lineHeight: 1.25,
      fill: NAVY,
    }),
    createRect({ name: 'Rule', x: 80, y: 1194, width: 840, height: 5, fill: NAVY }),
    ...DETAILS.flatMap(({ x, label, value, note }) => [
      createText({
        content: label,
        x,
        y: 1228,
        width: 258,
        size: 19,
        weight: 700,
        uppercase: true,
        letterSpacing: 0.18,
        fill: RED,
      }),
      createText({ content: value, x, y: 1263, width: 258, size: 31, weight: 700, fill: NAVY }),
      createText({ content: note, x, y: 1306, width: 258, size: 26, weight: 500, fill: NAVY }),
    ]),
  ],
};
