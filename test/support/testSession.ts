import { createBlankDesign, type Design, type DesignId } from '../../src/document/design';
import { type MergeList } from '../../src/document/mergeList';
import { type NodeId } from '../../src/document/node';
import {
  IMAGE_DEFAULTS,
  LEAF_DEFAULTS,
  type LeafData,
  type NodeData,
} from '../../src/document/nodeData';
import { createPageSize } from '../../src/document/pageSize';
import { createSolidPaint, type Color } from '../../src/document/paint';
import { FULL_CROP_RECT, type Photo } from '../../src/document/photo';
import { deleteNodes, insertNodes } from '../../src/editor/commands/nodes';
import { createAppStores, type AppStores } from '../../src/editor/session/appStores';
import { type EditorSession } from '../../src/editor/session/EditorSession';
import { type ExternalFile } from '../../src/services/services';
import {
  writeDesignFile,
  type DesignFileOptions,
} from '../../src/storage/designFile/writeDesignFile';
import { type DesignState } from '../../src/storage/designState';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createColorPaint, encodeDrawing } from './imageFiles';

const PAGE_SIZE = { width: 100, height: 100 };

export const MERGE_LIST: MergeList = {
  rows: [['Name'], ['Nguyễn'], ['Мария']],
  headerRowIndex: 0,
  columnIndexByNodeId: {},
};

/** Returns a rectangle that covers the page of a `TestSession`. */
export function createRectData(color: Color = '#FF0000'): LeafData {
  const fill = createSolidPaint(color);
  return { ...LEAF_DEFAULTS, ...PAGE_SIZE, type: 'rect', cornerRadius: 0, fill };
}

export function createImageData(photo: Photo): LeafData {
  return { ...IMAGE_DEFAULTS, ...PAGE_SIZE, photo };
}

export function createDesignFile(bytes: Uint8Array): ExternalFile {
  return { name: 'Test.design', byteCount: bytes.length, readBytes: async () => bytes };
}

/** Stores a blank design of 100 × 100 px. */
export async function addBlankDesign(
  { services, library }: AppStores,
  name: string,
): Promise<Design> {
  const context = { generateId: services.generateId, now: services.clock.getNow() };
  const design = createBlankDesign(name, createPageSize({ ...PAGE_SIZE, unit: 'px' }), context);
  await library.createDesign(design);
  return design;
}

/** Launches the app's stores and opens a blank design named "Menu". */
export async function openTestSession(services = createFakeServices()): Promise<TestSession> {
  const app = await createAppStores(services);
  const { id } = await addBlankDesign(app, 'Menu');
  return new TestSession(services, app, await app.sessions.openSession(id));
}

/** An open design on the real stores, with no screen. */
export class TestSession {
  readonly designId: DesignId;
  readonly saver: EditorSession['saver'];
  readonly document: EditorSession['editor']['document'];

  constructor(
    readonly services: FakeServices,
    readonly app: AppStores,
    readonly session: EditorSession,
  ) {
    this.designId = session.designId;
    this.saver = session.saver;
    this.document = session.editor.document;
  }

  addNodes(dataList: readonly NodeData[] = [createRectData()]): NodeId[] {
    const { selection, generateId } = this.session.editor;
    let nodeIds: NodeId[] = [];
    this.document.runTransaction('Add', (draft) => {
      nodeIds = insertNodes(draft, selection.pageId, dataList, generateId);
    });
    return nodeIds;
  }

  deleteNodes(nodeIds: readonly NodeId[]): void {
    this.document.runTransaction('Delete', (draft) => deleteNodes(draft, nodeIds));
  }

  /** Stores a PNG of one color. Decoders ignore the `paddingByteCount` zeros that follow it. */
  async storePhoto(color: Color = '#0000FF', paddingByteCount = 0): Promise<Photo> {
    const png = encodeDrawing('png', { width: 4, height: 4 }, (canvas) =>
      canvas.drawPaint(createColorPaint(color)),
    );
    const bytes = Buffer.concat([png, new Uint8Array(paddingByteCount)]);
    const imageId = await this.app.imageStore.writeImage(bytes);
    return { imageId, widthPx: 4, heightPx: 4, cropRect: FULL_CROP_RECT };
  }

  /** Stores a photo and places it over the whole page. */
  async addPhoto(color?: Color, paddingByteCount?: number): Promise<NodeId[]> {
    return this.addNodes([createImageData(await this.storePhoto(color, paddingByteCount))]);
  }

  loadStoredState(): Promise<DesignState> {
    return this.app.library.loadDesign(this.designId);
  }

  async countStoredNodes(): Promise<number> {
    return Object.keys((await this.loadStoredState()).design.nodes).length;
  }

  writeFile(options: Partial<DesignFileOptions> = {}): ReturnType<typeof writeDesignFile> {
    return writeDesignFile(
      this.session.state,
      { includeHistory: true, includeMergeList: false, ...options },
      { imageStore: this.app.imageStore, codec: this.services.codec },
    );
  }

  closeSession(): Promise<void> {
    return this.app.sessions.closeSession(this.session);
  }

  /** Force-quits, launches again and opens the same design. */
  async relaunchApp(): Promise<TestSession> {
    const services = this.services.relaunch();
    const app = await createAppStores(services);
    return new TestSession(services, app, await app.sessions.openSession(this.designId));
  }
}
