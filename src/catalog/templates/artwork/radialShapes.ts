import { repeatPathData, transformPathData } from './pathPlacement';

/** Copies that are rotated in steps of this angle never line up. */
export const GOLDEN_ANGLE_DEGREES = 137.5;
/** The radius of a scallop in multiples of its chord. At 0.5 it is a semicircle. */
const SCALLOP_RADIUS_RATIO = 0.62;

/** Returns `count` copies of `pathData`, rotated in equal steps about the origin. */
export function drawRadialCopies(pathData: string, count: number): string {
  return repeatPathData(count, (index) =>
    transformPathData(pathData, { rotation: (360 * index) / count }),
  );
}

/** The scallops bulge outward from a circle of `radius` about the origin. */
export function drawScallopedCircle(radius: number, scallopCount: number): string {
  const arcRadius = SCALLOP_RADIUS_RATIO * 2 * radius * Math.sin(Math.PI / scallopCount);
  const arcs = repeatPathData(scallopCount, (index) => {
    const angle = (2 * Math.PI * (index + 1)) / scallopCount;
    const end = `${(radius * Math.cos(angle)).toFixed(2)} ${(radius * Math.sin(angle)).toFixed(2)}`;
    return `A${arcRadius} ${arcRadius} 0 0 1 ${end}`;
  });
  return `M${radius} 0${arcs}Z`;
}
