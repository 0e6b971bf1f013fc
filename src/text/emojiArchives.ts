import { strFromU8, unzipSync } from 'fflate';

import { type Artwork } from '../document/artwork';
import { parseArtwork } from '../document/serializedArtwork';
import { type AssetLoader } from '../services/services';

/** A prime, so that sequences spread evenly. One emoji costs a read of about 100 kB. */
const ARCHIVE_COUNT = 31;
const VARIATION_SELECTOR_PATTERN = /[\uFE0E\uFE0F]/g;

interface EmojiLocation {
  /** The asset path of a zip file. */
  archivePath: string;
  /** The entry in it that holds the `SerializedArtwork`. */
  entryName: string;
}

/** Keyboards differ in which variation selectors they send, so the location ignores them. */
export function locateEmoji(grapheme: string): EmojiLocation {
  const codePoints = Array.from(
    grapheme.replace(VARIATION_SELECTOR_PATTERN, ''),
    (character) => character.codePointAt(0) ?? 0,
  );
  const archiveIndex = codePoints.reduce((sum, codePoint) => sum + codePoint, 0) % ARCHIVE_COUNT;
  return {
    archivePath: `assets/emoji/emoji_${archiveIndex}.zip`,
    entryName: codePoints.map((codePoint) => codePoint.toString(16)).join('-'),
  };
}

/** Resolves to null when Twemoji has no artwork for `grapheme`. */
export async function loadEmojiArtwork(
  grapheme: string,
  assetLoader: AssetLoader,
): Promise<Artwork | null> {
  const { archivePath, entryName } = locateEmoji(grapheme);
  const archive = await assetLoader.loadAsset(archivePath);
  const entry = unzipSync(archive, { filter: ({ name }) => name === entryName })[entryName];
  return entry ? parseArtwork(JSON.parse(strFromU8(entry))) : null;
}
