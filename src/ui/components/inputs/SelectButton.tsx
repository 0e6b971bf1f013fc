import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type GestureResponderEvent, type StyleProp, View, type ViewStyle } from 'react-native';

import { getPressAnchor, useMenu } from '../../overlays/useMenu';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Icon } from '../Icon';
import { type ChoiceProps } from '../option';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SelectButtonProps<Value> extends ChoiceProps<Value> {
  label: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows the chosen option, or `label` when there is none, and opens the options as a menu. */
export function SelectButton<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  style,
}: SelectButtonProps<Value>) {
  const styles = useStyles();
  const menu = useMenu();
  const selectedOption = options.find((option) => option.value === value);

  function showOptions(event: GestureResponderEvent) {
    const items = options.map((option) => ({
      ...option,
      selected: option === selectedOption,
      onPress: () => onChange(option.value),
    }));
    menu.showMenu({ anchor: getPressAnchor(event), sections: [{ items }] });
  }

  return (
    <Touchable
      label={label}
      aria-valuetext={selectedOption?.label}
      disabled={disabled}
      hitSlop={2}
      onPress={showOptions}
      style={[styles.button, style]}
    >
      <Text variant="label" numberOfLines={1} style={styles.label}>
        {selectedOption?.label ?? label}
      </Text>
      <View>
        <Icon icon={ChevronDown} size={18} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 40,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  label: { flexGrow: 1, flexShrink: 1 },
}));
