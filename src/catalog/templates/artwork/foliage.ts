import { type GroupData } from '../../../document/nodeData';
import { type Color } from '../../../document/paint';
import { interpolatePoints } from '../../../geometry/point';
import { convertToDegrees } from '../../../geometry/scalar';
import { createGroup } from '../nodeBuilder';
import { createFilledPath, createStrokedPath } from './pathNodes';
import { copyPathData, type Placement } from './pathPlacement';

const LEAF_SHAPE_LENGTH = 100;
/** Each leaf points up from the origin. */
const LEAF_SHAPES = {
  oval: 'M0 0C-30 -22 -27 -66 0 -100C27 -66 30 -22 0 0Z',
  narrow: 'M0 0C-16 -28 -15 -68 0 -100C15 -68 16 -28 0 0Z',
  blade: 'M0 0C-9 -30 -8 -66 0 -100C8 -66 9 -30 0 0Z',
  round: 'M0 0C-8 -20 -40 -30 -40 -62C-40 -86 -20 -100 0 -100S40 -86 40 -62C40 -30 8 -20 0 0Z',
} as const;
const VEIN_SHAPE = 'M0 -8Q-3 -30 0 -78Q3 -30 0 -8Z';
const LEAF_ANGLE_DEGREES = 48;
/** The fraction of the stem, from its base, that has no leaves. */
const BARE_STEM_RATIO = 0.2;
/** Leaves get smaller by this fraction from the base to the tip. */
const TAPER_RATIO = 0.3;
const STEM_WIDTH_RATIO = 0.045;

export interface Branch {
  /** A quadratic curve. */
  stem: readonly [
    baseX: number,
    baseY: number,
    controlX: number,
    controlY: number,
    tipX: number,
    tipY: number,
  ];
  leafShape: keyof typeof LEAF_SHAPES;
  leafCount: number;
  leafLength: number;
  color: Color;
  veinColor?: Color;
}

/** Returns a stem with leaves on alternating sides and one leaf at its tip. */
export function createBranch(branch: Branch): GroupData {
  const { color, veinColor, leafShape, leafLength } = branch;
  const [baseX, baseY, ...curve] = branch.stem;
  const stemPathData = `M${baseX} ${baseY}Q${curve.join(' ')}`;
  const placements = Array.from({ length: branch.leafCount }, (_, index) =>
    getLeafPlacement(branch, index),
  );
  return createGroup({ name: 'Branch' }, [
    createStrokedPath('Stem', color, leafLength * STEM_WIDTH_RATIO, stemPathData),
    createFilledPath('Leaves', color, copyPathData(LEAF_SHAPES[leafShape], placements)),
    ...(veinColor
      ? [createFilledPath('Veins', veinColor, copyPathData(VEIN_SHAPE, placements))]
      : []),
  ]);
}

function getLeafPlacement({ stem, leafCount, leafLength }: Branch, index: number): Placement {
  const [baseX, baseY, controlX, controlY, tipX, tipY] = stem;
  const control = { x: controlX, y: controlY };
  const ratio = BARE_STEM_RATIO + ((1 - BARE_STEM_RATIO) * index) / (leafCount - 1);
  const tangentStart = interpolatePoints({ x: baseX, y: baseY }, control, ratio);
  const tangentEnd = interpolatePoints(control, { x: tipX, y: tipY }, ratio);
  const stemAngle = convertToDegrees(
    Math.atan2(tangentEnd.x - tangentStart.x, tangentStart.y - tangentEnd.y),
  );
  const sideAngle = index % 2 === 0 ? LEAF_ANGLE_DEGREES : -LEAF_ANGLE_DEGREES;
  return {
    ...interpolatePoints(tangentStart, tangentEnd, ratio),
    rotation: index === leafCount - 1 ? stemAngle : stemAngle + sideAngle,
    scale: (leafLength / LEAF_SHAPE_LENGTH) * (1 - TAPER_RATIO * ratio),
  };
}
