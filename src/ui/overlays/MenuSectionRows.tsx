import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon, type IconComponent } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme/createThemedStyles';
import { type ColorName } from '../theme/themes';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';

export interface MenuItem {
  label: string;
  icon?: IconComponent;
  onPress: () => void;
  disabled?: boolean;
  isDestructive?: boolean;
  selected?: boolean;
}

export interface MenuSection {
  /** `icons` puts all items in one row, with the label under each icon. The default is `list`. */
  layout?: 'icons' | 'list';
  items: readonly MenuItem[];
}

interface MenuSectionRowsProps {
  section: MenuSection;
  onSelect: (item: MenuItem) => void;
}

export function MenuSectionRows({ section, onSelect }: MenuSectionRowsProps) {
  const styles = useStyles();
  const isIconRow = section.layout === 'icons' && section.items.length > 0;
  const items = section.items.map((item, index) => (
    <Touchable
      key={index}
      role="menuitem"
      label={item.label}
      disabled={item.disabled}
      selected={item.selected}
      onPress={() => onSelect(item)}
      style={isIconRow ? styles.iconItem : styles.listItem}
      pressedStyle={styles.pressed}
    >
      {isIconRow ? <IconItemContent item={item} /> : <ListItemContent item={item} />}
    </Touchable>
  ));

  if (isIconRow) return <View style={styles.row}>{items}</View>;
  return items.map((item) => (
    <View key={item.key} style={styles.row}>
      {item}
    </View>
  ));
}

function IconItemContent({ item }: { item: MenuItem }) {
  return (
    <>
      {item.icon && <Icon icon={item.icon} size={20} color={getItemColor(item)} />}
      <Text variant="toolLabel" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
        {item.label}
      </Text>
    </>
  );
}

function ListItemContent({ item }: { item: MenuItem }) {
  const styles = useStyles();
  const icon = item.selected ? Check : item.icon;
  return (
    <>
      <Text color={getItemColor(item)} style={styles.listLabel}>
        {item.label}
      </Text>
      {icon && <Icon icon={icon} size={20} color={getItemColor(item)} />}
    </>
  );
}

function getItemColor({ isDestructive, selected }: MenuItem): ColorName {
  if (isDestructive) return 'danger';
  return selected ? 'accent' : 'text';
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  iconItem: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
  },
  listItem: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  listLabel: { flex: 1 },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
