import { strToU8, zipSync, type Zippable } from 'fflate';

import { trimHistory, type History } from '../../document/history';
import { LIMITS } from '../../document/limits';
import { type ImageId } from '../../document/photo';
import { MissingImageError } from '../../images/errors';
import { type ImageStore } from '../../images/ImageStore';
import { type Codec } from '../../services/services';
import { type DesignState } from '../designState';
import { getDesignImageIds, getHistoryEntryImageIds } from '../imageReferences';
import {
  assertUnzippedSize,
  assertZippedSize,
  BYTES_PER_MEGABYTE,
  CHECKSUMS_ENTRY_NAME,
  DESIGN_ENTRY_NAME,
  DESIGN_FILE_VERSION,
  getImageEntryName,
  HISTORY_ENTRY_NAME,
  MERGE_LIST_ENTRY_NAME,
  type ZipEntries,
} from './format';
import { encodeImageEntry } from './imageEntry';

/** Exceeds an entry's zip headers by enough to cover the checksums entry too. */
const ENTRY_OVERHEAD_BYTES = 1000;
/** A constant, so that equal designs give equal files. */
const ENTRY_MODIFICATION_TIME = new Date(2000, 0, 1);

export interface DesignFileOptions {
  includeHistory: boolean;
  includeMergeList: boolean;
}

interface WrittenDesignFile {
  bytes: Uint8Array;
  /** The history entries that were requested but exceed the size limit or need a missing image. */
  omittedHistoryEntryCount: number;
}

interface Dependencies {
  imageStore: Pick<ImageStore, 'readImage'>;
  codec: Codec;
}

/** Rejects with `LimitExceededError` or `MissingImageError` when the design itself is the cause. */
export async function writeDesignFile(
  { design, history, mergeList }: DesignState,
  { includeHistory, includeMergeList }: DesignFileOptions,
  dependencies: Dependencies,
): Promise<WrittenDesignFile> {
  const { nodes, ...designFields } = design;
  const builder = new DesignFileBuilder(dependencies);
  builder.addJson(DESIGN_ENTRY_NAME, { version: DESIGN_FILE_VERSION, design: designFields, nodes });
  if (includeMergeList && mergeList) builder.addJson(MERGE_LIST_ENTRY_NAME, mergeList);
  await builder.addImages(getDesignImageIds(design));
  const omittedHistoryEntryCount = includeHistory ? await builder.addHistory(history) : 0;
  return { bytes: await builder.createZip(), omittedHistoryEntryCount };
}

class DesignFileBuilder {
  private readonly jsonEntries: ZipEntries = new Map();
  private readonly imageEntries: ZipEntries = new Map();

  constructor(private readonly dependencies: Dependencies) {}

  addJson(entryName: string, value: unknown): void {
    this.jsonEntries.set(entryName, encodeJson(value));
  }

  async addImages(imageIds: readonly ImageId[]): Promise<void> {
    for (const imageId of new Set(imageIds)) {
      this.imageEntries.set(getImageEntryName(imageId), await this.createImageEntry(imageId));
      // Checked per image, so that an oversized design is refused before it fills the memory.
      assertZippedSize(countBytes(this.imageEntries));
    }
  }

  /** Adds as much of `history` as fits, with its images. Returns the number of omitted entries. */
  async addHistory(history: History): Promise<number> {
    const { entries, appliedCount } = history;
    // The reverse of the order in which `trimHistory` drops entries.
    const entriesByPriority = [
      ...entries.slice(appliedCount),
      ...entries.slice(0, appliedCount).reverse(),
    ];
    let freeByteCount = LIMITS.designFileMegabytes * BYTES_PER_MEGABYTE - this.countUnzippedBytes();
    let keptCount = 0;
    for (const entry of entriesByPriority) {
      const newImageEntries = await this.createNewImageEntries(getHistoryEntryImageIds(entry));
      if (!newImageEntries) break;
      freeByteCount -= encodeJson([entry]).length + countBytes(newImageEntries);
      if (freeByteCount < 0) break;
      for (const [name, bytes] of newImageEntries) this.imageEntries.set(name, bytes);
      keptCount += 1;
    }
    if (keptCount > 0) this.addJson(HISTORY_ENTRY_NAME, trimHistory(history, keptCount));
    return entries.length - keptCount;
  }

  async createZip(): Promise<Uint8Array> {
    assertUnzippedSize(this.countUnzippedBytes());
    const files: Zippable = {};
    const checksums: Record<string, string> = {};
    for (const [name, bytes] of this.jsonEntries) {
      files[name] = bytes;
      checksums[name] = await this.dependencies.codec.computeSha256(bytes);
    }
    files[CHECKSUMS_ENTRY_NAME] = encodeJson(checksums);
    // Deflating base64 takes over a second per megabyte without a JIT.
    for (const [name, bytes] of this.imageEntries) files[name] = [bytes, { level: 0 }];
    const zipBytes = zipSync(files, { level: 1, mtime: ENTRY_MODIFICATION_TIME });
    assertZippedSize(zipBytes.length);
    return zipBytes;
  }

  /** Returns the entries that the file does not have yet, or null when an image is missing. */
  private async createNewImageEntries(imageIds: readonly ImageId[]): Promise<ZipEntries | null> {
    const entries: ZipEntries = new Map();
    try {
      for (const imageId of new Set(imageIds)) {
        const name = getImageEntryName(imageId);
        if (!this.imageEntries.has(name)) entries.set(name, await this.createImageEntry(imageId));
      }
    } catch (error) {
      if (error instanceof MissingImageError) return null;
      throw error;
    }
    return entries;
  }

  private async createImageEntry(imageId: ImageId): Promise<Uint8Array> {
    const { imageStore, codec } = this.dependencies;
    return encodeImageEntry(await imageStore.readImage(imageId), codec);
  }

  private countUnzippedBytes(): number {
    return countBytes(this.jsonEntries) + countBytes(this.imageEntries);
  }
}

function encodeJson(value: unknown): Uint8Array {
  return strToU8(JSON.stringify(value));
}

function countBytes(entries: ZipEntries): number {
  return [...entries.values()].reduce((sum, { length }) => sum + length + ENTRY_OVERHEAD_BYTES, 0);
}
