import { type NodeData } from '../../../document/nodeData';
import { SIZE_PRESETS } from '../../sizePresets';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import { mirrorPathData } from '../artwork/pathPlacement';
import { drawCircle, drawRect } from '../artwork/pathShapes';
import { createGroup, createText } from '../nodeBuilder';
import { type Template } from '../template';

const PAPER = '#FCF9F3';
const INK = '#211C1A';
const CLARET = '#8E2230';
const STONE = '#6A605A';

const MARGIN = { x: 80, width: 160 } as const;
const COLUMN = { x: 260, width: 660, fill: INK } as const;
const BODY = { ...COLUMN, fontId: 'bitter', size: 16, lineHeight: 1.6, sizing: 'wrap' } as const;
const LABEL = { size: 13, weight: 600, uppercase: true, letterSpacing: 0.14 } as const;

const ENTRIES = [
  {
    y: 466,
    title: 'Senior Editor',
    organization: 'The Tidewater Review, Boston',
    period: '2021 to present',
    results: [
      'Commission and edit 40 long-form features a year with a staff of six.',
      'Launched a weekend newsletter that grew to 180,000 readers.',
      'Edited a series on coastal housing that changed two state laws.',
    ],
  },
  {
    y: 640,
    title: 'Features Editor',
    organization: 'Field & Fable Magazine, Chicago',
    period: '2017 to 2021',
    results: [
      'Planned ten issues a year and managed a $420,000 budget.',
      'Built a network of 70 freelance writers and photographers.',
      'Led a redesign that raised subscriptions by a third.',
    ],
  },
  {
    y: 814,
    title: 'Staff Writer',
    organization: 'The Lakeshore Courier, Milwaukee',
    period: '2014 to 2017',
    results: [
      'Reported more than 300 stories on schools, transit and city hall.',
      'Wrote the fact-checking guide that the newsroom still uses.',
    ],
  },
  {
    y: 984,
    title: 'BA, English and Journalism',
    organization: 'Wrenfield University',
    period: '2010 to 2014',
    results: ['Editor in chief of the student newspaper for two years.'],
  },
];

const SECTIONS = [
  { title: 'Experience', y: 446 },
  { title: 'Education', y: 964 },
  { title: 'Skills', y: 1110 },
];

function createBookmark(): NodeData {
  const nib =
    'M0 168C6 144 16 128 28 116C20 102 17 90 17 76H-17C-17 90 -20 102 -28 116C-16 128 -6 144 0 168Z';
  const bookmark = createGroup({ name: 'Bookmark' }, [
    createFilledPath('Ribbon', CLARET, 'M-52 -16H52V232L0 200L-52 232Z'),
    createStrokedPath('Stitching', PAPER, 0.8, 'M-44 -16V217L0 190L44 217V-16'),
    createFilledPath('Pen nib', PAPER, nib + drawRect(-21, 62, 42, 10)),
    createStrokedPath(
      'Engraving',
      CLARET,
      1.6,
      `M0 168V119${drawCircle(0, 114, 4.5)}${mirrorPathData('M10 84Q11 102 19 115Q12 123 7 133')}`,
    ),
  ]);
  return applyPlacement(bookmark, { x: 868 });
}

function createSectionHeading({ title, y }: (typeof SECTIONS)[number]): NodeData[] {
  return [
    createFilledPath(`${title} rule`, INK, drawRect(MARGIN.x, y, 840, 1)),
    createText({
      content: title,
      ...MARGIN,
      y: y + 18,
      size: 25,
      fontId: 'playfair-display',
      italic: true,
      fill: CLARET,
    }),
  ];
}

function createEntry({
  y,
  title,
  organization,
  period,
  results,
}: (typeof ENTRIES)[number]): NodeData[] {
  return [
    createText({
      content: title,
      ...COLUMN,
      y,
      width: 470,
      size: 23,
      fontId: 'playfair-display',
      weight: 700,
    }),
    createText({
      content: period,
      ...LABEL,
      x: 740,
      y: y + 9,
      width: 180,
      align: 'right',
      fill: STONE,
    }),
    createText({
      content: organization,
      ...COLUMN,
      y: y + 32,
      size: 16,
      fontId: 'bitter',
      italic: true,
      fill: CLARET,
    }),
    createText({ content: results.join('\n'), ...BODY, y: y + 61, listStyle: 'bullet' }),
  ];
}

export const editorialResume: Template = {
  id: 'editorial-resume',
  name: 'Editorial Resume',
  category: 'resume',
  tags: ['cv', 'job', 'classic', 'minimal', 'writer'],
  sizePreset: SIZE_PRESETS.flyerLetter,
  background: PAPER,
  createNodes: () => [
    createBookmark(),
    createText({
      content: 'Editor and writer',
      ...LABEL,
      x: 80,
      y: 76,
      width: 700,
      size: 16,
      letterSpacing: 0.3,
      fill: CLARET,
    }),
    createText({
      name: 'Name',
      content: 'Julian Ashworth',
      x: 80,
      y: 98,
      width: 700,
      size: 90,
      fontId: 'playfair-display',
      letterSpacing: -0.02,
      fill: INK,
    }),
    createText({
      content: 'julian@example.com  ·  (617) 555-0119  ·  example.com/julian  ·  Boston',
      x: 80,
      y: 220,
      width: 700,
      size: 16,
      weight: 500,
      letterSpacing: 0.03,
      fill: STONE,
    }),
    createFilledPath('Masthead rule', INK, drawRect(80, 270, 840, 4) + drawRect(80, 278, 840, 1)),
    createText({
      content:
        'An editor with a reporter’s instincts and more than a decade in newsrooms. I find the story inside a difficult draft, bring out the best in writers, and deliver work that readers finish, share and remember.',
      ...BODY,
      x: 80,
      y: 311,
      width: 840,
      size: 23,
      fontId: 'playfair-display',
      italic: true,
      lineHeight: 1.4,
    }),
    ...SECTIONS.flatMap(createSectionHeading),
    ...ENTRIES.flatMap(createEntry),
    ...[
      'Structural editing\nCommissioning\nFact-checking',
      'Audience strategy\nNewsletters\nPodcast scripts',
      'Team leadership\nBudget planning\nFluent Italian',
    ].map((content, index) =>
      createText({
        content,
        ...BODY,
        x: COLUMN.x + index * 226,
        y: 1133,
        width: 208,
        listStyle: 'bullet',
      }),
    ),
  ],
};
