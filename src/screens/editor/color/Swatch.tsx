import { type ReactNode } from 'react';

import { createSolidPaint, type Color } from '../../../document/paint';
import { ChipRow } from '../../../ui/components/Chip';
import { Touchable } from '../../../ui/components/Touchable';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/theme/tokens';
import { PaintDot } from './PaintPreview';

export const SWATCH_SIZE = 36;

interface SwatchProps {
  label: string;
  selected?: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A round button of `SWATCH_SIZE` that gets a ring when it is selected. */
export function Swatch({ children, ...touchableProps }: SwatchProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      style={[styles.swatch, touchableProps.selected && styles.selected]}
    >
      {children}
    </Touchable>
  );
}

interface ColorSwatchesProps {
  colors: readonly Color[];
  selectedColor: Color | null;
  onSelect: (color: Color) => void;
  /** Starts each swatch's accessibility label. */
  labelPrefix?: string;
}

export function ColorSwatches({
  colors,
  selectedColor,
  onSelect,
  labelPrefix = 'Color',
}: ColorSwatchesProps) {
  return colors.map((color) => (
    <Swatch
      key={color}
      label={`${labelPrefix} ${color}`}
      selected={color === selectedColor}
      onPress={() => onSelect(color)}
    >
      <PaintDot paint={createSolidPaint(color)} size={SWATCH_SIZE} />
    </Swatch>
  ));
}

/** Scrolls sideways from edge to edge of a panel. */
export function SwatchRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ChipRow style={styles.row} contentContainerStyle={styles.rowContent}>
      {children}
    </ChipRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.pill,
  },
  selected: { borderWidth: 2, borderColor: colors.accent },
  row: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  rowContent: { paddingHorizontal: SPACING.md },
}));
