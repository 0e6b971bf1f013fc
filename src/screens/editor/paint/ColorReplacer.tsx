import { type Draft } from 'immer';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { type Design } from '../../../document/design';
import { type NodeId } from '../../../document/node';
import { type Color } from '../../../document/paint';
import { type ColorReplacements } from '../../../editor/commands/style';
import { Section } from '../../../ui/components/Section';
import { ColorControl } from '../color/ColorControl';
import { ColorSwatches, SwatchRow } from '../color/Swatch';
import { useLiveEdit, type LiveEdit } from '../useLiveEdit';

/** Beyond this many swatches the row would be slow to show and of no use to scroll. */
const MAX_SWATCH_COUNT = 64;

interface ColorReplacerProps {
  /** The colors of the committed design. */
  colors: readonly Color[];
  initialColor?: Color;
  replaceColors: (
    draft: Draft<Design>,
    nodeIds: readonly NodeId[],
    replacements: ColorReplacements,
  ) => void;
  /** Returns the nodes that replacing `color` edits. The default is the selection. */
  getNodeIds?: (color: Color) => readonly NodeId[];
}

/** One swatch for each color. Choosing a swatch shows the control that replaces that color. */
export const ColorReplacer = observer(function ColorReplacer({
  colors,
  initialColor,
  replaceColors,
  getNodeIds,
}: ColorReplacerProps) {
  const [chosenColor, setChosenColor] = useState(initialColor);
  const [replacementColor, setReplacementColor] = useState<Color | null>(null);
  const sourceColor = colors.find((color) => color === chosenColor) ?? null;
  const replacementEdit = useLiveEdit(
    'Recolor',
    replaceColors,
    sourceColor && getNodeIds ? () => getNodeIds(sourceColor) : undefined,
  );

  const createColorEdit = (color: Color): LiveEdit<Color> => ({
    onChangeStart: replacementEdit.onChangeStart,
    onChange(newColor) {
      replacementEdit.onChange(new Map([[color, newColor]]));
      setReplacementColor(newColor);
    },
    onChangeEnd: replacementEdit.onChangeEnd,
  });

  // Once a replacement is committed, the swatch of the new color takes over.
  if (replacementColor && !sourceColor) {
    setChosenColor(replacementColor);
    setReplacementColor(null);
  }

  function toggleColor(color: Color) {
    setChosenColor(color === sourceColor ? undefined : color);
    setReplacementColor(null);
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
            color={replacementColor ?? sourceColor}
            edit={createColorEdit(sourceColor)}
          />
        </Section>
      )}
    </>
  );
});
