import { writeFileSync } from 'node:fs';

import svgpath from 'svgpath';

import type { FontLabel } from '../src/catalog/text/fontLabels';
import { TEXT_DEFAULTS } from '../src/document/nodeData';
import { FONT_IDS, type FontId, type TextProps } from '../src/document/textProps';
import { formatPathData } from '../src/geometry/pathData';
import { createTextEngine } from '../src/text/createTextEngine';
import { FONT_FAMILIES } from '../src/text/fonts/fontCatalog';
import { getGlyphRunOutline } from '../src/text/glyphOutlines';
import { nodeAssetLoader } from '../test/fakes/nodeServices';
import { resolveProjectPath } from './paths';

const OUTPUT_PATH = resolveProjectPath('src/catalog/text/fontLabels.generated.json');
const LABEL_HEIGHT = 600;

/** The sizes make the labels look equally large. */
const LABEL_STYLES: Record<FontId, Partial<TextProps> & Pick<TextProps, 'size'>> = {
  montserrat: { size: 290, weight: 700 },
  oswald: { size: 330, weight: 500 },
  rubik: { size: 320, weight: 700 },
  'playfair-display': { size: 330, weight: 700, content: 'Playfair' },
  bitter: { size: 330 },
  'great-vibes': { size: 410 },
  pacifico: { size: 320 },
  caveat: { size: 420, weight: 700 },
  'baloo-2': { size: 350, weight: 700 },
  'noto-sans': { size: 310 },
  amiri: { size: 370 },
  'ibm-plex-mono': { size: 290, content: 'Plex Mono' },
};

async function generateFontLabels(): Promise<void> {
  const textEngine = createTextEngine(nodeAssetLoader);
  const labels: Partial<Record<FontId, FontLabel>> = {};
  for (const fontId of FONT_IDS) {
    const style = LABEL_STYLES[fontId];
    const content = FONT_FAMILIES[fontId].name;
    const text = {
      ...TEXT_DEFAULTS,
      fontId,
      content,
      lineHeight: LABEL_HEIGHT / style.size,
      ...style,
    };
    await textEngine.loadTexts([text]);
    const { runs, inkBounds } = textEngine.layoutText(text);
    const width = Math.ceil(inkBounds.width) + 1;
    labels[fontId] = {
      pathData: svgpath(formatPathData(runs.flatMap(getGlyphRunOutline), 0))
        .rel()
        .toString(),
      viewBox: { x: Math.floor(inkBounds.x), y: 0, width, height: LABEL_HEIGHT },
    };
  }
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(labels, null, 2)}\n`);
}

void generateFontLabels();
