import { action, compareStructural, computed, makeObservable, observableRef } from 'mobx';

import { getPageRect } from '../../document/pageSize';
import { getBoundsCenter, type Bounds, type Size } from '../../geometry/bounds';
import { type RasterRegion } from '../../render/skia/rasterRegion';
import {
  clampZoom,
  convertToPageBounds,
  convertToPagePoint,
  createCamera,
  type Camera,
} from '../camera/camera';
import { createFitCamera, getRasterRegion, getUncoveredScreenBounds } from '../camera/framing';
import { type DocumentStore } from './DocumentStore';

export interface ViewportLayout extends Size {
  /** How much of the bottom of the canvas a sheet or the keyboard covers. */
  coveredHeight: number;
  /** Device pixels per screen px. */
  pixelRatio: number;
}

/** The layout of the canvas and the camera at rest. The moving camera lives on the UI thread. */
export class ViewportStore {
  /** Null before the first layout. */
  layout: ViewportLayout | null = null;
  /** Where the last pan or pinch ended, or where the canvas is animating to. */
  camera: Camera = { x: 0, y: 0, zoom: 1 };
  /** The camera that the canvas must move to. Null after a gesture, which moves it directly. */
  requestedCamera: Camera | null = null;
  /** True during a pan or pinch, when `camera` is out of date. */
  isNavigating = false;

  constructor(private readonly document: DocumentStore) {
    makeObservable(this, {
      layout: observableRef,
      camera: observableRef,
      requestedCamera: observableRef,
      isNavigating: observableRef,
      hasLayout: computed,
      zoom: computed,
      isCovered: computed,
      uncoveredPageBounds: computed,
      rasterRegion: computed({ equals: compareStructural, keepAlive: true }),
      setLayout: action,
      setCamera: action,
      beginNavigation: action,
      endNavigation: action,
    });
  }

  get hasLayout(): boolean {
    return this.layout !== null;
  }

  get zoom(): number {
    return this.camera.zoom;
  }

  get isCovered(): boolean {
    return this.layout !== null && this.layout.coveredHeight > 0;
  }

  /** The page-space region that no ruler, sheet or keyboard covers. Null before the first layout. */
  get uncoveredPageBounds(): Bounds | null {
    return this.layout && convertToPageBounds(getUncoveredScreenBounds(this.layout), this.camera);
  }

  /** Where a gesture may rasterize the page. Null while the camera moves or the page is out of view. */
  get rasterRegion(): RasterRegion | null {
    if (!this.layout || this.isNavigating) return null;
    return getRasterRegion(getPageRect(this.document.design), this.camera, this.layout);
  }

  /** The camera that shows the whole page in the uncovered region. */
  get fitCamera(): Camera {
    const { layout, document } = this;
    return layout ? createFitCamera(getPageRect(document.design), layout) : this.camera;
  }

  setLayout(layout: ViewportLayout): void {
    this.layout = layout;
  }

  setCamera(camera: Camera): void {
    this.camera = camera;
    this.requestedCamera = camera;
  }

  canMultiplyZoom(factor: number): boolean {
    return clampZoom(this.zoom * factor, this.fitCamera.zoom) !== this.zoom;
  }

  /** Zooms by `factor` about the center of the uncovered region. */
  multiplyZoom(factor: number): void {
    if (!this.layout) return;
    const center = getBoundsCenter(getUncoveredScreenBounds(this.layout));
    const zoom = clampZoom(this.zoom * factor, this.fitCamera.zoom);
    this.setCamera(createCamera(convertToPagePoint(center, this.camera), center, zoom));
  }

  beginNavigation(): void {
    this.isNavigating = true;
  }

  endNavigation(camera: Camera): void {
    this.isNavigating = false;
    this.camera = camera;
    this.requestedCamera = null;
  }
}
