import { type GroupData } from '../../../document/nodeData';
import { type Color } from '../../../document/paint';
import { createGroup } from '../nodeBuilder';
import { createFilledPath, createStrokedPath } from './pathNodes';
import { copyPathData, transformPathData, type Placement } from './pathPlacement';
import { drawQuadraticCurve, getCurvePlacement, type QuadraticCurve } from './quadraticCurve';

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
  /** Runs from the base to the tip. */
  stem: QuadraticCurve;
  leafShape: keyof typeof LEAF_SHAPES;
  leafCount: number;
  leafLength: number;
  color: Color;
  veinColor?: Color;
}

/** The leaf points up from the origin. */
export function drawLeaf(shape: Branch['leafShape'], length: number): string {
  return transformPathData(LEAF_SHAPES[shape], { scale: length / LEAF_SHAPE_LENGTH });
}

/** Returns a stem with leaves on alternating sides and one leaf at its tip. */
export function createBranch(branch: Branch): GroupData {
  const { color, veinColor, leafLength } = branch;
  return createGroup({ name: 'Branch' }, [
    createStrokedPath(
      'Stem',
      color,
      leafLength * STEM_WIDTH_RATIO,
      drawQuadraticCurve(branch.stem),
    ),
    createFilledPath('Leaves', color, drawBranchLeaves(branch)),
    ...(veinColor
      ? [createFilledPath('Veins', veinColor, copyPathData(VEIN_SHAPE, getLeafPlacements(branch)))]
      : []),
  ]);
}

/** Returns the leaves of a branch without its stem. */
export function drawBranchLeaves(branch: Omit<Branch, 'color'>): string {
  return copyPathData(LEAF_SHAPES[branch.leafShape], getLeafPlacements(branch));
}

function getLeafPlacements({ stem, leafCount, leafLength }: Omit<Branch, 'color'>): Placement[] {
  return Array.from({ length: leafCount }, (_, index) => {
    const ratio = BARE_STEM_RATIO + ((1 - BARE_STEM_RATIO) * index) / (leafCount - 1);
    const { x, y, rotation } = getCurvePlacement(stem, ratio);
    const sideAngle = index % 2 === 0 ? LEAF_ANGLE_DEGREES : -LEAF_ANGLE_DEGREES;
    return {
      x,
      y,
      rotation: index === leafCount - 1 ? rotation : rotation + sideAngle,
      scale: (leafLength / LEAF_SHAPE_LENGTH) * (1 - TAPER_RATIO * ratio),
    };
  });
}
