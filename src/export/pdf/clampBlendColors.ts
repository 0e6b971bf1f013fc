import { colord } from 'colord';

import { formatColor } from '../../document/color';
import { type Color } from '../../document/paint';
import { clampNumber } from '../../geometry/scalar';
import { type GroupItem } from '../../render/displayList';
import { mapGroupColors } from '../vector/mapItemColors';

/**
 * Color burn divides by zero at a channel of 0, and color dodge at 255. PDFium and Poppler resolve
 * that the opposite way from Skia, so such a channel is moved by one step.
 */
export function clampBlendColors(group: GroupItem): GroupItem {
  const dividesByColor = group.blendMode === 'color-burn' || group.blendMode === 'color-dodge';
  return dividesByColor ? mapGroupColors(group, clampColor) : group;
}

function clampColor(color: Color): Color {
  const { r, g, b } = colord(color).toRgb();
  const clampChannel = (value: number) => clampNumber(value, 1, 254);
  return formatColor({ r: clampChannel(r), g: clampChannel(g), b: clampChannel(b) });
}
