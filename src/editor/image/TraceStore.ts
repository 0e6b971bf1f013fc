import { action, makeObservable, observableRef } from 'mobx';

import { type Artwork } from '../../document/artwork';
import { FULL_CROP_RECT, NO_ADJUSTMENTS, type Adjustments } from '../../document/photo';
import { type Bounds } from '../../geometry/bounds';
import { readImagePixels } from '../../images/rasterImage';
import { createColorMatrix } from '../../render/imageItems';
import { type Services } from '../../services/services';
import { type SkImage } from '../../services/skia';
import { type TraceSettings } from '../../trace/settings';
import { runTask } from '../../trace/task';
import { traceImage } from '../../trace/traceImage';
import { createTraceInput } from '../../trace/traceInput';

const DEFAULT_SETTINGS: TraceSettings = { colorCount: 8, detail: 'medium', ignoreWhite: false };

type TraceState =
  | { status: 'cropping' | 'cancelled' | 'empty' }
  /** The previous result stays on screen until the next one is ready. */
  | { status: 'tracing'; artwork: Artwork | null }
  | { status: 'traced'; artwork: Artwork }
  | { status: 'failed'; error: unknown };

/** The crop, settings and result of tracing one image. It never changes a design. */
export class TraceStore {
  state: TraceState = { status: 'cropping' };
  progressPercent = 0;
  settings = DEFAULT_SETTINGS;
  /** The whole image, small enough to draw. */
  readonly overviewImage: SkImage;
  /** The cropped and downscaled image that is traced. It is null while the user crops. */
  inputImage: SkImage | null = null;
  private abortController = new AbortController();

  /** The store disposes `sourceImage`. `cropRect` is in fractions of its size. */
  constructor(
    private readonly services: Pick<Services, 'skia' | 'clock'>,
    private readonly sourceImage: SkImage,
    public cropRect: Bounds = FULL_CROP_RECT,
    private readonly adjustments: Adjustments = NO_ADJUSTMENTS,
  ) {
    try {
      this.overviewImage = this.createInput(FULL_CROP_RECT);
    } catch (error) {
      sourceImage.dispose();
      throw error;
    }
    makeObservable<this, 'setState'>(this, {
      state: observableRef,
      progressPercent: observableRef,
      settings: observableRef,
      inputImage: observableRef,
      cropRect: observableRef,
      setCropRect: action,
      confirmCrop: action,
      returnToCrop: action,
      updateSettings: action,
      setState: action,
    });
  }

  get visibleArtwork(): Artwork | null {
    return 'artwork' in this.state ? this.state.artwork : null;
  }

  setCropRect(cropRect: Bounds): void {
    this.cropRect = cropRect;
  }

  /** Throws `AllocationError` when the cropped image cannot be allocated. */
  confirmCrop(): Promise<void> {
    this.inputImage ??= this.createInput(this.cropRect);
    return this.runTrace();
  }

  returnToCrop(): void {
    this.abortController.abort();
    this.inputImage?.dispose();
    this.inputImage = null;
    this.state = { status: 'cropping' };
  }

  updateSettings(changes: Partial<TraceSettings>): Promise<void> {
    this.settings = { ...this.settings, ...changes };
    return this.runTrace();
  }

  /** Replaces the trace in progress, if any. It never rejects. */
  async runTrace(): Promise<void> {
    if (!this.inputImage) return;
    this.abortController.abort();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const onProgress = action((progress: number) => {
      this.progressPercent = Math.round(100 * progress);
    });
    this.setState({ status: 'tracing', artwork: this.visibleArtwork });
    try {
      const task = traceImage(readImagePixels(this.inputImage), this.settings);
      const artwork = await runTask(task, { clock: this.services.clock, signal, onProgress });
      if (!artwork || signal.aborted) return;
      this.setState(
        artwork.layers.length > 0 ? { status: 'traced', artwork } : { status: 'empty' },
      );
    } catch (error) {
      this.setState({ status: 'failed', error });
    }
  }

  cancelTrace(): void {
    this.abortController.abort();
    this.setState({ status: 'cancelled' });
  }

  dispose(): void {
    this.returnToCrop();
    this.overviewImage.dispose();
    this.sourceImage.dispose();
  }

  private createInput(cropRect: Bounds): SkImage {
    const colorMatrix = createColorMatrix(this.adjustments);
    return createTraceInput(this.services.skia, this.sourceImage, cropRect, colorMatrix);
  }

  private setState(state: TraceState): void {
    this.state = state;
  }
}
