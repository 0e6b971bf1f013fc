import { View } from 'react-native';

import { formatDimensions, type SizePreset } from '../../catalog/sizePresets';
import { createPageSize } from '../../document/pageSize';
import { type Size } from '../../geometry/bounds';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/tokens';

const PREVIEW_SIZE = 46;
const LARGEST_PAPER_SIDE_INCHES = 24;
/** Flattens the differences between paper sizes, so that a card stays legible beside a poster. */
const PAPER_SCALE_EXPONENT = 0.22;

interface PresetTileProps {
  preset: SizePreset;
  /** `row` puts the labels beside the preview. */
  direction: 'row' | 'column';
  selected: boolean;
  onPress: () => void;
}

export function PresetTile({ preset, direction, selected, onPress }: PresetTileProps) {
  const styles = useStyles();
  const sizeLabel = preset.paperName ?? formatDimensions(preset);
  const align = direction === 'row' ? 'left' : 'center';
  return (
    <Touchable
      label={`${preset.name}, ${sizeLabel}`}
      selected={selected}
      onPress={onPress}
      style={[styles.tile, styles[direction], selected && styles.selected]}
    >
      <View style={styles.preview}>
        <View style={[styles.page, getPreviewSize(preset)]} />
      </View>
      <View style={styles.labels}>
        <Text variant="label" weight="semibold" color={selected ? 'accent' : 'text'} align={align}>
          {preset.name}
        </Text>
        <Text variant="footnote" color="textMuted" align={align}>
          {sizeLabel}
        </Text>
      </View>
    </Touchable>
  );
}

function getPreviewSize(preset: SizePreset): Size {
  const { widthPx, heightPx, dpi } = createPageSize(preset);
  const longestSidePx = Math.max(widthPx, heightPx);
  const paperScale = (longestSidePx / dpi / LARGEST_PAPER_SIDE_INCHES) ** PAPER_SCALE_EXPONENT;
  const scale = (PREVIEW_SIZE * paperScale) / longestSidePx;
  return { width: Math.round(widthPx * scale), height: Math.round(heightPx * scale) };
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { gap: 6, paddingTop: SPACING.md },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
  },
  page: {
    borderRadius: 4,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.accentMuted,
  },
  labels: { flexShrink: 1 },
}));
