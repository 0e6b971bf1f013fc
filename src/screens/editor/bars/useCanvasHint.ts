import { getPage } from '../../../document/design';
import { type Editor } from '../../../editor/editor';
import { findLowContrastQrNode } from '../../../editor/qr/qrActions';
import { useApp } from '../../../ui/contexts/AppContext';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useErrorDialog } from '../../../ui/hooks/useErrorDialog';
import { TOOL_CONTROLS } from './toolControls';

/** The tip about guides waits until the user is past the first few edits. */
const GUIDE_TIP_MIN_EDIT_COUNT = 5;

interface Hint {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Each is shown, when it is relevant, until the user dismisses it. */
const FIRST_USE_TIPS = [
  {
    id: 'blankPage',
    message: 'Start with text, a shape or an image',
    isRelevant: ({ document, selection }: Editor) =>
      getPage(document.design, selection.pageId).rootLayerIds.length === 0,
  },
  {
    id: 'longPress',
    message: 'Touch and hold an object for more',
    isRelevant: ({ document, selection }: Editor) =>
      getPage(document.design, selection.pageId).rootLayerIds.length > 0,
  },
  {
    id: 'guides',
    message: 'Drag or double-tap a ruler for a guide',
    isRelevant: ({ document }: Editor) =>
      document.history.entries.length >= GUIDE_TIP_MIN_EDIT_COUNT,
  },
];

/** Returns the active tool's guidance, the state of multi-select, a warning or a first-use tip. */
export function useCanvasHint(): Hint | null {
  const editor = useEditor();
  const { panels, selection, tools } = editor;
  const { preferences } = useApp();
  const showError = useErrorDialog();

  // The hint would cover the loupe.
  if (tools.activeToolId === 'eyedropper' && editor.pointer.isDragging) return null;

  const { getHint, ActionBar } = TOOL_CONTROLS[tools.activeToolId] ?? {};
  if (getHint) {
    const cancelAction = { label: 'Cancel', onPress: () => tools.activateTool('select') };
    return { message: getHint(editor), action: ActionBar ? undefined : cancelAction };
  }
  if (panels.openPanelId !== null) return getQrWarning(editor);
  if (selection.isMultiSelecting) {
    return {
      message: `${selection.nodeIds.length} selected · Tap or drag to add`,
      action: { label: 'Done', onPress: () => selection.setMultiSelecting(false) },
    };
  }
  const warning = getQrWarning(editor);
  if (warning || selection.nodeIds.length > 0) return warning;

  const { dismissedHintIds } = preferences.value;
  const tip = FIRST_USE_TIPS.find(
    ({ id, isRelevant }) => !dismissedHintIds.includes(id) && isRelevant(editor),
  );
  if (!tip) return null;
  const dismissTip = () => {
    preferences.updateValue({ dismissedHintIds: [...dismissedHintIds, tip.id] }).catch(showError);
  };
  return { message: tip.message, action: { label: 'Got it', onPress: dismissTip } };
}

function getQrWarning(editor: Editor): Hint | null {
  const { panels, selection } = editor;
  // The code's color panel shows its own warning.
  const node = panels.openPanelId === 'qrColors' ? null : findLowContrastQrNode(editor);
  if (!node) return null;
  const editColors = () => {
    selection.selectNodes([node.id]);
    panels.openPanel('qrColors');
  };
  return {
    message: 'QR code has too little contrast to scan',
    action: { label: 'Fix', onPress: editColors },
  };
}
