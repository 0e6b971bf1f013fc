import { type LabColor } from 'colord';

import { convertToLab, formatColor } from '../../document/color';
import { type Color } from '../../document/paint';
import { clampNumber } from '../../geometry/scalar';

/** The most that a color's CIELAB lightness may change, so that the artwork keeps its structure. */
const MAX_LIGHTNESS_CHANGE = 14;
const CHROMA_COST_WEIGHT = 0.15;
const SHARING_COST_WEIGHT = 0.7;

interface PaletteEntry {
  color: Color;
  lab: LabColor;
  /** The first source color that was mapped to this entry. */
  firstSource: LabColor | null;
}

/**
 * Maps each source color to the palette color of the nearest lightness, earlier colors first.
 * Sources of different hues avoid sharing a palette color. Sources that do share one keep their
 * difference in lightness, so shades stay distinct.
 */
export function mapColorsToPalette(
  sourceColors: readonly Color[],
  paletteColors: readonly [Color, ...Color[]],
): Map<Color, Color> {
  const entries = paletteColors.map((color): PaletteEntry => ({
    color,
    lab: convertToLab(color),
    firstSource: null,
  }));
  const replacements = new Map<Color, Color>();
  for (const sourceColor of sourceColors) {
    const source = convertToLab(sourceColor);
    const entry = entries.reduce((best, candidate) =>
      getMappingCost(source, candidate) < getMappingCost(source, best) ? candidate : best,
    );
    entry.firstSource ??= source;
    const lightnessChange = clampNumber(
      entry.lab.l - entry.firstSource.l,
      -MAX_LIGHTNESS_CHANGE,
      MAX_LIGHTNESS_CHANGE,
    );
    const lightness = clampNumber(source.l + lightnessChange, 0, 100);
    const isPaletteColor = Math.abs(lightness - entry.lab.l) < 1;
    replacements.set(
      sourceColor,
      isPaletteColor ? entry.color : formatColor({ ...entry.lab, l: lightness }),
    );
  }
  return replacements;
}

function getMappingCost(source: LabColor, { lab, firstSource }: PaletteEntry): number {
  const chromaDifference = Math.abs(Math.hypot(source.a, source.b) - Math.hypot(lab.a, lab.b));
  const hueConflict = firstSource
    ? Math.hypot(source.a - firstSource.a, source.b - firstSource.b)
    : 0;
  return (
    Math.abs(source.l - lab.l) +
    chromaDifference * CHROMA_COST_WEIGHT +
    hueConflict * SHARING_COST_WEIGHT
  );
}
