import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { type Color } from '../../../document/paint';
import {
  findColorUsage,
  getUsageColor,
  setUsageColor,
  type ColorOwner,
  type ColorUsage,
} from '../../../editor/color/colorUsage';
import { Section } from '../../../ui/components/Section';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { ColorControl } from '../color/ColorControl';
import { ColorSwatches, SwatchRow } from '../color/Swatch';
import { useLiveEdit } from '../controls/useLiveEdit';

/** Beyond this many swatches the row would be slow to show and of no use to scroll. */
const MAX_SWATCH_COUNT = 64;
const EMPTY_USAGE: ColorUsage = new Map();

interface ColorReplacerProps {
  /** The committed nodes and pages to recolor. */
  owners: readonly ColorOwner[];
  /** The distinct colors of `owners`. */
  colors: readonly Color[];
  initialColor?: Color;
}

/** One swatch for each color. Choosing a swatch shows the control that replaces that color. */
export const ColorReplacer = observer(function ColorReplacer({
  owners,
  colors,
  initialColor,
}: ColorReplacerProps) {
  const { document } = useEditor();
  const [usage, setUsage] = useState(() =>
    initialColor ? findColorUsage(owners, initialColor) : EMPTY_USAGE,
  );
  const sourceColor = getUsageColor(document.design, usage);
  const edit = useLiveEdit<Color>(
    'Recolor',
    (draft, _nodeIds, color) => setUsageColor(draft, usage, color),
    () => [...usage.keys()].filter((ownerId) => document.design.nodes[ownerId]),
  );

  function toggleColor(color: Color) {
    setUsage(color === sourceColor ? EMPTY_USAGE : findColorUsage(owners, color));
  }

  return (
    <>
      <Section title="Tap a color to change it">
        <SwatchRow>
          <ColorSwatches
            colors={colors.slice(0, MAX_SWATCH_COUNT)}
            selectedColor={sourceColor}
            labelPrefix="Change"
            onSelect={toggleColor}
          />
        </SwatchRow>
      </Section>
      {sourceColor && (
        <Section title="Change to">
          <ColorControl
            color={getUsageColor(document.liveDesign, usage) ?? sourceColor}
            edit={edit}
          />
        </Section>
      )}
    </>
  );
});
