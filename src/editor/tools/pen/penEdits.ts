import { LEAF_DEFAULTS } from '../../../document/nodeData';
import { createSolidPaint, type Stroke } from '../../../document/paint';
import { getNode } from '../../../document/tree';
import { type Subpath } from '../../../geometry/path';
import { insertAndSelectNodes } from '../../actions/insertion';
import { chooseVisibleColor, FILL_COLORS } from '../../color/visibleColor';
import { getDefaultStrokeWidth, setFill } from '../../commands/style';
import { type Editor } from '../../editor';
import { getPageSubpaths, setPageSubpaths } from '../../path/pageSubpaths';
import { createPathData } from '../../path/pathNodeData';
import { mapSubpath, reversePoints } from '../../path/subpathEditing';
import { type OpenEnd } from './openEnds';

/** Adds a stroked path. Returns its last end, or null when the edit is rejected. */
export function insertPath(editor: Editor, subpath: Subpath): OpenEnd | null {
  const stroke: Stroke = {
    paint: createSolidPaint(chooseVisibleColor(editor, FILL_COLORS, subpath.points.slice(0, 1))),
    width: getDefaultStrokeWidth(editor.document.design),
    lineCap: 'round',
    lineJoin: 'round',
    dashPattern: null,
  };
  const data = createPathData(
    { ...LEAF_DEFAULTS, stroke },
    { subpaths: [subpath], fillRule: 'nonzero' },
  );
  const [nodeId] = insertAndSelectNodes(editor, 'Draw path', [data]);
  return nodeId ? { nodeId, subpathIndex: 0, isStart: false } : null;
}

/** Replaces the subpath of `end`. Closing an unfilled path fills it with the paint of its stroke. */
export function replaceSubpath(
  { document }: Editor,
  end: OpenEnd,
  { closed, points }: Subpath,
): void {
  const node = getNode(document.design, end.nodeId);
  if (node.type !== 'path') return;
  const subpaths = mapSubpath(getPageSubpaths(document.design, node), end.subpathIndex, () => ({
    closed,
    points: end.isStart ? reversePoints(points) : points,
  }));
  const needsFill = closed && subpaths.length === 1 && node.fill.kind === 'none';
  document.runTransaction(
    closed ? 'Close path' : 'Add point',
    (draft) => setPageSubpaths(draft, node, subpaths),
    (draft) => setFill(draft, [node.id], needsFill ? node.stroke.paint : node.fill),
  );
}
