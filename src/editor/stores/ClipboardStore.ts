import { action, makeObservable, observableRef } from 'mobx';

import { type PageId } from '../../document/design';
import { type NodeData } from '../../document/nodeData';

export interface ClipboardContent {
  /** Back to front, with page-space transforms. */
  nodes: readonly NodeData[];
  sourcePageId: PageId;
}

/** Copied nodes. The app has one clipboard, so it works across designs. */
export class ClipboardStore {
  content: ClipboardContent | null = null;

  constructor() {
    makeObservable(this, { content: observableRef, setContent: action });
  }

  setContent(content: ClipboardContent): void {
    this.content = content;
  }
}
