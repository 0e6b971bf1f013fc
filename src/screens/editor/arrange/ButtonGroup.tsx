import { View } from 'react-native';

import { Icon, type IconComponent } from '../../../ui/components/Icon';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/theme/tokens';
import { useLayout } from '../../../ui/theme/useLayout';

const CAPTION_WIDTH = 44;

export interface IconAction {
  label: string;
  /** A word beneath the icon. */
  caption?: string;
  icon: IconComponent;
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
}

interface ButtonGroupProps {
  buttons: readonly IconAction[];
  disabled?: boolean;
}

/** Related icon buttons on one track. */
export function ButtonGroup({ buttons, disabled }: ButtonGroupProps) {
  const styles = useStyles();
  const { fontScale } = useLayout();
  return (
    <View style={[styles.group, { flexGrow: buttons.length }]}>
      {buttons.map(({ icon, caption, ...button }) => (
        <Touchable
          key={button.label}
          {...button}
          disabled={disabled || button.disabled}
          style={[styles.button, caption !== undefined && { flexBasis: CAPTION_WIDTH * fontScale }]}
        >
          <Icon icon={icon} size={20} />
          {caption !== undefined && (
            <Text variant="toolLabel" color="textMuted">
              {caption}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.sm,
  },
}));
