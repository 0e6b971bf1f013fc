import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { strToU8, zipSync, type Zippable } from 'fflate';

import { locateEmoji } from '../src/text/emojiArchives';
import { createTwemojiReader, TWEMOJI_SVG_DIRECTORY } from './artwork/twemoji';
import { resolveProjectPath } from './paths';

/** A fixed date keeps the archives byte-identical between runs. */
const ENTRY_DATE = new Date(2020, 0, 1);

/** Writes the artwork of every Twemoji to assets/emoji, where text layout reads it on demand. */
async function generateEmojiArchives(): Promise<void> {
  const readArtwork = await createTwemojiReader();
  const entriesByArchivePath: Record<string, Zippable> = {};
  for (const fileName of readdirSync(TWEMOJI_SVG_DIRECTORY).sort()) {
    const fileStem = path.parse(fileName).name;
    const codePoints = fileStem.split('-').map((digits) => Number.parseInt(digits, 16));
    const { archivePath, entryName } = locateEmoji(String.fromCodePoint(...codePoints));
    const entries = (entriesByArchivePath[archivePath] ??= {});
    entries[entryName] = strToU8(JSON.stringify(readArtwork(fileStem)));
  }
  for (const [archivePath, entries] of Object.entries(entriesByArchivePath)) {
    const outputPath = resolveProjectPath(archivePath);
    mkdirSync(path.dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, zipSync(entries, { level: 9, mtime: ENTRY_DATE }));
  }
}

void generateEmojiArchives();
