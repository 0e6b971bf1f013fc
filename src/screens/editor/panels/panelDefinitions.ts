import { type ComponentType } from 'react';

import { type NodeType } from '../../../document/node';
import { getNode } from '../../../document/tree';
import { type Editor } from '../../../editor/editor';
import { type PanelId } from '../../../editor/stores/PanelStore';
import { AlignPanel } from '../arrange/AlignPanel';
import { PositionPanel } from '../arrange/PositionPanel';
import { ShapeParametersPanel } from '../arrange/ShapeParametersPanel';
import { AssetPicker } from '../assets/AssetPicker';
import { AddImagePanel } from '../image/AddImagePanel';
import { AdjustmentsPanel, ResetAdjustmentsButton } from '../image/AdjustmentsPanel';
import { PlacePhotoPanel } from '../image/PlacePhotoPanel';
import { LayersHeaderActions } from '../layers/LayersHeaderActions';
import { LayersPanel } from '../layers/LayersPanel';
import { PageSizePanel } from '../pages/PageSizePanel';
import { BackgroundPanel } from '../paint/BackgroundPanel';
import { DesignColorsPanel } from '../paint/DesignColorsPanel';
import { FillPanel } from '../paint/FillPanel';
import { OpacityPanel } from '../paint/OpacityPanel';
import { SelectionColorsPanel } from '../paint/SelectionColorsPanel';
import { ShadowPanel } from '../paint/ShadowPanel';
import { StrokePanel } from '../paint/StrokePanel';
import { AddQrPanel } from '../qr/AddQrPanel';
import { QrColorsPanel } from '../qr/QrColorsPanel';
import { QrContentPanel } from '../qr/QrContentPanel';
import { AddTextPanel } from '../text/AddTextPanel';
import { FontPanel } from '../text/FontPanel';
import { TextContentActions, TextContentPanel } from '../text/TextContentPanel';
import { TextFormatPanel } from '../text/TextFormatPanel';
import { CombinePanel } from '../vector/CombinePanel';

export interface PanelDefinition {
  title: string;
  Content: ComponentType;
  /** Buttons in the panel's header. */
  HeaderActions?: ComponentType;
  /** The panel edits the selection, and closes unless each unlocked node has one of these types. */
  nodeTypes?: readonly NodeType[] | 'any';
  /** The content fills the panel and scrolls itself. */
  isVirtualized?: boolean;
}

const SHAPE_TYPES = ['rect', 'ellipse', 'polygon', 'star', 'path'] as const;
const ASSET_PICKER: PanelDefinition = { title: 'Add', Content: AssetPicker, isVirtualized: true };

export const PANEL_DEFINITIONS: Record<PanelId, PanelDefinition> = {
  layers: {
    title: 'Layers',
    Content: LayersPanel,
    HeaderActions: LayersHeaderActions,
    isVirtualized: true,
  },
  shapes: ASSET_PICKER,
  icons: ASSET_PICKER,
  emoji: ASSET_PICKER,

  fill: { title: 'Fill', Content: FillPanel, nodeTypes: SHAPE_TYPES },
  stroke: { title: 'Stroke', Content: StrokePanel, nodeTypes: [...SHAPE_TYPES, 'icon', 'image'] },
  shadow: { title: 'Shadow', Content: ShadowPanel, nodeTypes: 'any' },
  opacity: { title: 'Opacity', Content: OpacityPanel, nodeTypes: 'any' },
  selectionColors: { title: 'Colors', Content: SelectionColorsPanel, nodeTypes: 'any' },
  shapeParameters: {
    title: 'Shape',
    Content: ShapeParametersPanel,
    nodeTypes: ['rect', 'polygon', 'star'],
  },
  position: { title: 'Position', Content: PositionPanel, nodeTypes: 'any' },
  combine: { title: 'Combine', Content: CombinePanel, nodeTypes: 'any' },
  align: { title: 'Align', Content: AlignPanel, nodeTypes: 'any' },

  addText: { title: 'Add text', Content: AddTextPanel },
  textContent: {
    title: 'Edit text',
    Content: TextContentPanel,
    HeaderActions: TextContentActions,
    nodeTypes: ['text'],
  },
  font: { title: 'Font', Content: FontPanel, nodeTypes: ['text'] },
  textFormat: { title: 'Format', Content: TextFormatPanel, nodeTypes: ['text'] },
  textColor: { title: 'Color', Content: FillPanel, nodeTypes: ['text'] },
  textOutline: { title: 'Outline', Content: StrokePanel, nodeTypes: ['text'] },

  addImage: { title: 'Image', Content: AddImagePanel },
  placePhoto: {
    title: 'Choose a photo',
    Content: PlacePhotoPanel,
    nodeTypes: [...SHAPE_TYPES, 'image'],
  },
  imageAdjustments: {
    title: 'Adjust',
    Content: AdjustmentsPanel,
    HeaderActions: ResetAdjustmentsButton,
    nodeTypes: ['image'],
  },
  imageCorners: { title: 'Corners', Content: ShapeParametersPanel, nodeTypes: ['image'] },
  imageBorder: { title: 'Border', Content: StrokePanel, nodeTypes: ['image'] },

  addQr: { title: 'QR code', Content: AddQrPanel },
  qrContent: { title: 'QR code', Content: QrContentPanel, nodeTypes: ['qr'] },
  qrColors: { title: 'Colors', Content: QrColorsPanel, nodeTypes: ['qr'] },

  background: { title: 'Background', Content: BackgroundPanel },
  designColors: { title: 'Colors', Content: DesignColorsPanel },
  pageSize: { title: 'Resize', Content: PageSizePanel },
};

/** Panels that appear as each other's tabs. */
export const PANEL_TAB_GROUPS: readonly (readonly PanelId[])[] = [
  ['fill', 'stroke', 'shadow'],
  ['position', 'align'],
  ['font', 'textFormat', 'textColor', 'textOutline'],
  ['qrContent', 'qrColors'],
  ['background', 'designColors', 'pageSize'],
];

export function isPanelAvailable(
  { document, selection }: Editor,
  { nodeTypes }: PanelDefinition,
): boolean {
  if (!nodeTypes) return true;
  const nodeIds = selection.unlockedNodeIds;
  if (nodeIds.length === 0) return false;
  return (
    nodeTypes === 'any' ||
    nodeIds.every((id) => nodeTypes.includes(getNode(document.design, id).type))
  );
}
