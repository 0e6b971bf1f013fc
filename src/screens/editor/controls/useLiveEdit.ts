import { type Draft } from 'immer';
import { useEffect, useRef } from 'react';

import { type Design } from '../../../document/design';
import { type NodeId } from '../../../document/node';
import { type Transaction } from '../../../editor/stores/DocumentStore';
import { useEditor } from '../../../ui/contexts/EditorContext';

/** The change callbacks of a slider or another control that previews while it is dragged. */
export interface LiveEdit<Value> {
  onChangeStart: () => void;
  /** Between start and end it previews. On its own it is a complete undo step. */
  onChange: (value: Value) => void;
  onChangeEnd: () => void;
}

/**
 * Turns a control's changes into transactions, one for each drag. `getNodeIds` returns the nodes
 * that `applyValue` edits; the default is the unlocked selection.
 */
export function useLiveEdit<Value>(
  label: string,
  applyValue: (draft: Draft<Design>, nodeIds: readonly NodeId[], value: Value) => void,
  getNodeIds?: () => readonly NodeId[],
): LiveEdit<Value> {
  const { document, selection } = useEditor();
  const dragRef = useRef<{ transaction: Transaction; nodeIds: readonly NodeId[] } | null>(null);
  useEffect(() => () => dragRef.current?.transaction.commit(), []);

  // A field commits its text as it unmounts. By then the selection has changed, and the nodes that
  // the field showed may have been deleted.
  const renderedNodeIds = selection.unlockedNodeIds;
  const getEditedIds = () =>
    getNodeIds?.() ?? renderedNodeIds.filter((nodeId) => document.design.nodes[nodeId]);

  return {
    onChangeStart() {
      if (dragRef.current) return;
      const nodeIds = getEditedIds();
      dragRef.current = { transaction: document.beginTransaction(label, nodeIds), nodeIds };
    },
    onChange(value) {
      const drag = dragRef.current;
      if (drag) drag.transaction.update((draft) => applyValue(draft, drag.nodeIds, value));
      else document.runTransaction(label, (draft) => applyValue(draft, getEditedIds(), value));
    },
    onChangeEnd() {
      dragRef.current?.transaction.commit();
      dragRef.current = null;
    },
  };
}

/** Adapts `edit` to a control whose value is a part of the edited value. */
export function mapLiveEdit<Value, Part>(
  edit: LiveEdit<Value>,
  convertPart: (part: Part) => Value,
): LiveEdit<Part> {
  return { ...edit, onChange: (part) => edit.onChange(convertPart(part)) };
}
