import { type ComponentProps, type ReactNode, type Ref } from 'react';
import { type GestureResponderEvent, ScrollView } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const CHIP_HEIGHT = 36;

interface ChipProps {
  label: string;
  onPress: (event: GestureResponderEvent) => void;
  icon?: IconComponent;
  /** Drawn before the label, such as a color swatch. */
  leading?: ReactNode;
  isLabelHidden?: boolean;
  selected?: boolean;
  disabled?: boolean;
}

export function Chip({
  label,
  icon,
  leading,
  isLabelHidden,
  selected,
  ...touchableProps
}: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'background' : 'text';
  return (
    <Touchable
      {...touchableProps}
      label={label}
      selected={selected}
      hitSlop={SPACING.xs}
      style={[styles.chip, selected && styles.selected]}
    >
      {leading}
      {icon && <Icon icon={icon} size={17} color={color} />}
      {!isLabelHidden && (
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** A row of chips that scrolls from edge to edge and starts at the screen margin. */
export function ChipRow(props: ComponentProps<typeof ScrollView> & { ref?: Ref<ScrollView> }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.text },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
}));
