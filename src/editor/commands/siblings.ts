import { type Draft } from 'immer';

import { getPage, type Design, type PageId } from '../../document/design';
import { type NodeId } from '../../document/node';
import { getNode } from '../../document/tree';

/** The owner of a list of siblings: a group, or the page when `groupId` is null. */
export interface Container {
  pageId: PageId;
  groupId: NodeId | null;
}

function getSiblingIds(design: Design, { pageId, groupId }: Container): NodeId[] {
  if (groupId === null) return getPage(design, pageId).rootLayerIds;
  const group = getNode(design, groupId);
  if (group.type !== 'group') throw new TypeError(`groupId ${groupId} is a ${group.type} node`);
  return group.childIds;
}

/**
 * Replaces each sibling list of `design` with the result of `rewriteList`, innermost lists first.
 * A group that loses all of its children is deleted.
 */
export function rewriteSiblingLists(
  draft: Draft<Design>,
  design: Design,
  rewriteList: (siblingIds: NodeId[], container: Container) => NodeId[],
): void {
  const rewriteContainer = (container: Container): NodeId[] => {
    const siblingIds = getSiblingIds(design, container);
    const emptyGroupIds = new Set(
      siblingIds.filter(
        (groupId) =>
          getNode(design, groupId).type === 'group' &&
          rewriteContainer({ ...container, groupId }).length === 0,
      ),
    );
    const newIds = rewriteList(siblingIds, container).filter((id) => !emptyGroupIds.has(id));
    const hasChanged =
      newIds.length !== siblingIds.length || newIds.some((id, index) => id !== siblingIds[index]);
    if (hasChanged) setSiblingIds(draft, container, newIds);
    return newIds;
  };
  for (const page of design.pages) rewriteContainer({ pageId: page.id, groupId: null });
}

function setSiblingIds(draft: Draft<Design>, container: Container, siblingIds: NodeId[]): void {
  if (container.groupId === null) {
    getPage(draft, container.pageId).rootLayerIds = siblingIds;
  } else if (siblingIds.length === 0) {
    delete draft.nodes[container.groupId];
  } else {
    Object.assign(getNode(draft, container.groupId), { childIds: siblingIds });
  }
}
