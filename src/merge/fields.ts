import { type Design } from '../document/design';
import { type MergeList } from '../document/mergeList';
import { type NodeId, type TextNode } from '../document/node';
import { getVisibleLeafNodes } from '../document/tree';
import { getColumnKind, getLabelKey } from './list/columnKind';
import { type MergeTable } from './mergeTable';

/** Longer text is no column name, and is not worth normalizing. */
const MAX_LABEL_LENGTH = 24;

const nameNodeResults = new WeakMap<Design, boolean>();

type ColumnMapping = MergeList['columnIndexByNodeId'];

/** A text node and the column that fills it. */
export interface Field {
  node: TextNode;
  columnIndex: number;
}

/** Returns the visible text nodes of every page, in paint order. */
export function getTextNodes(design: Design): TextNode[] {
  const rootIds = design.pages.flatMap(({ rootLayerIds }) => rootLayerIds);
  return getVisibleLeafNodes(design, rootIds).filter((node) => node.type === 'text');
}

/** Omits a mapped node that has been deleted, hidden or converted to a path. */
export function getFields(design: Design, mapping: ColumnMapping): Field[] {
  const columnIndexes = new Map(Object.entries(mapping));
  return getTextNodes(design).flatMap((node) => {
    const columnIndex = columnIndexes.get(node.id);
    return columnIndex === undefined ? [] : [{ node, columnIndex }];
  });
}

/** Returns the mapping of `fields` after an edit. A null `oldField` adds; a null `newField` removes. */
export function replaceField(
  fields: readonly Field[],
  oldField: Field | null,
  newField: Field | null,
): ColumnMapping {
  const entries = [...fields.filter((field) => field !== oldField), newField]
    .filter((field) => field !== null)
    .map(({ node, columnIndex }) => [node.id, columnIndex] as const);
  return Object.fromEntries(entries);
}

/** Returns the column for a new field: the names, or else the first column that no field uses. */
export function chooseColumnIndex(
  fields: readonly Field[],
  { columnNames, nameColumnIndex }: MergeTable,
): number {
  const unusedIndex = [nameColumnIndex, ...columnNames.keys()].find((index) =>
    fields.every(({ columnIndex }) => columnIndex !== index),
  );
  return unusedIndex ?? nameColumnIndex;
}

/**
 * Names go into `selectedNodeId`, or else the nodes called "Name", or else the largest text. Other
 * columns go into the nodes that their headers name or, without a header, the named nodes in order.
 */
export function createDefaultMapping(
  design: Design,
  { columnNames, nameColumnIndex }: MergeTable,
  selectedNodeId?: NodeId,
): ColumnMapping {
  const mapping: ColumnMapping = {};
  const unmatchedNodes: TextNode[] = [];
  for (const node of getTextNodes(design)) {
    const columnIndex = isNameNode(node) ? -1 : findMatchingColumnIndex(node, columnNames);
    if (columnIndex === -1) unmatchedNodes.push(node);
    else mapping[node.id] = columnIndex;
  }
  if (Object.values(mapping).includes(nameColumnIndex)) return mapping;

  const nameNodes = findNameNodes(unmatchedNodes, selectedNodeId, Object.keys(mapping).length > 0);
  for (const { id } of nameNodes) mapping[id] = nameColumnIndex;
  if (columnNames.some(Boolean)) return mapping;

  const otherIndexes = [...columnNames.keys()].filter((index) => index !== nameColumnIndex);
  const namedNodes = unmatchedNodes.filter((node) => node.name && !nameNodes.includes(node));
  namedNodes.forEach(({ id }, index) => {
    if (otherIndexes[index] !== undefined) mapping[id] = otherIndexes[index];
  });
  return mapping;
}

function findNameNodes(
  nodes: TextNode[],
  selectedNodeId: NodeId | undefined,
  hasOtherFields: boolean,
): TextNode[] {
  const selectedNode = nodes.find(({ id }) => id === selectedNodeId);
  if (selectedNode && !isNameNode(selectedNode)) return [selectedNode];
  const nameNodes = nodes.filter(isNameNode);
  if (nameNodes.length > 0 || hasOtherFields) return nameNodes;
  return [...nodes].sort((first, second) => second.size - first.size).slice(0, 1);
}

function findMatchingColumnIndex(node: TextNode, columnNames: string[]): number {
  // An unnamed "Date" or "Class" is usually a caption. A placeholder is named or has brackets.
  if (!node.name && !/^[[{<«]/.test(node.content)) return -1;
  const key = getLabelKey(getNodeLabel(node));
  const exactIndex = columnNames.findIndex((name) => key !== '' && getLabelKey(name) === key);
  const kind = getColumnKind(key);
  if (exactIndex !== -1 || kind === null || kind === 'other') return exactIndex;
  return columnNames.findIndex((name) => getColumnKind(name) === kind);
}

/** Cached by the identity of `design`, because the editor asks on every render of its chips. */
export function hasNameNode(design: Design): boolean {
  const result = nameNodeResults.get(design) ?? getTextNodes(design).some(isNameNode);
  nameNodeResults.set(design, result);
  return result;
}

export function isNameNode(node: TextNode): boolean {
  const label = getNodeLabel(node);
  return label.length <= MAX_LABEL_LENGTH && getColumnKind(label) === 'name';
}

function getNodeLabel({ name, content }: TextNode): string {
  return name || content;
}
