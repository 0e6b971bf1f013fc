import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { Image, StyleSheet } from 'react-native';

import { STYLED_PRESETS, type TextPreset } from '../../../catalog/text/textPresets';
import { isDarkBackdrop } from '../../../editor/color/visibleColor';
import {
  chooseReadableVariant,
  sampleInsertionBackdrop,
} from '../../../editor/text/readableColors';
import { Text } from '../../../ui/components/Text';
import { TileGrid } from '../../../ui/components/TileGrid';
import { Touchable } from '../../../ui/components/Touchable';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { THEMES } from '../../../ui/theme/themes';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';
import { useTextPreviews } from './useTextPreviews';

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
  const texts = useMemo(
    () => STYLED_PRESETS.map((preset) => chooseReadableVariant(preset, [colors.surfaceMuted])),
    [colors],
  );
  const uris = useTextPreviews(texts);

  return (
    <TileGrid columnCount={2}>
      {STYLED_PRESETS.map((preset, index) => {
        const uri = uris[index];
        return (
          <Touchable
            key={preset.name}
            label={preset.name}
            onPress={() => onSelect(preset)}
            style={[styles.tile, { backgroundColor: colors.surfaceMuted }]}
          >
            {uri && <Image source={{ uri }} resizeMode="contain" style={styles.preview} />}
            {uri === null && (
              <Text align="center" style={{ color: colors.text }}>
                {preset.name}
              </Text>
            )}
          </Touchable>
        );
      })}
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
  preview: { flex: 1 },
});
