import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import initializeCanvasKit, { type CanvasKit } from 'canvaskit-wasm/full';

import { type Skia } from '../../src/services/skia';

// Skia's web classes read this global.
const globals = globalThis as { CanvasKit?: CanvasKit };

/** Loads Skia's WebAssembly build. Jest has called it before any test runs. */
export async function loadSkia(): Promise<Skia> {
  globals.CanvasKit ??= await initializeCanvasKit();
  return getSkia();
}

let skia: Skia | undefined;

export function getSkia(): Skia {
  if (!globals.CanvasKit) throw new Error('loadSkia() must resolve before getSkia() is called');
  skia ??= JsiSkApi(globals.CanvasKit);
  return skia;
}
