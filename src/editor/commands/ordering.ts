import { type Draft } from 'immer';

import { type Design } from '../../document/design';
import { type NodeId } from '../../document/node';
import { getBaseDesign } from './command';
import { rewriteSiblingLists } from './siblings';

export type ReorderDirection = 'front' | 'forward' | 'backward' | 'back';

/** Moves each node among its siblings. The moved nodes keep their relative order. */
export function reorderNodes(
  draft: Draft<Design>,
  nodeIds: readonly NodeId[],
  direction: ReorderDirection,
): void {
  const movedIds = new Set(nodeIds);
  rewriteSiblingLists(draft, getBaseDesign(draft), (siblingIds) => {
    const movedSiblingIds = siblingIds.filter((id) => movedIds.has(id));
    const otherIds = siblingIds.filter((id) => !movedIds.has(id));
    switch (direction) {
      case 'front':
        return [...otherIds, ...movedSiblingIds];
      case 'back':
        return [...movedSiblingIds, ...otherIds];
      case 'forward':
        return shiftTowardEnd(siblingIds, movedIds);
      case 'backward':
        return shiftTowardEnd([...siblingIds].reverse(), movedIds).reverse();
    }
  });
}

/** Moves each run of `movedIds` past the one sibling that follows it. */
function shiftTowardEnd(siblingIds: readonly NodeId[], movedIds: ReadonlySet<NodeId>): NodeId[] {
  const result: NodeId[] = [];
  let runLength = 0;
  for (const id of siblingIds) {
    if (movedIds.has(id)) {
      result.push(id);
      runLength += 1;
    } else {
      result.splice(result.length - runLength, 0, id);
      runLength = 0;
    }
  }
  return result;
}
