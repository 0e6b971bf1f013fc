/** Channels from 0 to 255. */
export interface Rgb {
  r: number;
  g: number;
  b: number;
}

export function unpackPixel(pixel: number): Rgb {
  return { r: pixel & 255, g: (pixel >> 8) & 255, b: (pixel >> 16) & 255 };
}

/** Returns the sum of the color channels, from 0 to 765. */
export function getBrightness(pixel: number): number {
  return (pixel & 255) + ((pixel >> 8) & 255) + ((pixel >> 16) & 255);
}

export function getSquaredDistance(first: Rgb, second: Rgb): number {
  const r = first.r - second.r;
  const g = first.g - second.g;
  const b = first.b - second.b;
  return r * r + g * g + b * b;
}

/** Returns the index of the nearest of `colors`, ignoring those before `startIndex`. */
export function findNearestColor({ r, g, b }: Rgb, colors: readonly Rgb[], startIndex = 0): number {
  let nearestIndex = 0;
  let nearestDistance = Infinity;
  for (let index = startIndex, color = colors[index]; color; color = colors[++index]) {
    const redOffset = color.r - r;
    if (redOffset * redOffset >= nearestDistance) continue;
    const greenOffset = color.g - g;
    const blueOffset = color.b - b;
    const distance = redOffset * redOffset + greenOffset * greenOffset + blueOffset * blueOffset;
    if (distance < nearestDistance) {
      nearestDistance = distance;
      nearestIndex = index;
    }
  }
  return nearestIndex;
}
