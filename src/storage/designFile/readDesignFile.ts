import { strFromU8 } from 'fflate';
import { z } from 'zod';

import { EMPTY_HISTORY } from '../../document/history';
import { assertWithinLimit, LimitExceededError } from '../../document/limits';
import { mergeListSchema } from '../../document/mergeList';
import { type ImageId } from '../../document/photo';
import { parseDesign } from '../../document/validation';
import { getImageSize, openEncodedImage } from '../../images/rasterImage';
import { type Codec, type ExternalFile, type Services } from '../../services/services';
import { type DesignState } from '../designState';
import { CorruptFileError, UnsupportedVersionError } from '../errors';
import { getStateImageIds } from '../imageReferences';
import { parseHistory } from '../parseHistory';
import {
  assertZippedSize,
  CHECKSUMS_ENTRY_NAME,
  DESIGN_ENTRY_NAME,
  DESIGN_FILE_VERSION,
  getImageEntryName,
  HISTORY_ENTRY_NAME,
  MERGE_LIST_ENTRY_NAME,
  type ZipEntries,
} from './format';
import { decodeImageEntry } from './imageEntry';
import { unzipEntries } from './unzipEntries';

const PIXELS_PER_MEGAPIXEL = 1_000_000;

const versionSchema = z.object({ version: z.int().positive() });
const designEntrySchema = z.object({ design: z.looseObject({}), nodes: z.unknown() });
const checksumsSchema = z.record(z.string(), z.string());

interface DesignFileContent {
  state: DesignState;
  /** The bytes of every image that `state` refers to. */
  images: Map<ImageId, Uint8Array>;
}

type Dependencies = Pick<Services, 'codec' | 'skia'>;

/**
 * Validates the whole file and stores nothing. Rejects with `UnsupportedVersionError`,
 * `LimitExceededError` or `CorruptFileError`.
 */
export async function readDesignFile(
  file: ExternalFile,
  dependencies: Dependencies,
): Promise<DesignFileContent> {
  assertZippedSize(file.byteCount);
  try {
    const entries = unzipEntries(await file.readBytes());
    const state = await readState(entries, dependencies.codec);
    const images = new Map<ImageId, Uint8Array>();
    for (const imageId of new Set(getStateImageIds(state))) {
      images.set(imageId, await readImage(entries, imageId, dependencies));
    }
    return { state, images };
  } catch (error) {
    if (error instanceof UnsupportedVersionError || error instanceof LimitExceededError) {
      throw error;
    }
    throw new CorruptFileError(`file ${file.name} is not a valid design file`, { cause: error });
  }
}

async function readState(entries: ZipEntries, codec: Codec): Promise<DesignState> {
  const designEntry = readJson(entries, DESIGN_ENTRY_NAME);
  // The version comes first, because a later format may change everything else.
  const { version } = versionSchema.parse(designEntry);
  if (version > DESIGN_FILE_VERSION) {
    throw new UnsupportedVersionError(version, DESIGN_FILE_VERSION);
  }
  await assertChecksums(entries, codec);

  const { design: designFields, nodes } = designEntrySchema.parse(designEntry);
  const design = parseDesign({ ...designFields, nodes });
  const history = entries.has(HISTORY_ENTRY_NAME)
    ? parseHistory(readJson(entries, HISTORY_ENTRY_NAME), design)
    : EMPTY_HISTORY;
  const mergeList = entries.has(MERGE_LIST_ENTRY_NAME)
    ? mergeListSchema.parse(readJson(entries, MERGE_LIST_ENTRY_NAME))
    : null;
  return { design, history, mergeList };
}

/** fflate checks no CRC. An optional entry must be present exactly when it has a checksum. */
async function assertChecksums(entries: ZipEntries, codec: Codec): Promise<void> {
  const checksums = checksumsSchema.parse(readJson(entries, CHECKSUMS_ENTRY_NAME));
  for (const name of [DESIGN_ENTRY_NAME, HISTORY_ENTRY_NAME, MERGE_LIST_ENTRY_NAME]) {
    const entry = entries.get(name);
    const checksum = entry && (await codec.computeSha256(entry));
    if (checksum !== checksums[name]) {
      throw new RangeError(`checksum of ${name} must be ${checksums[name]}, received ${checksum}`);
    }
  }
}

async function readImage(
  entries: ZipEntries,
  imageId: ImageId,
  { codec, skia }: Dependencies,
): Promise<Uint8Array> {
  const bytes = await decodeImageEntry(getEntry(entries, getImageEntryName(imageId)), codec);
  const hash = await codec.computeSha256(bytes);
  if (hash !== imageId) throw new RangeError(`imageId ${imageId} has the content hash ${hash}`);
  const image = openEncodedImage(skia, bytes);
  if (!image) throw new RangeError(`imageId ${imageId} has no image header`);
  const { width, height } = getImageSize(image);
  image.dispose();
  assertWithinLimit('imageMegapixels', (width * height) / PIXELS_PER_MEGAPIXEL);
  return bytes;
}

function readJson(entries: ZipEntries, name: string): unknown {
  return JSON.parse(strFromU8(getEntry(entries, name)));
}

function getEntry(entries: ZipEntries, name: string): Uint8Array {
  const entry = entries.get(name);
  if (!entry) throw new RangeError(`zip has no entry ${name}`);
  return entry;
}
