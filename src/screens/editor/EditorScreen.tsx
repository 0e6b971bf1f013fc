import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { type DesignId } from '../../document/design';
import { type NodeId } from '../../document/node';
import { revealNode } from '../../editor/actions/navigation';
import { type Editor } from '../../editor/editor';
import { DesignLoadingScreen } from '../../ui/components/DesignLoadingScreen';
import { EditorContext } from '../../ui/contexts/EditorContext';
import { EditorLayout } from './EditorLayout';
import { useEditorSession } from './useEditorSession';

export function EditorScreen() {
  const { designId } = useLocalSearchParams<{ designId: DesignId }>();
  return <DesignEditor key={designId} designId={designId} />;
}

function DesignEditor({ designId }: { designId: DesignId }) {
  const state = useEditorSession(designId);
  useNodeIdParameter(state.status === 'open' ? state.session.editor : null);

  if (state.status === 'open') {
    return (
      <EditorContext value={state.session.editor}>
        <EditorLayout session={state.session} />
      </EditorContext>
    );
  }
  return <DesignLoadingScreen title="" navigation="back" state={state} />;
}

/** Selects the node that another screen, such as a print warning, names in the route. */
function useNodeIdParameter(editor: Editor | null): void {
  const { nodeId } = useLocalSearchParams<{ nodeId?: NodeId }>();
  useEffect(() => {
    if (!editor || !nodeId) return;
    revealNode(editor, nodeId);
    router.setParams({ nodeId: undefined });
  }, [editor, nodeId]);
}
