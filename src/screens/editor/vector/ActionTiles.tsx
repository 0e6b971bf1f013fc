import { View } from 'react-native';

import { Icon } from '../../../ui/components/Icon';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';
import { useLayout } from '../../../ui/theme/useLayout';
import { type IconAction } from '../arrange/ButtonGroup';

/** Labelled buttons in one row, or in two columns with large text. */
export function ActionTiles({ actions }: { actions: readonly IconAction[] }) {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  return (
    <View style={styles.row}>
      {actions.map(({ icon, ...action }) => {
        const color = action.selected ? 'accent' : 'text';
        return (
          <Touchable
            key={action.label}
            {...action}
            style={[styles.tile, hasLargeText && styles.wide, action.selected && styles.selected]}
          >
            <Icon icon={icon} color={color} />
            <Text variant="footnote" align="center" color={color}>
              {action.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  wide: { flexBasis: '40%' },
  selected: { backgroundColor: colors.accentMuted },
}));
