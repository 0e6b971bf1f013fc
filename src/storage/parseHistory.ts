import { type Design } from '../document/design';
import { historySchema, type History } from '../document/history';
import { type NodeRecord } from '../document/node';
import { applyPatch, type Patch, type PatchSide } from '../document/patch';
import { assertValidChange, InvalidDesignError, parseDesign } from '../document/validation';
import { hasSameContent } from './designState';

/** Checks that every undo and redo step of an untrusted history leaves `design` valid. */
export function parseHistory(value: unknown, design: Design): History {
  const history = historySchema.parse(value);
  assertValidSequence(history);
  const patches = history.entries.map(({ patch }) => patch);
  assertRoundTrip(design, patches.slice(0, history.appliedCount).reverse(), 'before', 'after');
  assertRoundTrip(design, patches.slice(history.appliedCount), 'after', 'before');
  return history;
}

function assertValidSequence({ entries, appliedCount }: History): void {
  if (appliedCount > entries.length) {
    throw new InvalidDesignError(
      `appliedCount must be at most ${entries.length}, received ${appliedCount}`,
    );
  }
  let previousSeq = -1;
  for (const { seq } of entries) {
    if (seq <= previousSeq) {
      throw new InvalidDesignError(`seq must be greater than ${previousSeq}, received ${seq}`);
    }
    previousSeq = seq;
  }
}

/** Applies `side` of each patch, then `inverseSide` in reverse order, which must restore `design`. */
function assertRoundTrip(
  design: Design,
  patches: readonly Patch[],
  side: PatchSide,
  inverseSide: PatchSide,
): void {
  if (patches.length === 0) return;
  const replica = { ...design, nodes: { ...design.nodes } };
  for (const patch of patches) replayPatch(replica, patch, side);
  for (const patch of [...patches].reverse()) replayPatch(replica, patch, inverseSide);
  if (hasSameContent(design, replica)) return;
  // A patch keeps the unknown keys that parsing strips from a design. They are not a difference.
  if (!hasSameContent(design, parseDesign(replica))) {
    throw new InvalidDesignError(`history does not lead back to design ${design.id}`);
  }
}

/** Mutates `replica`, so that a step does not copy the nodes that it leaves unchanged. */
function replayPatch(replica: Design, patch: Patch, side: PatchSide): void {
  const { nodes } = replica;
  const changedNodes: NodeRecord = {};
  for (const nodeId of Object.keys(patch.nodes)) {
    const node = nodes[nodeId];
    if (node) changedNodes[nodeId] = node;
    delete nodes[nodeId];
  }
  const result = applyPatch({ ...replica, nodes: changedNodes }, patch, side);
  Object.assign(nodes, result.nodes);
  Object.assign(replica, result, { nodes });
  assertValidChange(replica, patch);
}
