import { TEXT_DEFAULTS, type LeafData } from '../../src/document/nodeData';
import { createTextEngine } from '../../src/text/createTextEngine';
import { type PositionedGlyph, type TextLayout } from '../../src/text/textLayout';
import { nodeAssetLoader } from '../fakes/nodeServices';

type TextFields = Partial<LeafData<'text'>>;

const textEngine = createTextEngine(nodeAssetLoader);

/** Every character of this style is 60 px wide. */
export const MONOSPACE: TextFields = { fontId: 'ibm-plex-mono' };

/** The default is Montserrat at 100 px. */
export function createTextData(content: string, fields: TextFields = {}): LeafData<'text'> {
  return { ...TEXT_DEFAULTS, size: 100, content, ...fields };
}

export async function layoutText(content: string, fields?: TextFields): Promise<TextLayout> {
  const text = createTextData(content, fields);
  await textEngine.loadTexts([text]);
  return textEngine.layoutText(text);
}

export function getGlyphs({ runs }: TextLayout): PositionedGlyph[] {
  return runs.flatMap(({ glyphs }) => glyphs);
}

export function getRunTexts({ runs }: TextLayout): string[] {
  return runs.map(({ text }) => text);
}

/** Returns the x of each run's first glyph, in whole px. */
export function getRunOffsets({ runs }: TextLayout): number[] {
  return runs.map(({ glyphs }) => Math.round(glyphs[0]?.x ?? NaN) + 0);
}
