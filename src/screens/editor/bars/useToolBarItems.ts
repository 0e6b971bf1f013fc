import ImageIcon from 'lucide-react-native/icons/image';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Pipette from 'lucide-react-native/icons/pipette';
import Shapes from 'lucide-react-native/icons/shapes';
import Smile from 'lucide-react-native/icons/smile';
import Spline from 'lucide-react-native/icons/spline';
import Star from 'lucide-react-native/icons/star';
import Type from 'lucide-react-native/icons/type';

import { type Color } from '../../../document/paint';
import { setMainColor } from '../../../editor/commands/style';
import { type PanelId } from '../../../editor/stores/PanelStore';
import { type ToolId } from '../../../editor/tools/tools';
import { type IconComponent } from '../../../ui/components/Icon';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useToast } from '../../../ui/overlays/useToast';
import { useRecentColors } from '../color/useRecentColors';

/** A button that either activates a canvas tool or opens a panel that inserts something. */
export type ToolBarItem = { label: string; icon: IconComponent } & (
  | { toolId: ToolId; /** Replaces the plain activation of the tool. */ activateTool?: () => void }
  | { panelId: PanelId }
);

export function useToolBarItems(): ToolBarItem[] {
  const { document, selection, tools } = useEditor();
  const { addRecentColor } = useRecentColors();
  const toast = useToast();

  function applyPickedColor(color: Color) {
    addRecentColor(color);
    document.runTransaction('Color', (draft) =>
      setMainColor(draft, selection.unlockedNodeIds, color),
    );
    const message =
      selection.unlockedNodeIds.length > 0 ? `Picked ${color}` : `${color} added to recent colors`;
    toast.showToast({ message, icon: Pipette });
  }

  return [
    { label: 'Select', icon: MousePointer2, toolId: 'select' },
    { label: 'Pen', icon: PenTool, toolId: 'pen' },
    { label: 'Points', icon: Spline, toolId: 'points' },
    { label: 'Shape', icon: Shapes, panelId: 'shapes' },
    { label: 'Icon', icon: Star, panelId: 'icons' },
    { label: 'Emoji', icon: Smile, panelId: 'emoji' },
    { label: 'Text', icon: Type, panelId: 'addText' },
    { label: 'Image', icon: ImageIcon, panelId: 'addImage' },
    {
      label: 'Dropper',
      icon: Pipette,
      toolId: 'eyedropper',
      activateTool: () => tools.getTool('eyedropper').requestColor(applyPickedColor),
    },
  ];
}
