import { View } from 'react-native';

import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
import { useLayout } from '../../ui/theme/useLayout';
import { type ExportFormat } from './exportSettings';

const FORMATS: readonly { format: ExportFormat; label: string; description: string }[] = [
  { format: 'png', label: 'PNG', description: 'Sharpest' },
  { format: 'jpg', label: 'JPG', description: 'Small file' },
  { format: 'webp', label: 'WebP', description: 'For websites' },
  { format: 'pdf', label: 'PDF', description: 'For print' },
  { format: 'svg', label: 'SVG', description: 'Vector' },
  { format: 'design', label: 'Design', description: 'Edit later' },
];

interface FormatPickerProps {
  value: ExportFormat;
  hasDesignFile: boolean;
  onChange: (format: ExportFormat) => void;
}

export function FormatPicker({ value, hasDesignFile, onChange }: FormatPickerProps) {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const formats = FORMATS.filter(({ format }) => hasDesignFile || format !== 'design');
  return (
    <View role="radiogroup" aria-label="Format" style={styles.grid}>
      {formats.map(({ format, label, description }) => (
        <Touchable
          key={format}
          role="radio"
          label={label}
          accessibilityHint={description}
          checked={format === value}
          onPress={() => onChange(format)}
          style={[styles.tile, hasLargeText && styles.wide, format === value && styles.selected]}
        >
          <Text weight="semibold" color={format === value ? 'accent' : 'text'}>
            {label}
          </Text>
          <Text variant="footnote" color="textMuted">
            {description}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 58,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wide: { flexBasis: '45%' },
  // The padding makes up for the wider border, so that the labels stay still.
  selected: {
    paddingHorizontal: SPACING.md - 1,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentMuted,
  },
}));
