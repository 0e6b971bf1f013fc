import { type Artwork } from '../../../document/artwork';
import { createSolidPaint, type Color } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { createFilledPath } from '../artwork/pathNodes';
import { copyPathData, mirrorPathData, repeatPathData } from '../artwork/pathPlacement';
import { drawCircle, drawEllipse, drawRect } from '../artwork/pathShapes';
import { createArtwork, createGroup, createPhotoFrame, createText } from '../nodeBuilder';
import { type Template } from '../template';

const RED = '#D32A1E';
const CREAM = '#FFF9EF';
const CHARCOAL = '#26201F';
const GINGER = '#F5A04A';
const RUSSET = '#D9742A';
const SKY = '#BFE3E0';
const TEAL = '#2A8587';
const YELLOW = '#FFD84D';
const PINK = '#F4978E';

const FRAME = { x: 56, y: 290, width: 560, height: 680 };
const CAT_AXIS_X = 280;

const BODY = { fontId: 'rubik', x: 652, width: 292, size: 26, fill: CHARCOAL } as const;
const BANNER = { ...BODY, x: 56, width: 888, weight: 900, align: 'center', fill: CREAM } as const;

const FACTS = [
  { label: 'Looks like', value: 'Ginger tabby, white chest and paws, red collar with a bell' },
  { label: 'Last seen', value: 'Monday evening, near Alder Road and the school garden' },
  {
    label: 'Please check',
    value: 'Garages and sheds. Mango is shy, so please don’t chase her.',
  },
];

function createSymmetricLayer(fill: Color, leftHalf: string) {
  return { fill, pathData: mirrorPathData(leftHalf, CAT_AXIS_X) };
}

function createBodyLayers() {
  return [
    {
      fill: GINGER,
      pathData:
        'M380 610C470 620 520 560 505 480C498 440 474 420 482 385C488 353 440 343 432 378C420 430 454 455 458 495C462 545 430 565 380 560Z',
    },
    {
      fill: RUSSET,
      pathData:
        'M430 408L481 402L485 424L436 432ZM450 464L497 453L504 476L457 486ZM457 520L507 532L500 556L449 539Z',
    },
    {
      fill: GINGER,
      pathData:
        'M195 300C160 380 125 470 135 550C140 600 170 622 220 622H340C390 622 420 600 425 550C435 470 400 380 365 300Z',
    },
    createSymmetricLayer(
      RUSSET,
      'M163 380Q190 390 204 412Q178 408 154 406ZM146 432Q178 440 196 464Q166 460 139 460ZM135 490Q164 494 184 516Q158 514 134 518ZM196 480Q216 540 214 604H204Q206 540 196 480Z',
    ),
    { fill: RUSSET, pathData: 'M280 490Q292 560 286 620H274Q268 560 280 490Z' },
    {
      fill: CREAM,
      pathData:
        'M215 330C208 380 220 420 238 452L246 440C254 472 266 496 280 514C294 496 306 472 314 440L322 452C340 420 352 380 345 330Z',
    },
    createSymmetricLayer(
      CREAM,
      'M202 616C202 574 276 574 276 616Q276 634 239 634Q202 634 202 616ZM134 610C134 578 196 578 198 606Q200 626 166 626Q134 626 134 610Z',
    ),
    createSymmetricLayer(
      PINK,
      drawEllipse(227, 622, 2, 10) +
        drawEllipse(251, 622, 2, 10) +
        drawEllipse(155, 615, 2, 9) +
        drawEllipse(175, 615, 2, 9),
    ),
    { fill: RED, pathData: 'M188 312H372L380 334Q280 392 180 334Z' },
    { fill: YELLOW, pathData: drawCircle(280, 380, 21) },
    { fill: RUSSET, pathData: drawCircle(280, 383, 5) + drawRect(278, 383, 4, 18) },
  ];
}

function createHeadLayers() {
  return [
    createSymmetricLayer(
      RUSSET,
      'M140 180C122 130 122 80 136 48C140 40 148 40 156 44C192 62 222 88 240 116Z',
    ),
    createSymmetricLayer(PINK, 'M156 156C146 126 144 96 152 70C178 84 198 102 212 124Z'),
    {
      fill: GINGER,
      pathData:
        'M280 96C370 96 428 150 436 220L452 240L434 244L444 266L422 268C398 316 345 338 280 338C215 338 162 316 138 268L116 266L126 244L108 240L124 220C132 150 190 96 280 96Z',
    },
    { fill: RUSSET, pathData: 'M268 96H292Q290 140 280 166Q270 140 268 96Z' },
    createSymmetricLayer(
      RUSSET,
      'M230 102L252 98Q256 126 250 148Q236 128 230 102ZM130 194Q150 198 164 212Q144 214 125 214Z',
    ),
    {
      fill: CREAM,
      pathData:
        'M280 196C290 240 350 250 350 290C350 322 315 338 280 338C245 338 210 322 210 290C210 250 270 240 280 196Z',
    },
    createSymmetricLayer(CHARCOAL, drawCircle(212, 208, 35)),
    createSymmetricLayer(YELLOW, drawCircle(212, 211, 30)),
    createSymmetricLayer(CHARCOAL, drawCircle(215, 207, 25)),
    {
      fill: CREAM,
      pathData: copyPathData(drawCircle(0, 0, 9) + drawCircle(18, 20, 4), [
        { x: 206, y: 197 },
        { x: 336, y: 197 },
      ]),
    },
    createSymmetricLayer(
      CHARCOAL,
      'M280 264V284C272 302 246 302 239 284L243 282C250 296 272 296 278 280V264Z',
    ),
    {
      fill: PINK,
      pathData: 'M262 250Q280 242 298 250C302 258 288 272 280 272C272 272 258 258 262 250Z',
    },
    createSymmetricLayer(
      CHARCOAL,
      'M206 270Q140 250 72 262Q140 254 206 274ZM204 284Q140 278 78 300Q140 282 204 288ZM208 298Q152 304 104 336Q152 308 208 302Z',
    ),
  ];
}

function createCatPortrait(): Artwork {
  const pawPrint =
    'M0 -6C12 -6 24 16 12 19Q0 15 -12 19C-24 16 -12 -6 0 -6Z' +
    mirrorPathData(drawEllipse(8, -19, 6, 8) + drawEllipse(21, -7, 5, 7));
  const pawPrints = copyPathData(pawPrint, [
    { x: 56, y: 500, rotation: -14 },
    { x: 84, y: 420, rotation: 10 },
    { x: 500, y: 160, rotation: 18 },
    { x: 488, y: 70, rotation: -10 },
    { x: 58, y: 110, rotation: -20 },
  ]);
  return createArtwork(FRAME, [
    { fill: SKY, pathData: drawRect(0, 0, FRAME.width, FRAME.height) },
    { fill: createSolidPaint(TEAL, 0.25), pathData: pawPrints },
    { fill: TEAL, pathData: 'M0 590Q280 540 560 590V680H0Z' },
    { fill: createSolidPaint(CHARCOAL, 0.25), pathData: drawEllipse(290, 626, 196, 22) },
    ...createBodyLayers(),
    ...createHeadLayers(),
  ]);
}

export const lostCat: Template = {
  id: 'lost-cat',
  name: 'Lost pet',
  category: 'flyer',
  tags: ['missing', 'cat', 'dog', 'found', 'reward', 'notice', 'photo'],
  sizePreset: SIZE_PRESETS.flyerLetter,
  background: CREAM,
  createNodes: () => [
    createGroup({ name: 'Bands', locked: true }, [
      createFilledPath('Header', RED, drawRect(-16, -16, 1032, 266)),
      createFilledPath('Footer', CHARCOAL, drawRect(-16, 1070, 1032, 240)),
      createFilledPath('Reward band', YELLOW, drawRect(-16, 1006, 1032, 76)),
    ]),
    createPhotoFrame({
      name: 'Pet photo',
      ...FRAME,
      cornerRadius: 28,
      placeholder: createCatPortrait(),
    }),
    createText({
      ...BANNER,
      content: 'Lost cat',
      y: 40,
      size: 176,
      letterSpacing: 0.02,
      lineHeight: 1,
      uppercase: true,
    }),
    createText({ ...BODY, content: 'Have you seen', y: 290, size: 32, weight: 500 }),
    createText({ ...BODY, content: 'Mango?', y: 328, size: 76, weight: 900 }),
    createFilledPath(
      'Dividers',
      CHARCOAL,
      repeatPathData(FACTS.length, (index) => drawRect(BODY.x, 444 + index * 182, BODY.width, 2)),
    ),
    ...FACTS.flatMap(({ label, value }, index) => [
      createText({
        ...BODY,
        content: label,
        y: 464 + index * 182,
        size: 22,
        weight: 700,
        uppercase: true,
        letterSpacing: 0.1,
        fill: RED,
      }),
      createText({
        ...BODY,
        content: value,
        y: 496 + index * 182,
        lineHeight: 1.22,
        sizing: 'wrap',
      }),
    ]),
    createText({
      ...BANNER,
      content: '$200 reward for her safe return',
      y: 1020,
      size: 40,
      weight: 700,
      fill: CHARCOAL,
    }),
    createText({
      ...BANNER,
      content: 'Call or text Dana, day or night',
      y: 1104,
      size: 30,
      weight: 500,
    }),
    createText({
      ...BANNER,
      content: '202-555-0142',
      y: 1148,
      size: 108,
      letterSpacing: 0.03,
      lineHeight: 1,
    }),
  ],
};
