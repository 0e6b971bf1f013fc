import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { View } from 'react-native';

import { type Entitlement } from '../../storage/records/entitlement';
import { Icon } from '../../ui/components/Icon';
import { Text } from '../../ui/components/Text';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../ui/theme/tokens';

export function EntitlementCard({ entitlement }: { entitlement: Entitlement }) {
  const styles = useStyles();
  const { title, message } = describeEntitlement(entitlement);
  return (
    <View accessible style={styles.card}>
      <View style={styles.badge}>
        <Icon icon={BadgeCheck} color="onAccent" />
      </View>
      <View style={styles.text}>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
      </View>
    </View>
  );
}

function describeEntitlement({ earlyAdopter, proActive }: Entitlement) {
  if (earlyAdopter)
    return { title: 'Early adopter', message: 'Every feature is yours, free, for good.' };
  if (proActive) return { title: 'Pro', message: 'Every feature is unlocked.' };
  return { title: 'Free', message: 'Design and export with no account and no watermark.' };
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentMuted,
  },
  badge: { padding: SPACING.md, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  text: { flex: 1 },
}));
