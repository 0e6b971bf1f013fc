import { observable, type IObservableValue } from 'mobx';

import { type Design } from '../document/design';
import { type History } from '../document/history';
import { type GenerateId } from '../document/id';
import { type RenderResources } from '../render/resources';
import { type ClipboardStore } from './stores/ClipboardStore';
import { DocumentStore, type DocumentOptions } from './stores/DocumentStore';
import { PanelStore } from './stores/PanelStore';
import { SelectionStore } from './stores/SelectionStore';
import { ViewportStore } from './stores/ViewportStore';

/** The stores of one open design. Behavior lives in actions, commands and tools. */
export interface Editor {
  document: DocumentStore;
  selection: SelectionStore;
  viewport: ViewportStore;
  panels: PanelStore;
  clipboard: ClipboardStore;
  resources: RenderResources;
  /** Increases after a font, emoji or image has loaded, so that observers draw again. */
  resourceRevision: IObservableValue<number>;
  generateId: GenerateId;
}

export interface EditorOptions
  extends DocumentOptions, Pick<Editor, 'clipboard' | 'resources' | 'generateId'> {
  design: Design;
  history: History;
}

export function createEditor(options: EditorOptions): Editor {
  const { design, history, clipboard, resources, generateId } = options;
  const document = new DocumentStore({ design, history }, options);
  return {
    document,
    selection: new SelectionStore(document),
    viewport: new ViewportStore(),
    panels: new PanelStore(),
    clipboard,
    resources,
    resourceRevision: observable.box(0),
    generateId,
  };
}
