import Plus from 'lucide-react-native/icons/plus';

import {
  BODY_PRESET,
  HEADING_PRESET,
  SUBHEADING_PRESET,
  type TextPreset,
} from '../../../catalog/text/textPresets';
import { addText } from '../../../editor/text/addText';
import { Icon } from '../../../ui/components/Icon';
import { Section } from '../../../ui/components/Section';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { useApp } from '../../../ui/contexts/AppContext';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useExclusiveTask } from '../../../ui/hooks/useExclusiveTask';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/theme/tokens';
import { StyledPresetGrid } from './StyledPresetGrid';

const PLAIN_ROWS = [
  { preset: HEADING_PRESET, brandFontKey: 'brandHeadingFontId', variant: 'subtitle' },
  { preset: SUBHEADING_PRESET, brandFontKey: 'brandHeadingFontId', variant: 'heading' },
  { preset: BODY_PRESET, brandFontKey: 'brandBodyFontId', variant: 'body' },
] as const;

export function AddTextPanel() {
  const editor = useEditor();
  const { preferences } = useApp();
  const styles = useStyles();
  const { runTask } = useExclusiveTask();

  function addPreset(preset: TextPreset, fontId = preset.text.fontId) {
    void runTask(preset.name, () =>
      addText(editor, { ...preset, text: { ...preset.text, fontId } }),
    );
  }

  return (
    <>
      {PLAIN_ROWS.map(({ preset, brandFontKey, variant }) => (
        <Touchable
          key={preset.name}
          label={preset.name}
          onPress={() => addPreset(preset, preferences.value[brandFontKey] ?? undefined)}
          style={styles.row}
        >
          <Text variant={variant} style={styles.label}>
            {preset.name}
          </Text>
          <Icon icon={Plus} size={18} color="textMuted" />
        </Touchable>
      ))}
      <Section title="Styles">
        <StyledPresetGrid onSelect={addPreset} />
      </Section>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  label: { flex: 1 },
}));
