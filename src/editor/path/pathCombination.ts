import { type Design } from '../../document/design';
import { type LeafNode, type NodeId } from '../../document/node';
import { getLeafData, type LeafData } from '../../document/nodeData';
import { NO_STROKE } from '../../document/paint';
import { convertToMatrix, IDENTITY_TRANSFORM } from '../../document/transform';
import {
  getLeafNodes,
  getParentMatrix,
  getVisibleLeafNodes,
  isNodeHidden,
  sortInPaintOrder,
} from '../../document/tree';
import { createBounds } from '../../geometry/bounds';
import { invertMatrix, multiplyMatrices, type Matrix } from '../../geometry/matrix';
import { transformSubpaths, type PathGeometry } from '../../geometry/path';
import { stretchSubpaths } from '../../geometry/pathBounds';
import { resolveStroke } from '../../render/displayPaint';
import { type LayoutResources } from '../../render/resources';
import {
  combineGeometries,
  getStrokeGeometry,
  type BooleanOperation,
} from '../../render/skia/pathOperations';
import { type Skia } from '../../services/skia';
import { deleteNodes, replaceNode } from '../commands/nodes';
import { isStrokeOnly } from '../commands/style';
import { type Editor } from '../editor';
import { convertLeafToPaths } from './pathConversion';
import { createPathData } from './pathNodeData';

export function canCombineSelection(editor: Editor): boolean {
  const nodeIds = getOperandIds(editor);
  const leaves = getLeafNodes(editor.document.design, nodeIds);
  return nodeIds.length > 1 && leaves.every(({ type }) => type !== 'image' && type !== 'qr');
}

/**
 * Replaces the selection with one path in the style of its backmost leaf. Subtract removes the other
 * nodes from the backmost one. Returns false, and changes nothing, when no area would remain.
 */
export function combineSelection(editor: Editor, operation: BooleanOperation): boolean {
  const { document, selection, resources, generateId } = editor;
  const { design } = document;
  const nodeIds = sortInPaintOrder(design, getOperandIds(editor));
  const [backmostId, ...otherIds] = nodeIds;
  const [styleLeaf] = getVisibleLeafNodes(design, nodeIds);
  if (backmostId === undefined || !styleLeaf) return false;
  const areas = nodeIds.map((nodeId) => getPageArea(design, nodeId, resources));
  const pageGeometry = combineGeometries(resources.skia, areas, operation);
  if (pageGeometry.subpaths.length === 0) return false;

  const pageToParent = invertMatrix(getParentMatrix(design, backmostId));
  const data = createResultData(styleLeaf, transformGeometry(pageGeometry, pageToParent));
  document.runTransaction(
    'Combine',
    (draft) => replaceNode(draft, backmostId, data, generateId),
    (draft) => deleteNodes(draft, otherIds),
  );
  selection.setMultiSelecting(false);
  return true;
}

function getOperandIds({ document: { design }, selection }: Editor): NodeId[] {
  return selection.unlockedNodeIds.filter((nodeId) => !isNodeHidden(design, nodeId));
}

function createResultData(styleLeaf: LeafNode, geometry: PathGeometry): LeafData<'path'> {
  const style = { ...styleLeaf, name: '', transform: IDENTITY_TRANSFORM, locked: false };
  const data = createPathData(style, geometry);
  if (isStrokeOnly(styleLeaf)) return { ...data, fill: data.stroke.paint, stroke: NO_STROKE };
  if (styleLeaf.type === 'emoji') {
    return { ...data, fill: styleLeaf.artwork.layers[0]?.fill ?? data.fill };
  }
  return styleLeaf.type === 'text' ? { ...data, strokeAlignment: 'outside' } : data;
}

/** Returns the area that the node covers. An icon or a line counts with the area of its stroke. */
function getPageArea(design: Design, nodeId: NodeId, resources: LayoutResources): PathGeometry {
  const areas = getVisibleLeafNodes(design, [nodeId]).flatMap((leaf) => {
    const data = convertLeafToPaths(leaf, resources);
    const paths = getLeafData(data ? [data] : []).filter(
      (part): part is LeafData<'path'> => part.type === 'path',
    );
    const parentMatrix = getParentMatrix(design, leaf.id);
    return paths.flatMap((path) => {
      const matrix = multiplyMatrices(parentMatrix, convertToMatrix(path.transform));
      const localAreas = getLocalAreas(resources.skia, path, isStrokeOnly(leaf));
      return localAreas.map((area) => transformGeometry(area, matrix));
    });
  });
  const [firstArea] = areas;
  return firstArea && areas.length === 1
    ? firstArea
    : combineGeometries(resources.skia, areas, 'union');
}

function getLocalAreas(skia: Skia, path: LeafData<'path'>, usesStroke: boolean): PathGeometry[] {
  const { fillRule } = path;
  const subpaths = stretchSubpaths(path.subpaths, path);
  const stroke = usesStroke && resolveStroke(path.stroke, createBounds(path));
  if (!stroke) return [{ subpaths, fillRule }];
  // Skia resolves overlaps between two paths more reliably than overlaps within one.
  return subpaths.map((subpath) =>
    getStrokeGeometry(skia, { subpaths: [subpath], fillRule }, stroke),
  );
}

function transformGeometry({ subpaths, fillRule }: PathGeometry, matrix: Matrix): PathGeometry {
  return { subpaths: transformSubpaths(subpaths, matrix), fillRule };
}
