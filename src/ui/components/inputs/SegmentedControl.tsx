import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { ELEVATION, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { Icon } from '../Icon';
import { type ChoiceProps } from '../option';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TRACK_PADDING = 3;
const SEGMENT_HEIGHT = 34;
const HIT_SLOP = (TOUCH_TARGET_SIZE - SEGMENT_HEIGHT) / 2;

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  label: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An option with an icon shows the icon alone, and keeps its label for screen readers. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, hasLargeText && styles.wrapping, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            checked={isSelected}
            disabled={disabled || option.disabled}
            hitSlop={{ top: HIT_SLOP, bottom: HIT_SLOP }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              hasLargeText && styles.sizedToLabel,
              isSelected && styles.selected,
            ]}
          >
            {option.icon ? (
              <Icon icon={option.icon} size={18} color={color} />
            ) : (
              <Text
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SEGMENT_HEIGHT,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control - TRACK_PADDING,
  },
  wrapping: { flexWrap: 'wrap' },
  sizedToLabel: { flexBasis: 'auto' },
  selected: { ...ELEVATION.low, backgroundColor: colors.surfaceRaised },
}));
