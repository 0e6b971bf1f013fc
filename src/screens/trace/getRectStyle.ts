import { type Bounds } from '../../geometry/bounds';

/** Returns the style that places a view at `rect` within its parent. */
export function getRectStyle({ x, y, width, height }: Bounds) {
  return { position: 'absolute', left: x, top: y, width, height } as const;
}
