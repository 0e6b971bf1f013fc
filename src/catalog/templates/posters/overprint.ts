import { type NodeData } from '../../../document/nodeData';
import { SIZE_PRESETS } from '../../sizePresets';
import { drawHalftoneDisc } from '../artwork/halftone';
import { createFilledPath } from '../artwork/pathNodes';
import { repeatPathData, transformPathData } from '../artwork/pathPlacement';
import { drawCircle, drawRect } from '../artwork/pathShapes';
import { createGroup, createPath, createText } from '../nodeBuilder';
import { type Template } from '../template';

const PAPER = '#F6F4EE';
const BLACK = '#16161A';
const BLUE = '#0A58DC';
const PINK = '#FF5C9E';
const YELLOW = '#FFE01A';

const MARGIN = 56;
const COLUMN_WIDTH = 204;
const COLUMN_STEP = 228;

const BODY = { fontId: 'noto-sans', size: 21, lineHeight: 1.3, fill: BLACK } as const;
const HEADLINE = {
  ...BODY,
  size: 390,
  weight: 700,
  letterSpacing: -0.05,
  lineHeight: 0.8,
  fill: BLUE,
  blendMode: 'multiply',
} as const;

const COLUMNS = [
  { heading: 'Exhibition', body: '6 March to 28 June\nTuesday to Sunday\n10.00 to 18.00' },
  { heading: 'Opening lecture', body: 'Mirjam Aebli\nThe grid and the ink\n5 March, 19.00' },
  { heading: 'Halle Nord', body: 'Museum of Design\n48 Foundry Street\nSecond floor' },
  { heading: 'Admission', body: 'Adults $12\nStudents free\nexample.com/print' },
];

function getColumnX(index: number): number {
  return MARGIN + index * COLUMN_STEP;
}

/** Returns concentric circles whose even-odd fill is rings that thicken toward the center. */
function drawRings(x: number, y: number): string {
  return repeatPathData(9, (index) => {
    const radius = 400 - index * 42;
    return drawCircle(x, y, radius) + drawCircle(x, y, radius - 12 - index * 3);
  });
}

function createInks(): NodeData {
  const ink = { blendMode: 'multiply', fillRule: 'evenodd' } as const;
  const halftone = transformPathData(drawHalftoneDisc(), { x: 250, y: 230, rotation: 135 });
  return createGroup({ name: 'Inks', locked: true }, [
    createPath({ ...ink, name: 'Yellow disc', fill: YELLOW, pathData: drawCircle(390, 500, 334) }),
    createPath({ ...ink, name: 'Pink rings', fill: PINK, pathData: drawRings(740, 640) }),
    createPath({ ...ink, name: 'Blue halftone', fill: BLUE, pathData: halftone }),
  ]);
}

export const overprint: Template = {
  id: 'overprint',
  name: 'Design exhibition',
  category: 'poster',
  tags: ['swiss', 'grid', 'museum', 'lecture', 'art', 'typography', 'modern'],
  sizePreset: SIZE_PRESETS.posterA2,
  background: PAPER,
  createNodes: () => [
    createInks(),
    createFilledPath(
      'Column rules',
      BLACK,
      repeatPathData(COLUMNS.length, (index) => drawRect(getColumnX(index), 1228, COLUMN_WIDTH, 4)),
    ),
    createText({
      ...BODY,
      content: 'Sixty years\nof the Swiss\nposter',
      x: getColumnX(3),
      y: 54,
      width: COLUMN_WIDTH,
      size: 35,
      weight: 700,
      lineHeight: 1.08,
      letterSpacing: -0.02,
    }),
    createText({ ...HEADLINE, content: 'over', x: 40, y: 480, width: 904 }),
    createText({ ...HEADLINE, content: 'print', x: 28, y: 796, width: 916 }),
    ...COLUMNS.flatMap(({ heading, body }, index) => {
      const column = { ...BODY, x: getColumnX(index), width: COLUMN_WIDTH };
      return [
        createText({ ...column, content: heading, y: 1244, weight: 700 }),
        createText({ ...column, content: body, y: 1274, sizing: 'wrap' }),
      ];
    }),
  ],
};
