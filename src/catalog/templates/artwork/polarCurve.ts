import { getRadialVertices } from '../../../geometry/primitives';

/**
 * Returns a smooth closed curve around the origin, through one point for each of `radii` at equal
 * angles. Each point is a crest or a trough, so the curve suits both blobs and guilloche waves.
 */
export function drawPolarCurve(radii: readonly number[]): string {
  const handleRatio = (4 / 3) * Math.tan(Math.PI / (2 * radii.length));
  const vertices = getRadialVertices(radii);
  const segments = vertices.map(({ x, y }, index) => {
    const end = vertices[(index + 1) % vertices.length] ?? { x, y };
    const startControl = `${x - y * handleRatio} ${y + x * handleRatio}`;
    const endControl = `${end.x + end.y * handleRatio} ${end.y - end.x * handleRatio}`;
    return `${index === 0 ? `M${x} ${y}` : ''}C${startControl} ${endControl} ${end.x} ${end.y}`;
  });
  return `${segments.join('')}Z`;
}

/** Returns a circular wave around the origin with `crestCount` crests. */
export function drawWavyCircle(
  innerRadius: number,
  outerRadius: number,
  crestCount: number,
): string {
  return drawPolarCurve(
    Array.from({ length: crestCount }, () => [outerRadius, innerRadius]).flat(),
  );
}
