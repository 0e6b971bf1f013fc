import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { type ThemeId } from '../../storage/records/settings';
import { Card } from '../../ui/components/Card';
import { Icon } from '../../ui/components/Icon';
import { SwitchRow } from '../../ui/components/inputs/SwitchRow';
import { Text } from '../../ui/components/Text';
import { TileGrid } from '../../ui/components/TileGrid';
import { Touchable } from '../../ui/components/Touchable';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { ThemeContext, useTheme } from '../../ui/theme/ThemeContext';
import { THEMES } from '../../ui/theme/themes';
import { RADIUS, SPACING } from '../../ui/theme/tokens';

interface ThemePickerProps {
  /** Null follows the system. */
  themeId: ThemeId | null;
  onChange: (themeId: ThemeId | null) => void;
}

export function ThemePicker({ themeId, onChange }: ThemePickerProps) {
  const activeTheme = useTheme();
  return (
    <>
      <TileGrid columnCount={3}>
        {Object.values(THEMES).map((theme) => (
          <ThemeContext key={theme.name} value={theme}>
            <ThemeTile isActive={theme === activeTheme} onPress={() => onChange(theme.name)} />
          </ThemeContext>
        ))}
      </TileGrid>
      <Card divided>
        <SwitchRow
          label="Match device"
          description="Light or Dark, as your device is set"
          value={themeId === null}
          onChange={(isMatching) => onChange(isMatching ? null : activeTheme.name)}
        />
      </Card>
    </>
  );
}

/** Previews the theme of the nearest `ThemeContext`. */
function ThemeTile({ isActive, onPress }: { isActive: boolean; onPress: () => void }) {
  const styles = useStyles();
  const { label } = useTheme();
  return (
    <Touchable
      role="radio"
      label={label}
      checked={isActive}
      onPress={onPress}
      style={[styles.tile, isActive && styles.activeTile]}
    >
      <View style={styles.preview}>
        <View style={styles.accent}>
          {isActive && <Icon icon={Check} size={16} color="onAccent" />}
        </View>
        <View style={styles.bar} />
      </View>
      <Text variant="label" weight="semibold">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  activeTile: { padding: SPACING.md - 1, borderWidth: 2, borderColor: colors.accent },
  preview: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  accent: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  bar: { flex: 1, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.border },
}));
