import { useEffect, type ReactNode } from 'react';

import { type PanelId } from '../../../editor/stores/PanelStore';
import { type ChoiceProps } from '../../../ui/components/option';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { isPanelAvailable, PANEL_DEFINITIONS, PANEL_TAB_GROUPS } from './panelDefinitions';

export interface OpenPanel {
  id: PanelId;
  title: string;
  tabs?: ChoiceProps<PanelId>;
  headerActions: ReactNode;
  content: ReactNode;
  isVirtualized: boolean;
}

/** Returns the parts of the open panel, and closes a panel that no longer applies to the selection. */
export function useOpenPanel(): OpenPanel | null {
  const editor = useEditor();
  const { panels, selection } = editor;
  const id = panels.openPanelId;
  const isAvailable = id !== null && isPanelAvailable(editor, PANEL_DEFINITIONS[id]);

  useEffect(() => {
    if (id && !isAvailable) panels.closePanel();
  }, [id, isAvailable, panels]);

  if (!isAvailable) return null;
  const { title, Content, HeaderActions, nodeTypes, isVirtualized = false } = PANEL_DEFINITIONS[id];
  const options = (PANEL_TAB_GROUPS.find((group) => group.includes(id)) ?? []).flatMap((value) => {
    const tab = PANEL_DEFINITIONS[value];
    return isPanelAvailable(editor, tab) ? [{ value, label: tab.title }] : [];
  });
  return {
    id,
    title,
    tabs:
      options.length > 1
        ? { options, value: id, onChange: (tabId) => panels.openPanel(tabId) }
        : undefined,
    headerActions: HeaderActions && <HeaderActions />,
    // A panel that edits the selection starts afresh for each selection.
    content: <Content key={nodeTypes && selection.nodeIds.join()} />,
    isVirtualized,
  };
}
