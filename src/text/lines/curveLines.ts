import { type TextProps } from '../../document/textProps';
import { transformBounds, uniteBounds, type Bounds } from '../../geometry/bounds';
import { createRotation, transformPoint } from '../../geometry/matrix';
import { convertToDegrees, convertToRadians } from '../../geometry/scalar';
import { ARABIC_PATTERN } from '../fonts/fontFallback';
import { getGlyphMatrix } from '../glyphOutlines';
import { DEVANAGARI_PATTERN } from '../shaping/itemizeWord';
import { type PositionedCluster } from './alignLine';

interface CurvedLines {
  lines: PositionedCluster[][];
  /** Contains the line box of every cluster. */
  bounds: Bounds;
}

/**
 * Bends straight lines onto concentric arcs. The middle of the text stays where it is, and the
 * width of the text spans `curveAngle` on the innermost arc.
 */
export function curveLines(
  straightLines: readonly PositionedCluster[][],
  text: TextProps,
  drawnSize: number,
  baselineOffset: number,
): CurvedLines {
  const getBounds = (lines: readonly PositionedCluster[][]) =>
    uniteBounds(
      lines.flat().map((positioned) => {
        const y = -baselineOffset - text.lineHeight / 2;
        const lineBox = { x: 0, y, width: positioned.cluster.advance, height: text.lineHeight };
        return transformBounds(lineBox, getGlyphMatrix(positioned, drawnSize));
      }),
    );
  const straightBounds = getBounds(straightLines);
  const centerX = straightBounds.x + straightBounds.width / 2;
  const axisHeight = getAxisHeightEm(text) * drawnSize;
  const innerBaselineY = straightLines.flat().at(text.curveAngle > 0 ? -1 : 0)?.y ?? 0;
  // The radius is negative for a downward curve, whose center is above the text.
  const innerRadius = Math.max(straightBounds.width, drawnSize) / convertToRadians(text.curveAngle);
  const center = { x: centerX, y: innerBaselineY - axisHeight + innerRadius };

  const lines = straightLines.map((line) =>
    line.map(({ cluster, x, y }) => {
      const halfAdvance = (cluster.advance * drawnSize) / 2;
      const radius = center.y - (y - axisHeight);
      const rotation = convertToDegrees((x + halfAdvance - centerX) / radius);
      // A joined letter has its ends on the arc, so that neighbors of different widths still meet.
      const sagitta = cluster.isJoined ? radius * (1 - Math.cos(halfAdvance / radius)) : 0;
      const apexOrigin = { x: centerX - halfAdvance, y: y + sagitta };
      return { cluster, ...transformPoint(apexOrigin, createRotation(rotation, center)), rotation };
    }),
  );
  return { lines, bounds: getBounds(lines) };
}

/** Returns the height above the baseline where bending keeps distances: where letters connect. */
function getAxisHeightEm({ content, curveAngle }: TextProps): number {
  if (ARABIC_PATTERN.test(content)) return 0.05;
  if (!DEVANAGARI_PATTERN.test(content)) return 0.3;
  // Gaps open on the outer side of the axis, so it follows the outer edge of the headline.
  return curveAngle > 0 ? 0.63 : 0.52;
}
