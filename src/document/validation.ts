import { z } from 'zod';

import { designSchema, pageSchema, type Design } from './design';
import { assertWithinLimit } from './limits';
import { nodeSchema, type NodeId } from './node';
import { createPageSize, pageSizeSchema } from './pageSize';
import { type Patch } from './patch';

export class InvalidDesignError extends Error {
  override name = 'InvalidDesignError';
}

const nodeSchemasByType = new Map<string, z.ZodObject>(
  nodeSchema.options.map((schema) => [schema.shape.type.value, schema]),
);

/** Checks the types, limits and structure of untrusted data. */
export function parseDesign(value: unknown): Design {
  const design = parseValue(designSchema, value, 'design');
  assertValidSize(design);
  assertValidTree(design);
  return design;
}

/**
 * Checks the parts of `design` that `patch` touches, in either direction. A valid design stays valid
 * through every change that passes, so whatever the editor saves can be opened again.
 */
export function assertValidChange(design: Design, patch: Patch): void {
  let hasTreeChange = patch.pageOrder !== undefined;
  if (patch.size) assertValidSize(design);
  for (const [pageId, change] of Object.entries(patch.pages)) {
    const fields = getChangedFields(change);
    const page = design.pages.find(({ id }) => id === pageId);
    if (page) assertValidFields(pageSchema, page, fields, `page ${pageId}`);
    hasTreeChange ||= !fields || fields.includes('rootLayerIds');
  }
  for (const [nodeId, change] of Object.entries(patch.nodes)) {
    const fields = getChangedFields(change);
    assertValidNode(design, nodeId, fields);
    hasTreeChange ||= !fields || fields.includes('childIds');
  }
  if (hasTreeChange) assertValidTree(design);
}

/** Returns null when the whole value is affected: it is added, removed or given another type. */
function getChangedFields({ before, after }: Patch['nodes'][string]): string[] | null {
  if (!before || !after) return null;
  const fields = Object.keys({ ...before, ...after });
  if (fields.includes('id')) throw new InvalidDesignError('a patch must not change an id');
  return fields.includes('type') ? null : fields;
}

function assertValidNode(design: Design, nodeId: NodeId, fields: string[] | null): void {
  const node = design.nodes[nodeId];
  if (!node) return;
  const schema = nodeSchemasByType.get(node.type);
  if (!schema) throw new InvalidDesignError(`node ${nodeId} has the unknown type ${node.type}`);
  if (node.type === 'text') assertWithinLimit('textLength', String(node.content).length);
  assertValidFields(schema, node, fields, `node ${nodeId}`);
}

function assertValidFields(
  schema: z.ZodObject,
  value: Record<string, unknown>,
  fields: string[] | null,
  description: string,
): void {
  if (!fields) {
    parseValue(schema, value, description);
    return;
  }
  for (const field of fields) {
    if (!Object.hasOwn(schema.shape, field)) {
      throw new InvalidDesignError(`${description} has the unknown field ${field}`);
    }
    parseValue(schema.shape[field], value[field], `${field} of ${description}`);
  }
}

function parseValue<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  description: string,
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new InvalidDesignError(`${description} is invalid: ${z.prettifyError(result.error)}`);
}

function assertValidSize(design: Design): void {
  const { widthPx, heightPx } = createPageSize(parseValue(pageSizeSchema, design, 'page size'));
  if (widthPx !== design.widthPx || heightPx !== design.heightPx) {
    throw new InvalidDesignError(
      `page size must be ${widthPx} × ${heightPx} px, received ${design.widthPx} × ${design.heightPx}`,
    );
  }
}

/** Checks that every node is reachable from exactly one page, by exactly one route. */
function assertValidTree(design: Design): void {
  const nodeCount = Object.keys(design.nodes).length;
  assertWithinLimit('nodeCount', nodeCount);
  assertWithinLimit('pageCount', design.pages.length);
  if (new Set(design.pages.map(({ id }) => id)).size !== design.pages.length) {
    throw new InvalidDesignError(`design ${design.id} has a repeated page id`);
  }
  const visitedIds = new Set<NodeId>();
  const visitNodes = (nodeIds: readonly NodeId[], groupDepth: number) => {
    assertWithinLimit('groupDepth', groupDepth);
    for (const nodeId of nodeIds) {
      const node = design.nodes[nodeId];
      if (node?.id !== nodeId) throw new InvalidDesignError(`nodeId ${nodeId} has no node`);
      if (visitedIds.has(nodeId)) throw new InvalidDesignError(`nodeId ${nodeId} is listed twice`);
      visitedIds.add(nodeId);
      if (node.type === 'group') visitNodes(node.childIds, groupDepth + 1);
    }
  };
  for (const page of design.pages) visitNodes(page.rootLayerIds, 0);
  if (visitedIds.size !== nodeCount) {
    throw new InvalidDesignError(`${nodeCount - visitedIds.size} nodes are on no page`);
  }
}
