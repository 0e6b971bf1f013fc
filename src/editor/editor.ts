import { observable, type IObservableValue } from 'mobx';

import { type Design } from '../document/design';
import { type History } from '../document/history';
import { type GenerateId } from '../document/id';
import { type RenderResources } from '../render/resources';
import { ArtworkRenderer } from '../render/skia/ArtworkRenderer';
import { type Haptics } from '../services/services';
import { type ClipboardStore } from './stores/ClipboardStore';
import { DocumentStore, type DocumentOptions } from './stores/DocumentStore';
import { FrameStore } from './stores/FrameStore';
import { PanelStore } from './stores/PanelStore';
import { PointerStore } from './stores/PointerStore';
import { SelectionStore } from './stores/SelectionStore';
import { ToolStore } from './stores/ToolStore';
import { ViewportStore } from './stores/ViewportStore';

/** The stores of one open design. Behavior lives in actions, commands and tools. */
export interface Editor {
  document: DocumentStore;
  selection: SelectionStore;
  frames: FrameStore;
  viewport: ViewportStore;
  panels: PanelStore;
  tools: ToolStore;
  pointer: PointerStore;
  clipboard: ClipboardStore;
  resources: RenderResources;
  /** Increases after a font, emoji or image has loaded, so that observers draw again. */
  resourceRevision: IObservableValue<number>;
  /** Holds Skia pictures, which the editor's owner disposes. */
  artworkRenderer: ArtworkRenderer;
  haptics: Haptics;
  generateId: GenerateId;
}

export interface EditorOptions
  extends DocumentOptions, Pick<Editor, 'clipboard' | 'resources' | 'haptics' | 'generateId'> {
  design: Design;
  history: History;
}

export function createEditor(options: EditorOptions): Editor {
  const { design, history, clipboard, resources, haptics, generateId } = options;
  const document = new DocumentStore({ design, history }, options);
  const editor: Editor = {
    document,
    selection: new SelectionStore(document),
    viewport: new ViewportStore(document),
    panels: new PanelStore(),
    clipboard,
    resources,
    resourceRevision: observable.box(0),
    artworkRenderer: new ArtworkRenderer(resources),
    haptics,
    generateId,
    // These stores act on the whole editor, so they are created after it.
    get frames() {
      return frames;
    },
    get tools() {
      return tools;
    },
    get pointer() {
      return pointer;
    },
  };
  const frames = new FrameStore(editor);
  const pointer = new PointerStore(editor);
  const tools = new ToolStore(editor);
  return editor;
}
