import { type GroupData, type NodeData } from '../../../document/nodeData';
import { WHITE, type Color } from '../../../document/paint';
import { clampNumber, convertToRadians } from '../../../geometry/scalar';
import { SIZE_PRESETS } from '../../sizePresets';
import { createFilledPath, createStrokedPath } from '../artwork/pathNodes';
import { repeatPathData, transformPathData } from '../artwork/pathPlacement';
import { drawRadialCopies } from '../artwork/radialShapes';
import { createSparkle } from '../artwork/sparkle';
import { createCircle, createGroup, createPath, createRect, createText } from '../nodeBuilder';
import { createLinearGradient, createRadialGradient, createStroke } from '../paintBuilder';
import { type Template } from '../template';

const NIGHT = '#0C0524';
const VIOLET = '#6A2BFF';
const MAGENTA = '#FF2E9A';
const CYAN = '#2BF0FF';

const BALL = { centerX: 500, centerY: 500, radius: 250 };
const TILE_COUNT_PER_AXIS = 14;
const TILE_DEGREES = 180 / TILE_COUNT_PER_AXIS;
const TILE_GAP_DEGREES = 1.1;
/** From the lit side of the ball to its shaded side. */
const TILE_COLORS = [WHITE, CYAN, VIOLET, MAGENTA];
/** Offsets to the color index, repeated over the tiles so that the color bands mix. */
const TILE_DITHER = [0, 0.7, -0.5, 0.2, -1.1, 0.5, 0, -0.3, 1, -0.7, 0.3];
const WAVE_LINE_COUNT = 22;
const CENTERED_TEXT = { x: 80, width: 840, align: 'center', uppercase: true } as const;
const TITLE = { ...CENTERED_TEXT, x: 60, width: 880, size: 276, weight: 900, lineHeight: 0.84 };

export const neonTide: Template = {
  id: 'neon-tide',
  name: 'Neon tide',
  category: 'social',
  tags: ['dj', 'party', 'club', 'music', 'live', 'event', 'disco', 'story'],
  sizePreset: SIZE_PRESETS.story,
  background: NIGHT,
  createNodes: () => [
    createGlow(VIOLET, 500, 520, 820),
    createGlow(MAGENTA, 1020, 820, 620),
    createGlow(CYAN, -120, 120, 560),
    createGlow(VIOLET, 0, 1800, 640),
    createLightBeams(),
    createSoundWave(),
    createMirrorBall(),
    createText({ ...TITLE, content: 'Neon', y: 800, fill: WHITE }),
    createText({
      ...TITLE,
      content: 'Tide',
      y: 1032,
      letterSpacing: 0.16,
      stroke: createStroke(CYAN, 6),
    }),
    createText({
      ...CENTERED_TEXT,
      content: 'DJ Marlowe + Kiko Vance',
      y: 1300,
      size: 50,
      weight: 800,
      fill: WHITE,
    }),
    createText({
      ...CENTERED_TEXT,
      content: 'Sat 14 June · 10 pm · Pier Nine',
      y: 1372,
      size: 34,
      weight: 700,
      fontId: 'ibm-plex-mono',
      letterSpacing: 0.06,
      fill: CYAN,
    }),
    createRect({
      name: 'Button',
      x: 290,
      y: 1456,
      width: 420,
      height: 96,
      cornerRadius: 48,
      fill: CYAN,
    }),
    createText({
      ...CENTERED_TEXT,
      content: 'Get tickets',
      x: 326,
      y: 1482,
      width: 348,
      size: 36,
      weight: 800,
      letterSpacing: 0.08,
      fill: NIGHT,
    }),
    createText({
      content: 'LIVE SET',
      x: 70,
      y: 170,
      width: 360,
      size: 34,
      fontId: 'ibm-plex-mono',
      weight: 700,
      letterSpacing: 0.16,
      fill: WHITE,
    }),
    createText({
      content: 'TILL SUNRISE',
      x: 570,
      y: 170,
      width: 360,
      size: 34,
      fontId: 'ibm-plex-mono',
      weight: 700,
      letterSpacing: 0.16,
      align: 'right',
      fill: WHITE,
    }),
  ],
};

function createGlow(color: Color, centerX: number, centerY: number, radius: number): NodeData {
  const fill = createRadialGradient([
    { color, alpha: 0.9 },
    { color, alpha: 0.5 },
    { color, alpha: 0.15 },
    { color, alpha: 0 },
  ]);
  return createCircle({
    name: 'Glow',
    centerX,
    centerY,
    radius,
    fill,
    blendMode: 'screen',
    locked: true,
  });
}

function createLightBeams(): NodeData {
  const beams = drawRadialCopies('M0 0L-56 -860H56ZM0 0L200 -836L218 -832Z', 12);
  return createPath({
    name: 'Light beams',
    pathData: transformPathData(beams, { x: BALL.centerX, y: BALL.centerY, rotation: 12 }),
    fill: createRadialGradient([CYAN, { color: MAGENTA, alpha: 0.4 }, { color: VIOLET, alpha: 0 }]),
    blendMode: 'screen',
    locked: true,
  });
}

function createSoundWave(): NodeData {
  const pathData = repeatPathData(
    WAVE_LINE_COUNT,
    (index) =>
      `M-10 ${1490 + index * 13}C160 ${1480 + index * 4} 280 ${1790 - index * 9} 500 ${1716 - index * 3}S820 ${1500 + index * 17} 1010 ${1470 + index * 11}`,
  );
  const stroke = createStroke(createLinearGradient(0, [CYAN, VIOLET, MAGENTA]), 2.5);
  return createPath({ name: 'Sound wave', pathData, stroke, blendMode: 'screen', locked: true });
}

/** Returns the "x y" of a point on the ball, relative to its center. Angles run from 0 to 180. */
function projectBallPoint(polarDegrees: number, azimuthDegrees: number): string {
  const polar = convertToRadians(polarDegrees);
  const x = -BALL.radius * Math.sin(polar) * Math.cos(convertToRadians(azimuthDegrees));
  return `${x.toFixed(1)} ${(-BALL.radius * Math.cos(polar)).toFixed(1)}`;
}

function createTile(tileIndex: number): { colorIndex: number; pathData: string } {
  const top = Math.floor(tileIndex / TILE_COUNT_PER_AXIS) * TILE_DEGREES;
  const left = (tileIndex % TILE_COUNT_PER_AXIS) * TILE_DEGREES;
  const bottom = top + TILE_DEGREES - TILE_GAP_DEGREES;
  const right = left + TILE_DEGREES - TILE_GAP_DEGREES;
  const corners = [
    projectBallPoint(top, left),
    projectBallPoint(top, right),
    projectBallPoint(bottom, right),
    projectBallPoint(bottom, left),
  ];
  const degreesFromHighlight = Math.hypot(top - 56, left - 56);
  const shade = degreesFromHighlight / 30 + (TILE_DITHER[tileIndex % TILE_DITHER.length] ?? 0);
  return {
    colorIndex: clampNumber(Math.round(shade), 0, TILE_COLORS.length - 1),
    pathData: `M${corners.join('L')}Z`,
  };
}

function createMirrorBall(): GroupData {
  const tiles = Array.from({ length: TILE_COUNT_PER_AXIS ** 2 }, (_, index) => createTile(index));
  const tileNodes = TILE_COLORS.map((color, colorIndex) => {
    const pathData = tiles
      .filter((tile) => tile.colorIndex === colorIndex)
      .map((tile) => tile.pathData)
      .join('');
    return createFilledPath(
      'Tiles',
      color,
      transformPathData(pathData, { x: BALL.centerX, y: BALL.centerY }),
    );
  });
  const shading = createRadialGradient([
    { color: NIGHT, alpha: 0, offset: 0.6 },
    { color: NIGHT, alpha: 0.45 },
  ]);
  return createGroup({ name: 'Mirror ball' }, [
    createStrokedPath('Cord', WHITE, 4, 'M500 -10V250'),
    createCircle({ name: 'Ball', ...BALL, fill: NIGHT }),
    ...tileNodes,
    createCircle({
      name: 'Shading',
      ...BALL,
      fill: shading,
      stroke: createStroke(createLinearGradient(45, [CYAN, MAGENTA]), 5),
    }),
    createSparkle(300, 350, 84, WHITE),
    createSparkle(716, 630, 58, WHITE),
    createSparkle(846, 380, 30, CYAN),
    createSparkle(136, 676, 34, WHITE),
  ]);
}
