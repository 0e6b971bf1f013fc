import jsQR from 'jsqr';

import { type RgbaImage } from './pixels';

/** Returns the text of the dark-on-light QR code in `image`, or null when none can be read. */
export function decodeQrCode({ pixels, width, height }: RgbaImage): string | null {
  const code = jsQR(new Uint8ClampedArray(pixels), width, height, {
    inversionAttempts: 'dontInvert',
  });
  return code && Buffer.from(code.binaryData).toString('utf8');
}
