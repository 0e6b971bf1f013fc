import Italic from 'lucide-react-native/icons/italic';
import TextAlignCenter from 'lucide-react-native/icons/text-align-center';
import TextAlignEnd from 'lucide-react-native/icons/text-align-end';
import TextAlignJustify from 'lucide-react-native/icons/text-align-justify';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { setFontStyle } from '../../../editor/text/setFontStyle';
import { TaskQueue } from '../../../storage/TaskQueue';
import {
  FONT_FAMILIES,
  resolveFace,
  WEIGHT_NAMES,
  type FontStyle,
} from '../../../text/fonts/fontCatalog';
import { IconButton } from '../../../ui/components/IconButton';
import { SegmentedControl } from '../../../ui/components/inputs/SegmentedControl';
import { SelectButton } from '../../../ui/components/inputs/SelectButton';
import { useApp } from '../../../ui/contexts/AppContext';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useRetryableTask } from '../../../ui/hooks/useRetryableTask';
import { SPACING } from '../../../ui/theme/tokens';
import { FontGrid } from './FontGrid';
import { SizeSlider } from './SizeSlider';
import { useSelectedText } from './useSelectedText';

const ALIGNMENT_OPTIONS = [
  { value: 'left', label: 'Align left', icon: TextAlignStart },
  { value: 'center', label: 'Align center', icon: TextAlignCenter },
  { value: 'right', label: 'Align right', icon: TextAlignEnd },
  { value: 'justify', label: 'Justify', icon: TextAlignJustify },
] as const;

export const FontPanel = observer(function FontPanel() {
  const editor = useEditor();
  const { brandHeadingFontId, brandBodyFontId } = useApp().preferences.value;
  const text = useSelectedText();
  const runTask = useRetryableTask();
  // Fonts load at different speeds, and the one that was tapped last must be applied last.
  const [changeQueue] = useState(() => new TaskQueue());
  if (!text) return null;

  const { node, edit } = text;
  const face = resolveFace(node);
  const { weights, italicWeights } = FONT_FAMILIES[node.fontId];
  const availableWeights = face.italic ? italicWeights : weights;
  const changeStyle = (style: Partial<FontStyle>) =>
    runTask(() => changeQueue.runTask(() => setFontStyle(editor, style)));

  return (
    <>
      <FontGrid
        value={node.fontId}
        preferredFontIds={[brandHeadingFontId, brandBodyFontId].filter((id) => id !== null)}
        onChange={(fontId) => changeStyle({ fontId })}
      />
      <SizeSlider text={text} />
      <View style={styles.row}>
        <SelectButton
          label="Weight"
          options={availableWeights.map((value) => ({ value, label: WEIGHT_NAMES[value] }))}
          value={face.weight}
          disabled={availableWeights.length === 1}
          onChange={(weight) => changeStyle({ weight })}
          style={styles.weight}
        />
        <IconButton
          label="Italic"
          icon={Italic}
          iconSize={18}
          selected={face.italic}
          disabled={italicWeights.length === 0}
          onPress={() => changeStyle({ italic: !face.italic })}
        />
        <SegmentedControl
          label="Alignment"
          options={ALIGNMENT_OPTIONS}
          value={node.align}
          onChange={(align) => edit.onChange({ align })}
          style={styles.alignment}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  weight: { flexGrow: 1, flexBasis: 120 },
  alignment: { flexGrow: 1, flexBasis: 182 },
});
