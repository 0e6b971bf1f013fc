import { encode } from 'uqr';

import { type Artwork } from '../document/artwork';
import { type QrNode } from '../document/node';
import { createSolidPaint } from '../document/paint';
import { encodeQrPayload, type QrContent } from '../document/qrContent';
import { createBounds } from '../geometry/bounds';
import { traceGridOutlines } from '../geometry/gridOutlines';
import { type Subpath } from '../geometry/path';
import { createRectSubpaths } from '../geometry/primitives';

/** The margin that the QR standard requires. */
const QUIET_ZONE_MODULE_COUNT = 4;

interface QrSymbol {
  /** Modules per side, including the quiet zone. */
  sideLength: number;
  /** The outlines of the dark modules, in module units. */
  subpaths: Subpath[];
}

/** A moved, resized or recolored node keeps its content object, so it is not encoded again. */
const symbolsByContent = new WeakMap<QrContent, QrSymbol>();

export function getQrSymbol(content: QrContent): QrSymbol {
  const cachedSymbol = symbolsByContent.get(content);
  if (cachedSymbol) return cachedSymbol;
  const { size, data } = encode([...encodeQrPayload(content)], {
    ecc: 'M',
    boostEcc: true,
    border: QUIET_ZONE_MODULE_COUNT,
  });
  const symbol = { sideLength: size, subpaths: traceGridOutlines(data) };
  symbolsByContent.set(content, symbol);
  return symbol;
}

/** Returns the background, which includes the quiet zone, and the modules above it. */
export function createQrArtwork({ content, moduleColor, backgroundColor }: QrNode): Artwork {
  const { sideLength, subpaths } = getQrSymbol(content);
  const size = { width: sideLength, height: sideLength };
  const square = createRectSubpaths(createBounds(size));
  return {
    ...size,
    layers: [
      { subpaths: square, fillRule: 'nonzero', fill: createSolidPaint(backgroundColor) },
      { subpaths, fillRule: 'nonzero', fill: createSolidPaint(moduleColor) },
    ],
  };
}
