import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type Asset, type AssetSection } from '../../src/catalog/assets/asset';
import { resolveProjectPath } from '../paths';
import { formatCompactPathData } from './compactPathData';
import { EMOJI_BY_SECTION, type EmojiEntry } from './emojiSelection';
import { ICONS_BY_SECTION, type IconEntry } from './iconSelection';
import { getShapeSubpaths, type SvgAttributes } from './svgShapes';
import { createTwemojiReader, type ReadTwemojiArtwork } from './twemoji';

const OUTPUT_DIRECTORY = resolveProjectPath('src/catalog/assets');

const lucideElements = readLucideFile<[tagName: string, SvgAttributes][]>('icon-nodes.json');
const lucideTags = readLucideFile<string[]>('tags.json');

function readLucideFile<Value>(fileName: string): Record<string, Value> {
  return JSON.parse(readFileSync(require.resolve(`lucide-static/${fileName}`), 'utf8'));
}

function createIconAsset([lucideName, name, extraTags]: IconEntry): Asset {
  const elements = lucideElements[lucideName];
  if (!elements) throw new Error(`lucideName must name a Lucide icon, received ${lucideName}`);
  const subpaths = elements.flatMap((element) => getShapeSubpaths(...element));
  return {
    id: `icon:${lucideName}`,
    kind: 'icon',
    name,
    tags: [lucideName, ...(lucideTags[lucideName] ?? []), ...(extraTags?.split(' ') ?? [])],
    geometry: { type: 'icon', pathData: formatCompactPathData(subpaths) },
  };
}

function createEmojiAsset([emoji, name, tags]: EmojiEntry, readArtwork: ReadTwemojiArtwork): Asset {
  const characters = [...emoji.replaceAll('\uFE0F', '')];
  const fileStem = characters.map((character) => character.codePointAt(0)?.toString(16)).join('-');
  return {
    id: `emoji:${fileStem}`,
    kind: 'emoji',
    name,
    tags: [...tags.split(' '), emoji],
    geometry: { type: 'emoji', layers: readArtwork(fileStem) },
  };
}

function writeSections<Entry>(
  fileName: string,
  entriesBySection: Record<string, Entry[]>,
  createAsset: (entry: Entry) => Asset,
): void {
  const sections = Object.entries(entriesBySection).map(([title, entries]): AssetSection => ({
    title,
    assets: entries.map(createAsset),
  }));
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(sections)}\n`);
}

async function generateCatalog(): Promise<void> {
  const readArtwork = await createTwemojiReader();
  writeSections('icons.generated.json', ICONS_BY_SECTION, createIconAsset);
  writeSections('emoji.generated.json', EMOJI_BY_SECTION, (entry) =>
    createEmojiAsset(entry, readArtwork),
  );
}

void generateCatalog();
