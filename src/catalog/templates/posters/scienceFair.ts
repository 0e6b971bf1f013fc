import { type NodeData } from '../../../document/nodeData';
import { WHITE, type Color } from '../../../document/paint';
import { SIZE_PRESETS } from '../../sizePresets';
import { applyPlacement } from '../artwork/nodePlacement';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import {
  mirrorPathData,
  repeatPathData,
  transformPathData,
  type Placement,
} from '../artwork/pathPlacement';
import { drawCircle, drawEllipse } from '../artwork/pathShapes';
import { drawRadialCopies } from '../artwork/radialShapes';
import { createSparkle } from '../artwork/sparkle';
import { createGroup, createRect, createText } from '../nodeBuilder';
import { createLinearGradient } from '../paintBuilder';
import { type Template } from '../template';

const NAVY = '#0D1440';
const INDIGO = '#252C78';
const VIOLET = '#8F8AFF';
const MINT = '#6FF0CF';
const YELLOW = '#FFC857';
const CORAL = '#FF5C7A';

const PLANET = { x: 610, y: 330, rotation: 16 };
const PLANET_RADIUS = 215;

const BODY = { fontId: 'rubik', size: 28, fill: WHITE } as const;
const LABEL = { ...BODY, size: 36, weight: 700 };
const HEADLINE = { ...BODY, x: 64, size: 200, weight: 900, lineHeight: 0.9 };

function createSky(): NodeData {
  const orbits = repeatPathData(4, (index) => drawCircle(PLANET.x, PLANET.y, 300 + index * 125));
  const stars = repeatPathData(110, (index) =>
    drawCircle(
      20 + ((index ** 3 * 89 + index * 401) % 953),
      20 + ((index * 277) % 811),
      1.2 + (index % 3) * 0.7,
    ),
  );
  return createGroup({ name: 'Night sky', locked: true }, [
    createStrokedPath('Orbits', INDIGO, 2.5, orbits),
    { ...createFilledPath('Stars', WHITE, stars), opacity: 0.6 },
    createSparkle(905, 92, 22, WHITE),
    createSparkle(330, 76, 13, YELLOW),
    createSparkle(500, 720, 18, WHITE),
  ]);
}

/** Returns the part of the planet between two latitudes, measured from its center. */
function drawPlanetBand(top: number, bottom: number): string {
  const topX = Math.sqrt(PLANET_RADIUS ** 2 - top ** 2);
  const bottomX = Math.sqrt(PLANET_RADIUS ** 2 - bottom ** 2);
  const arc = `A${PLANET_RADIUS} ${PLANET_RADIUS} 0 0 1`;
  return (
    `M${-topX} ${top}Q0 ${top + 0.4 * topX} ${topX} ${top}${arc} ${bottomX} ${bottom}` +
    `Q0 ${bottom + 0.4 * bottomX} ${-bottomX} ${bottom}${arc} ${-topX} ${top}Z`
  );
}

function createHalfRings(rotation: number): NodeData[] {
  const placement = { ...PLANET, rotation };
  return [
    createFilledPath(
      'Inner ring',
      MINT,
      transformPathData('M-322 -1A322 78 0 0 0 322 -1H272A272 54 0 0 1 -272 -1Z', placement),
    ),
    createStrokedPath(
      'Outer ring',
      VIOLET,
      7,
      transformPathData('M-346 0A346 94 0 0 0 346 0', placement),
    ),
  ];
}

function createPlanet(): NodeData {
  const lightBands =
    drawPlanetBand(-185, -165) + drawPlanetBand(-105, -92) + drawPlanetBand(95, 112);
  const darkBands =
    drawPlanetBand(-148, -122) + drawPlanetBand(-70, -28) + drawPlanetBand(130, 160);
  const shade = 'M129 -172A215 215 0 0 1 -129 172C50 210 200 10 129 -172Z';
  return createGroup({ name: 'Planet' }, [
    ...createHalfRings(PLANET.rotation + 180),
    createFilledPath(
      'Globe',
      createLinearGradient(45, [YELLOW, CORAL]),
      drawCircle(PLANET.x, PLANET.y, PLANET_RADIUS),
    ),
    {
      ...createFilledPath('Light bands', WHITE, transformPathData(lightBands, PLANET)),
      opacity: 0.35,
    },
    {
      ...createFilledPath('Dark bands', CORAL, transformPathData(darkBands, PLANET)),
      opacity: 0.6,
    },
    { ...createFilledPath('Shade', INDIGO, transformPathData(shade, PLANET)), opacity: 0.22 },
    ...createHalfRings(PLANET.rotation),
  ]);
}

function createMoon(fill: Color, placement: Placement): NodeData {
  const craters =
    drawCircle(-16, -18, 12) +
    drawCircle(22, 4, 8) +
    drawCircle(-6, 26, 6) +
    drawCircle(14, -28, 4);
  return createGroup({ name: 'Moon' }, [
    createFilledPath('Surface', fill, transformPathData(drawCircle(0, 0, 50), placement)),
    { ...createFilledPath('Craters', NAVY, transformPathData(craters, placement)), opacity: 0.25 },
  ]);
}

function createFlaskRocket(): NodeData {
  const flask = 'M-26 -170V-90L-92 56Q-104 90 -68 90H68Q104 90 92 56L26 -90V-170Z';
  const liquid = 'M-48 -14C-20 -34 10 4 46 -18L80 60Q86 78 66 78H-66Q-86 78 -80 60Z';
  const bubbles =
    drawCircle(-30, 44, 12) +
    drawCircle(14, 22, 8) +
    drawCircle(40, 54, 6) +
    drawCircle(-8, -52, 9) +
    drawCircle(6, -92, 6) +
    drawCircle(-4, -126, 4);
  return createGroup({ name: 'Flask rocket' }, [
    createFilledPath('Flame', CORAL, 'M-44 108C-66 160 -24 200 0 252C24 200 66 160 44 108Z'),
    createFilledPath('Flame core', YELLOW, 'M-25 108C-36 140 -14 166 0 196C14 166 36 140 25 108Z'),
    createFilledPath(
      'Fins',
      CORAL,
      mirrorPathData('M58 -22C120 0 146 70 132 136C120 104 102 88 76 82Z'),
    ),
    createFilledPath('Nozzle', VIOLET, 'M-44 88H44L54 114H-54Z'),
    createFilledPath(
      'Nose cone',
      CORAL,
      'M-32 -172C-32 -204 -16 -228 0 -242C16 -228 32 -204 32 -172Z',
    ),
    createFilledPath('Glass', INDIGO, flask),
    createFilledPath('Liquid', MINT, liquid),
    createFilledPath('Bubbles', WHITE, bubbles),
    createStrokedPath('Glass outline', WHITE, 9, `${flask}M-36 -170H36M20 -62H38M30 -40H48`),
  ]);
}

function createAtom(): NodeData {
  const center = { x: 815, y: 700 };
  const shells = repeatPathData(3, (index) =>
    transformPathData(drawEllipse(0, 0, 108, 40), { ...center, rotation: 15 + index * 60 }),
  );
  const electrons = transformPathData(drawRadialCopies(drawCircle(94, 20, 10), 3), {
    ...center,
    rotation: 15,
  });
  return createGroup({ name: 'Atom' }, [
    createStrokedPath('Shells', VIOLET, 5, shells),
    createFilledPath('Electrons', MINT, electrons),
    createFilledPath('Nucleus', YELLOW, drawCircle(center.x, center.y, 19)),
  ]);
}

export const scienceFair: Template = {
  id: 'science-fair',
  name: 'Science fair',
  category: 'poster',
  tags: ['school', 'students', 'space', 'planet', 'rocket', 'education'],
  sizePreset: SIZE_PRESETS.posterA3,
  background: NAVY,
  createNodes: () => [
    createSky(),
    createPlanet(),
    createMoon(VIOLET, { x: 118, y: 130, scale: 1 }),
    createMoon(YELLOW, { x: 560, y: 626, scale: 0.5, rotation: 100 }),
    applyPlacement(createFlaskRocket(), { x: 222, y: 566, rotation: 36, scale: 0.86 }),
    createAtom(),
    createRect({
      name: 'Audience badge',
      x: 72,
      y: 784,
      width: 300,
      height: 54,
      cornerRadius: 27,
      fill: MINT,
    }),
    createRect({
      name: 'Details card',
      x: 72,
      y: 1232,
      width: 856,
      height: 126,
      cornerRadius: 26,
      fill: INDIGO,
    }),
    createText({
      ...LABEL,
      content: 'Open to all years',
      x: 92,
      y: 794,
      width: 260,
      size: 28,
      align: 'center',
      fill: NAVY,
    }),
    createText({ ...HEADLINE, content: 'Science', y: 862, width: 864 }),
    createText({ ...HEADLINE, content: 'Fair', y: 1034, width: 440, fill: YELLOW }),
    createText({
      ...BODY,
      content: 'Build it, test it, then\nshow the whole school\nwhat you found out.',
      x: 528,
      y: 1070,
      width: 400,
      size: 34,
      lineHeight: 1.28,
    }),
    createText({ ...LABEL, content: 'Thursday 22 April', x: 106, y: 1254, width: 400 }),
    createText({ ...BODY, content: '1 pm to 5 pm', x: 106, y: 1301, width: 400 }),
    createText({ ...LABEL, content: 'Main Hall', x: 528, y: 1254, width: 370 }),
    createText({ ...BODY, content: 'Sign up in Room 12', x: 528, y: 1301, width: 370 }),
  ],
};
