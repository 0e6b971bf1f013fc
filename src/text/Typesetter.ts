import { LIMITS } from '../document/limits';
import { type TextProps } from '../document/textProps';
import { roundNumber } from '../geometry/scalar';
import { type AssetLoader } from '../services/services';
import { estimateLayout } from './estimateLayout';
import { resolveFace } from './fonts/fontCatalog';
import { composeLines } from './lines/composeLines';
import { Paragraph } from './lines/Paragraph';
import { stackParagraphs } from './lines/stackParagraphs';
import { type Cluster } from './shaping/cluster';
import { TextShaper } from './shaping/TextShaper';
import { TextAssets, type AssetRequest } from './TextAssets';
import { splitParagraphs } from './textBox';
import { TextCache } from './TextCache';
import { type TextEngine, type TextLayout } from './textLayout';

/** Holds the longest text, with the style that each key starts with. */
const PARAGRAPH_CACHE_LENGTH = 3 * LIMITS.textLength;
const WORD_CACHE_LENGTH = 10 * LIMITS.textLength;

interface LayoutAttempt {
  layout: TextLayout;
  pendingRequests: readonly AssetRequest[];
}

/** Runs the layout stages, and caches their results by word, by paragraph and by text. */
export class Typesetter implements TextEngine {
  private readonly assets: TextAssets;
  private readonly wordCache = new TextCache<readonly Cluster[]>(WORD_CACHE_LENGTH);
  private readonly paragraphCache = new TextCache<Paragraph>(PARAGRAPH_CACHE_LENGTH);
  private readonly layoutsByText = new WeakMap<TextProps, TextLayout>();

  constructor(assetLoader: AssetLoader) {
    this.assets = new TextAssets(assetLoader);
  }

  /** Only a loaded font shows which characters it lacks, so fallbacks need further passes. */
  async loadTexts(texts: readonly TextProps[]): Promise<void> {
    const newTexts = texts.filter((text) => !this.layoutsByText.has(text));
    const requests = newTexts.flatMap((text) => this.attemptLayout(text).pendingRequests);
    if (requests.length === 0) return;
    await Promise.all(requests.map((request) => this.assets.loadAsset(request)));
    await this.loadTexts(newTexts);
  }

  layoutText(text: TextProps): TextLayout {
    return this.layoutsByText.get(text) ?? this.attemptLayout(text).layout;
  }

  private attemptLayout(text: TextProps): LayoutAttempt {
    const descriptor = resolveFace(text);
    const face = this.assets.getFace(descriptor);
    if (!face) {
      return { layout: estimateLayout(text), pendingRequests: [{ kind: 'face', descriptor }] };
    }
    const shaper = new TextShaper(text, this.assets, this.wordCache);
    const paragraphs = this.composeParagraphs(text, shaper);
    const { pendingRequests } = shaper;
    const isComplete = pendingRequests.length === 0;
    const layout = { ...stackParagraphs(paragraphs, text, face.baselineOffset), isComplete };
    if (isComplete) this.layoutsByText.set(text, layout);
    return { layout, pendingRequests };
  }

  private composeParagraphs(text: TextProps, shaper: TextShaper): Paragraph[] {
    const maxWidth = text.sizing === 'wrap' ? roundNumber(text.width / text.size, 6) : Infinity;
    const styleKey = [
      shaper.styleKey,
      text.letterSpacing,
      text.listStyle,
      text.sizing,
      maxWidth,
    ].join();
    return splitParagraphs(text).map((content) => {
      const key = `${styleKey} ${content}`;
      const cachedParagraph = this.paragraphCache.get(key);
      if (cachedParagraph) return cachedParagraph;
      const pendingCount = shaper.pendingRequests.length;
      const paragraph = new Paragraph(composeLines(content, text, maxWidth, shaper));
      if (shaper.pendingRequests.length === pendingCount) this.paragraphCache.set(key, paragraph);
      return paragraph;
    });
  }
}
