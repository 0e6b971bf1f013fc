import { type LeafData } from '../../../document/nodeData';
import { createPath } from '../nodeBuilder';
import { type PaintInput } from '../paintBuilder';

/** Returns a four-pointed star with concave sides, centered on (`x`, `y`). */
export function createSparkle(
  x: number,
  y: number,
  radius: number,
  fill: PaintInput,
): LeafData<'path'> {
  const inset = radius * 0.14;
  const pathData =
    `M${x} ${y - radius}Q${x + inset} ${y - inset} ${x + radius} ${y}` +
    `Q${x + inset} ${y + inset} ${x} ${y + radius}Q${x - inset} ${y + inset} ${x - radius} ${y}` +
    `Q${x - inset} ${y - inset} ${x} ${y - radius}Z`;
  return createPath({ name: 'Sparkle', pathData, fill });
}
