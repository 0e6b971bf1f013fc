import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { Image, StyleSheet } from 'react-native';

import { STYLED_PRESETS, type TextPreset } from '../../../catalog/text/textPresets';
import { isDarkBackdrop } from '../../../editor/color/visibleColor';
import { sampleInsertionBackdrop } from '../../../editor/text/readableColors';
import { TileGrid } from '../../../ui/components/TileGrid';
import { Touchable } from '../../../ui/components/Touchable';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { PREVIEW_IMAGES } from '../../../ui/previewImages.generated';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { THEMES } from '../../../ui/theme/themes';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';

interface StyledPresetGridProps {
  onSelect: (preset: TextPreset) => void;
}

/** The tiles are light or dark like the page, so that they show the colors that will be added. */
export const StyledPresetGrid = observer(function StyledPresetGrid({
  onSelect,
}: StyledPresetGridProps) {
  const editor = useEditor();
  const theme = useTheme();
  const isPageDark = useMemo(
    () => computed(() => isDarkBackdrop(sampleInsertionBackdrop(editor))),
    [editor],
  ).get();
  const pageScheme = isPageDark ? 'dark' : 'light';
  const { colors } = theme.scheme === pageScheme ? theme : THEMES[pageScheme];

  return (
    <TileGrid columnCount={2}>
      {STYLED_PRESETS.map((preset) => (
        <Touchable
          key={preset.id}
          label={preset.name}
          onPress={() => onSelect(preset)}
          style={[styles.tile, { backgroundColor: colors.surfaceMuted }]}
        >
          <Image
            source={PREVIEW_IMAGES[`text/${preset.id}-${pageScheme}.png`]}
            resizeMode="contain"
            style={styles.preview}
          />
        </Touchable>
      ))}
    </TileGrid>
  );
});

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'center',
    height: 88,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
  },
  preview: { width: '100%', height: '100%' },
});
