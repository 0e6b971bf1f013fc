import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { type ChoiceProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TAB_PADDING = 10;

export function Tabs<Value>({ options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.tabs}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            label={option.label}
            selected={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <Text
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'text' : 'textMuted'}
            >
              {option.label}
            </Text>
            {isSelected && <View style={styles.underline} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: { flexGrow: 0, marginLeft: -TAB_PADDING },
  tab: {
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: TAB_PADDING,
  },
  underline: {
    position: 'absolute',
    left: TAB_PADDING,
    right: TAB_PADDING,
    bottom: SPACING.xs,
    height: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
