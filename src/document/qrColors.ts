import { convertToLab, getContrastRatio, interpolateColors } from './color';
import { type Design } from './design';
import { type QrNode } from './node';
import { BLACK, WHITE } from './paint';
import { getAncestors } from './tree';

const MIN_CONTRAST_RATIO = 4;
const MIX_STEP_COUNT = 20;

export type QrColors = Pick<QrNode, 'moduleColor' | 'backgroundColor'>;
/** `inverted` is light modules on a dark background, which some scanners do not read. */
export type QrColorProblem = 'lowContrast' | 'inverted';

/** Returns why the code may not scan. Its opacity and that of its groups lower its contrast. */
export function findQrColorProblem(design: Design, node: QrNode): QrColorProblem | null {
  const opacity = getAncestors(design, node.id).reduce(
    (product, group) => product * group.opacity,
    node.opacity,
  );
  const moduleColor = interpolateColors(node.backgroundColor, node.moduleColor, opacity);
  if (!hasSufficientContrast({ ...node, moduleColor })) return 'lowContrast';
  return isInverted(node) ? 'inverted' : null;
}

/** Gives the modules the darker color, then mixes in the least black and white that scan well. */
export function makeColorsScannable(colors: QrColors): QrColors {
  const [darkColor, lightColor] = isInverted(colors)
    ? [colors.backgroundColor, colors.moduleColor]
    : [colors.moduleColor, colors.backgroundColor];
  for (let step = 0; step < MIX_STEP_COUNT; step += 1) {
    const candidate = {
      moduleColor: interpolateColors(darkColor, BLACK, step / MIX_STEP_COUNT),
      backgroundColor: interpolateColors(lightColor, WHITE, step / MIX_STEP_COUNT),
    };
    if (hasSufficientContrast(candidate)) return candidate;
  }
  return { moduleColor: BLACK, backgroundColor: WHITE };
}

function hasSufficientContrast({ moduleColor, backgroundColor }: QrColors): boolean {
  return getContrastRatio(moduleColor, backgroundColor) >= MIN_CONTRAST_RATIO;
}

function isInverted({ moduleColor, backgroundColor }: QrColors): boolean {
  return convertToLab(moduleColor).l > convertToLab(backgroundColor).l;
}
