import Palette from 'lucide-react-native/icons/palette';
import { type ReactNode } from 'react';
import { type GestureResponderEvent } from 'react-native';

import { type Paint } from '../../../document/paint';
import { type Editor } from '../../../editor/editor';
import { type PanelId } from '../../../editor/stores/PanelStore';
import { type IconComponent } from '../../../ui/components/Icon';
import { PaintDot } from '../color/PaintPreview';

const PAINT_KIND_LABELS = { none: 'None', linear: 'Linear', radial: 'Radial' };

/** A property or action of the selection: a chip, or on tablets a row if it opens a panel. */
export interface PropertyEntry {
  label: string;
  icon?: IconComponent;
  /** Shows the current value, such as a color swatch. */
  preview?: ReactNode;
  /** For a preview that is text itself, such as a font's name. */
  isChipLabelHidden?: boolean;
  /** The current value in words. Only a row has room for it. */
  value?: string;
  /** The panel that `onPress` opens. */
  panelId?: PanelId;
  onPress: (event: GestureResponderEvent) => void;
}

export function createPanelEntry(
  { panels }: Editor,
  panelId: PanelId,
  label: string,
  icon: IconComponent,
): PropertyEntry {
  return { label, icon, panelId, onPress: () => panels.openPanel(panelId) };
}

export function createPaintEntry(
  { panels }: Editor,
  panelId: PanelId,
  label: string,
  paint: Paint,
): PropertyEntry {
  return {
    label,
    panelId,
    preview: <PaintDot paint={paint} size={20} />,
    value: paint.kind === 'solid' ? paint.color : PAINT_KIND_LABELS[paint.kind],
    onPress: () => panels.openPanel(panelId),
  };
}

export function createColorsEntry(editor: Editor): PropertyEntry {
  return createPanelEntry(editor, 'selectionColors', 'Colors', Palette);
}
