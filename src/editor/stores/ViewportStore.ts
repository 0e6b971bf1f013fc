import { action, makeObservable, observableRef } from 'mobx';

import { type Bounds } from '../../geometry/bounds';

/** What the canvas last reported about the camera, which itself lives on the UI thread. */
export class ViewportStore {
  /** The page-space region that no ruler, sheet or keyboard covers. Null before the first layout. */
  uncoveredPageBounds: Bounds | null = null;

  constructor() {
    makeObservable(this, { uncoveredPageBounds: observableRef, setUncoveredPageBounds: action });
  }

  setUncoveredPageBounds(bounds: Bounds): void {
    this.uncoveredPageBounds = bounds;
  }
}
