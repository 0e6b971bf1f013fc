import { colord, extend, type LabColor } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import labPlugin from 'colord/plugins/lab';

import { type Color } from './paint';

extend([a11yPlugin, labPlugin]);

const HEX_DIGITS_PATTERN = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i;

/** Accepts three or six hexadecimal digits in any case, with or without `#` and outer spaces. */
export function parseHexColor(text: string): Color | null {
  const digits = HEX_DIGITS_PATTERN.exec(text.trim())?.[1];
  return digits ? formatColor(`#${digits}`) : null;
}

export function formatColor(input: Parameters<typeof colord>[0]): Color {
  return colord(input).alpha(1).toHex().toUpperCase();
}

/** Returns CIELAB coordinates, with lightness `l` from 0 to 100. */
export function convertToLab(color: Color): LabColor {
  return colord(color).toLab();
}

/** Returns the WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(first: Color, second: Color): number {
  return colord(first).contrast(second);
}

/** Interpolates in sRGB, as a gradient does. */
export function interpolateColors(start: Color, end: Color, ratio: number): Color {
  const startRgb = colord(start).toRgb();
  const endRgb = colord(end).toRgb();
  const getChannel = (channel: 'r' | 'g' | 'b') =>
    startRgb[channel] + (endRgb[channel] - startRgb[channel]) * ratio;
  return formatColor({ r: getChannel('r'), g: getChannel('g'), b: getChannel('b') });
}
