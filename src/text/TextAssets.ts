import { type Artwork } from '../document/artwork';
import { type AssetLoader } from '../services/services';
import { loadEmojiArtwork } from './emojiArchives';
import { type FaceDescriptor } from './fonts/fontCatalog';
import { OpenTypeFace } from './fonts/OpenTypeFace';

export type AssetRequest =
  { kind: 'face'; descriptor: FaceDescriptor } | { kind: 'emoji'; grapheme: string };

/** The font faces and emoji artwork that have been loaded so far. */
export class TextAssets {
  private readonly facesById = new Map<string, OpenTypeFace>();
  private readonly artworkByGrapheme = new Map<string, Artwork | null>();
  private readonly activeLoads = new Map<string, Promise<void>>();

  constructor(private readonly assetLoader: AssetLoader) {}

  getFace({ id }: FaceDescriptor): OpenTypeFace | undefined {
    return this.facesById.get(id);
  }

  /** Returns undefined until `grapheme` is loaded, and null when there is no such emoji. */
  getEmoji(grapheme: string): Artwork | null | undefined {
    return this.artworkByGrapheme.get(grapheme);
  }

  /** Concurrent requests for an asset share one read. A failed read is repeated by the next call. */
  loadAsset(request: AssetRequest): Promise<void> {
    const key = request.kind === 'face' ? request.descriptor.id : request.grapheme;
    const load =
      this.activeLoads.get(key) ??
      this.readAsset(request).finally(() => this.activeLoads.delete(key));
    this.activeLoads.set(key, load);
    return load;
  }

  private async readAsset(request: AssetRequest): Promise<void> {
    if (request.kind === 'emoji') {
      const artwork = await loadEmojiArtwork(request.grapheme, this.assetLoader);
      this.artworkByGrapheme.set(request.grapheme, artwork);
      return;
    }
    const { descriptor } = request;
    const bytes = await this.assetLoader.loadAsset(descriptor.assetPath);
    this.facesById.set(descriptor.id, new OpenTypeFace(descriptor, bytes));
  }
}
