import { View } from 'react-native';

import { type IconComponent } from '../../../ui/components/Icon';
import { IconButton } from '../../../ui/components/IconButton';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADIUS } from '../../../ui/theme/tokens';

export interface IconAction {
  label: string;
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
  return (
    <View style={[styles.group, { flexGrow: buttons.length }]}>
      {buttons.map((button) => (
        <IconButton
          key={button.label}
          {...button}
          iconSize={20}
          disabled={disabled || button.disabled}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    flexShrink: 1,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  button: { flexGrow: 1, flexShrink: 1 },
}));
