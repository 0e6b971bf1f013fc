import { getPage, type Design } from '../../../document/design';
import { type NodeId } from '../../../document/node';
import { getVisibleLeafNodes, isNodeLocked } from '../../../document/tree';
import { type PathPoint } from '../../../geometry/path';
import { type Editor } from '../../editor';
import { getPageSubpaths } from '../../path/pageSubpaths';
import { reversePoints } from '../../path/subpathEditing';

/** The end of an open subpath that the pen extends. */
export interface OpenEnd {
  nodeId: NodeId;
  subpathIndex: number;
  isStart: boolean;
}

/** Returns the subpath's page-space points, ending at `end`, or none if it is no longer open. */
export function getPointsToward(design: Design, end: OpenEnd): PathPoint[] {
  const node = design.nodes[end.nodeId];
  const subpath = node?.type === 'path' ? getPageSubpaths(design, node)[end.subpathIndex] : null;
  if (!subpath || subpath.closed) return [];
  return end.isStart ? reversePoints(subpath.points) : subpath.points;
}

/** Returns both ends of every open subpath that can be edited on the current page. */
export function listOpenEnds({
  document: { design },
  selection,
}: Editor): { end: OpenEnd; point: PathPoint }[] {
  return getVisibleLeafNodes(design, getPage(design, selection.pageId).rootLayerIds)
    .filter((node) => node.type === 'path')
    .filter(
      ({ id, subpaths }) => subpaths.some(({ closed }) => !closed) && !isNodeLocked(design, id),
    )
    .flatMap((node) =>
      getPageSubpaths(design, node).flatMap(({ closed, points }, subpathIndex) =>
        [false, true].flatMap((isStart) => {
          const point = points.at(isStart ? 0 : -1);
          return point && !closed
            ? [{ end: { nodeId: node.id, subpathIndex, isStart }, point }]
            : [];
        }),
      ),
    );
}
