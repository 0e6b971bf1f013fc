import { useState } from 'react';

import { useEditor } from '../../../ui/contexts/EditorContext';
import { useKeyboardHeight } from '../../../ui/hooks/useKeyboardHeight';
import { useLayout } from '../../../ui/theme/useLayout';

/** Below this window height, as on a phone in landscape, only one section is expanded at a time. */
const TWO_SECTIONS_MIN_HEIGHT = 600;

export interface DockState {
  isPropertiesExpanded: boolean;
  isLayersExpanded: boolean;
  canExpandBoth: boolean;
  toggleProperties: () => void;
  toggleLayers: () => void;
}

export function useDockState(): DockState {
  const { panels } = useEditor();
  const canExpandBoth = useLayout().height - useKeyboardHeight() >= TWO_SECTIONS_MIN_HEIGHT;
  const [sections, setSections] = useState({ properties: true, layers: canExpandBoth });
  const hasOpenPanel = panels.openPanelId !== null && panels.openPanelId !== 'layers';
  const isPropertiesExpanded = sections.properties || hasOpenPanel;
  const isLayersExpanded = sections.layers && (canExpandBoth || !isPropertiesExpanded);

  function expandSections(properties: boolean, layers: boolean) {
    if (!properties) panels.closePanel();
    setSections({ properties, layers });
  }

  return {
    isPropertiesExpanded,
    isLayersExpanded,
    canExpandBoth,
    toggleProperties: () => expandSections(!isPropertiesExpanded, isLayersExpanded),
    toggleLayers: () => expandSections(isPropertiesExpanded && canExpandBoth, !isLayersExpanded),
  };
}
