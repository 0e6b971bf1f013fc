import { type AssetLoader } from '../services/services';
import { estimateLayout } from './estimateLayout';
import { type TextEngine } from './textLayout';

/** Defers fontkit and the Unicode tables until a text is loaded, so that launch pays for neither. */
export function createTextEngine(assetLoader: AssetLoader): TextEngine {
  let typesetter: TextEngine | null = null;
  return {
    async loadTexts(texts) {
      if (texts.length === 0) return;
      if (!typesetter) {
        const { Typesetter } = await import('./Typesetter');
        typesetter ??= new Typesetter(assetLoader);
      }
      await typesetter.loadTexts(texts);
    },
    layoutText: (text) => typesetter?.layoutText(text) ?? estimateLayout(text),
  };
}
