import { type Artwork } from '../../../document/artwork';
import { type NodeData } from '../../../document/nodeData';
import { createSolidPaint, WHITE, type Color } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import { mirrorPathData, transformPathData } from '../artwork/pathPlacement';
import { drawArch, drawCircle, drawEllipse, drawRect } from '../artwork/pathShapes';
import { drawWavyCircle } from '../artwork/polarCurve';
import { createArtwork, createGroup, createPhotoFrame, createText } from '../nodeBuilder';
import { type Template } from '../template';

const PETROL = '#143C47';
const RUST = '#B9482A';
const PEACH = '#F8C9A4';
const INK = '#22252B';
const SKIN = '#B8754C';
const SKIN_SHADOW = '#965836';

const SIDEBAR = { x: 52, width: 240, fill: WHITE } as const;
const MAIN = { x: 396, width: 548, fill: INK } as const;
const BODY = { fontId: 'noto-sans', size: 16, lineHeight: 1.55, sizing: 'wrap' } as const;
const HEADING = { size: 17, weight: 700, uppercase: true, letterSpacing: 0.18 } as const;
const FIRST_JOB_TOP = 520;
const JOB_HEIGHT = 222;

const SIDEBAR_SECTIONS = [
  {
    title: 'Contact',
    y: 462,
    listStyle: 'none',
    lines: ['naomi@example.com', '(503) 555-0142', 'example.com/naomi', 'Portland, Oregon'],
  },
  {
    title: 'Skills',
    y: 697,
    listStyle: 'bullet',
    lines: [
      'User research',
      'Interaction design',
      'Design systems',
      'Accessibility audits',
      'Rapid prototyping',
      'Workshop facilitation',
    ],
  },
  {
    title: 'Languages',
    y: 991,
    listStyle: 'none',
    lines: ['English, native', 'Spanish, fluent', 'French, conversational'],
  },
  {
    title: 'Volunteering',
    y: 1196,
    listStyle: 'none',
    lines: [
      'Mentor, Rose City Code Club',
      'Host, Open Design Evenings',
      'Repairer, Eastside Bike Co-op',
    ],
  },
] as const;

const JOBS = [
  {
    role: 'Lead Product Designer',
    employer: 'Harborlight Health · 2022 to present',
    results: [
      'Redesigned appointment booking for 1.2 million patients, cutting missed visits by 23%.',
      'Built a design system that nine product teams share.',
      'Hired and coached a team of five designers.',
    ],
  },
  {
    role: 'Product Designer',
    employer: 'Pennywell Savings · 2019 to 2022',
    results: [
      'Shortened account opening from twelve minutes to four, which doubled completed sign-ups.',
      'Ran 80 customer interviews to shape the roadmap.',
      'Made every screen work with a screen reader.',
    ],
  },
  {
    role: 'Junior Designer',
    employer: 'Studio Tamarack · 2017 to 2019',
    results: [
      'Designed websites and apps for fourteen clients in education, travel and the arts.',
      'Introduced weekly usability tests to the studio.',
      'Drew a library of 300 icons that is still in use.',
    ],
  },
];

function createPortrait(): Artwork {
  const mirrorHalf = (pathData: string) => mirrorPathData(pathData, 120);
  return createArtwork({ width: 240, height: 320 }, [
    { fill: PEACH, pathData: drawRect(0, 0, 240, 320) },
    { fill: INK, pathData: transformPathData(drawWavyCircle(86, 92, 15), { x: 120, y: 132 }) },
    { fill: RUST, pathData: 'M14 320C16 268 44 250 98 238H142C196 250 224 268 226 320Z' },
    { fill: WHITE, pathData: 'M94 240H146L142 320H98Z' },
    { fill: SKIN, pathData: 'M102 196H138V230L146 242C140 274 100 274 94 242L102 230Z' },
    { fill: SKIN_SHADOW, pathData: 'M102 196H138V218Q120 236 102 226Z' },
    {
      fill: createSolidPaint(INK, 0.22),
      pathData: mirrorHalf('M95 238L68 262L80 274L72 284L98 320Z'),
    },
    { fill: SKIN_SHADOW, pathData: mirrorHalf(drawEllipse(72, 160, 9, 13)) },
    {
      fill: SKIN,
      pathData:
        'M73 146C76 126 96 120 106 98C122 116 162 116 167 146C169 190 148 215 120 215S71 190 73 146Z',
    },
    {
      fill: PEACH,
      fillRule: 'evenodd',
      pathData: mirrorHalf(drawCircle(70, 184, 13) + drawCircle(70, 184, 9.5)),
    },
    { fill: createSolidPaint(RUST, 0.45), pathData: mirrorHalf(drawEllipse(91, 175, 10, 7)) },
    {
      fill: INK,
      pathData: mirrorHalf(
        `${drawEllipse(100, 156, 4.5, 5.5)}M88 143Q99 134 111 141Q99 139 88 143Z`,
      ),
    },
    { fill: SKIN_SHADOW, pathData: 'M112 173Q120 178 128 173Q120 185 112 173Z' },
    { fill: RUST, pathData: 'M102 186Q120 188 138 186C132 207 108 207 102 186Z' },
    { fill: WHITE, pathData: 'M106 188.5Q120 191 134 188.5C128 198 112 198 106 188.5Z' },
  ]);
}

function createSidebar(): NodeData[] {
  return [
    createGroup({ name: 'Backdrop', locked: true }, [
      createFilledPath('Header', createSolidPaint(PEACH, 0.3), drawRect(330, -16, 686, 430)),
      createFilledPath('Sidebar', PETROL, drawRect(-16, -16, 360, 1447)),
    ]),
    createPhotoFrame({
      name: 'Portrait',
      x: 52,
      y: 64,
      width: 240,
      height: 320,
      pathData: drawArch(0, 0, 240, 320),
      placeholder: createPortrait(),
    }),
    ...SIDEBAR_SECTIONS.flatMap(({ title, y, listStyle, lines }) => [
      ...createHeading(title, y, { ...SIDEBAR, fill: PEACH }),
      createText({
        content: lines.join('\n'),
        ...SIDEBAR,
        ...BODY,
        y: y + 54,
        lineHeight: 1.85,
        listStyle,
      }),
    ]),
  ];
}

function createHeading(
  title: string,
  y: number,
  column: { x: number; width: number; fill: Color },
): NodeData[] {
  return [
    createText({ content: title, ...column, ...HEADING, y }),
    createFilledPath(
      `${title} rule`,
      createSolidPaint(column.fill, 0.4),
      drawRect(column.x, y + 33, column.width, 1.5),
    ),
  ];
}

function createEntryTitle(title: string, subtitle: string, x: number, y: number): NodeData[] {
  const column = { x, width: MAIN.x + MAIN.width - x };
  return [
    createText({ content: title, ...column, y, size: 21, weight: 700, fill: PETROL }),
    createText({
      content: subtitle,
      ...column,
      y: y + 30,
      size: 16,
      fontId: 'noto-sans',
      weight: 700,
      fill: RUST,
    }),
  ];
}

function createJob({ role, employer, results }: (typeof JOBS)[number], index: number): NodeData[] {
  const y = FIRST_JOB_TOP + index * JOB_HEIGHT;
  return [
    createGroup({ name: 'Timeline marker' }, [
      createStrokedPath('Line', PEACH, 2, `M403 ${y + 30}v${JOB_HEIGHT - 82}`),
      createFilledPath('Dot', RUST, drawCircle(403, y + 13, 7)),
    ]),
    ...createEntryTitle(role, employer, 428, y),
    createText({
      content: results.join('\n'),
      ...MAIN,
      ...BODY,
      x: 428,
      y: y + 62,
      width: 516,
      size: 17,
      lineHeight: 1.65,
      listStyle: 'bullet',
    }),
  ];
}

export const sidebarResume: Template = {
  id: 'sidebar-resume',
  name: 'Portrait Resume',
  category: 'resume',
  tags: ['cv', 'job', 'photo', 'two column', 'modern'],
  sizePreset: SIZE_PRESETS.flyerA4,
  background: WHITE,
  createNodes: () => [
    ...createSidebar(),
    createText({
      name: 'Name',
      content: 'Naomi\nCastellan',
      ...MAIN,
      x: 392,
      y: 60,
      size: 80,
      weight: 800,
      letterSpacing: -0.025,
      lineHeight: 1,
      fill: PETROL,
    }),
    createText({
      content: 'Lead product designer',
      ...MAIN,
      ...HEADING,
      y: 236,
      size: 20,
      fill: RUST,
    }),
    createText({
      content:
        'I turn complicated services into products that people use with confidence. I have led research and design in health and finance, and I build teams that test early and ship often.',
      ...MAIN,
      ...BODY,
      y: 284,
      size: 17.5,
    }),
    ...createHeading('Experience', 462, { ...MAIN, fill: PETROL }),
    ...JOBS.flatMap(createJob),
    ...createHeading('Education', 1196, { ...MAIN, fill: PETROL }),
    ...createEntryTitle(
      'BFA, Interaction Design',
      'Alder College of Art · 2013 to 2017',
      MAIN.x,
      1252,
    ),
    createText({
      content: 'Graduated with honors. Thesis on wayfinding in hospitals.',
      ...MAIN,
      ...BODY,
      y: 1310,
      size: 17,
    }),
  ],
};
