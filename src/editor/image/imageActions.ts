import { type Artwork } from '../../document/artwork';
import { type NodeId } from '../../document/node';
import {
  IMAGE_DEFAULTS,
  LEAF_DEFAULTS,
  NODE_DEFAULTS,
  type GroupData,
} from '../../document/nodeData';
import { transformNodeData } from '../../document/nodeTransform';
import { createPathFields } from '../../document/pathNode';
import { FULL_CROP_RECT, type Photo } from '../../document/photo';
import { getPageMatrix } from '../../document/tree';
import {
  createBounds,
  createStretchMatrix,
  fitSize,
  transformBounds,
  type Bounds,
  type Size,
} from '../../geometry/bounds';
import { insertAndSelectNodes, insertNodeAtCenter } from '../actions/insertion';
import { type Editor } from '../editor';
import { getCrop, type PhotoNode } from './cropGeometry';
import { canHoldPhoto, setPhoto } from './imageCommands';

/** A new photo or trace fits within this share of the page's width and height. */
const INSERTED_SIZE_RATIO = 0.7;

export async function insertPhoto(
  editor: Editor,
  photo: Photo,
  sizeRatio = INSERTED_SIZE_RATIO,
): Promise<NodeId | null> {
  await editor.resources.imageSource.loadImages([photo.imageId]);
  const photoSize = { width: photo.widthPx, height: photo.heightPx };
  const { width, height } = getInsertedRect(editor, photoSize, sizeRatio);
  return insertNodeAtCenter(editor, 'Add photo', { ...IMAGE_DEFAULTS, width, height, photo });
}

/** Puts `photo` in the node, or on the page if the node cannot hold it or no longer exists. */
export async function placePhoto(editor: Editor, nodeId: NodeId, photo: Photo): Promise<void> {
  const { document, resources } = editor;
  await resources.imageSource.loadImages([photo.imageId]);
  const node = document.design.nodes[nodeId];
  if (!node || !canHoldPhoto(node)) await insertPhoto(editor, photo);
  else document.runTransaction('Place photo', (draft) => setPhoto(draft, nodeId, photo));
}

/** Inserts `artwork` as one group of paths at the center of the view. */
export async function insertTrace(editor: Editor, artwork: Artwork): Promise<void> {
  await insertNodeAtCenter(
    editor,
    'Trace',
    createTraceGroup(artwork, getInsertedRect(editor, artwork)),
  );
}

/** Inserts `artwork` as one group of paths, exactly over the part of the photo that was traced. */
export function insertTraceOverPhoto(
  editor: Editor,
  artwork: Artwork,
  node: PhotoNode,
  cropRect: Bounds,
): void {
  const localRect = transformBounds(
    cropRect,
    createStretchMatrix(FULL_CROP_RECT, getCrop(node).photoRect),
  );
  const pageMatrix = getPageMatrix(editor.document.design, node.id);
  insertAndSelectNodes(editor, 'Trace', [
    transformNodeData(createTraceGroup(artwork, localRect), pageMatrix),
  ]);
}

function createTraceGroup(artwork: Artwork, targetRect: Bounds) {
  const group: GroupData = {
    ...NODE_DEFAULTS,
    type: 'group',
    name: 'Trace',
    children: artwork.layers.map(({ subpaths, fillRule, fill }) => ({
      ...LEAF_DEFAULTS,
      ...createPathFields(subpaths),
      type: 'path',
      fillRule,
      fill,
    })),
  };
  return transformNodeData(group, createStretchMatrix(createBounds(artwork), targetRect));
}

function getInsertedRect(
  { document: { design } }: Editor,
  size: Size,
  sizeRatio = INSERTED_SIZE_RATIO,
): Bounds {
  const width = design.widthPx * sizeRatio;
  const height = design.heightPx * sizeRatio;
  return fitSize(size, createBounds({ width, height }), 'contain');
}
