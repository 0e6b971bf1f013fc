import { View } from 'react-native';

import { Icon, type IconComponent } from '../../ui/components/Icon';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { ELEVATION, RADIUS, SPACING } from '../../ui/theme/tokens';

/** Three fanned pages, with `icon` on the front one. */
export function PageIllustration({ icon }: { icon: IconComponent }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.page, styles.backPage, styles.leftPage]} />
      <View style={[styles.page, styles.backPage, styles.rightPage]} />
      <View style={[styles.page, styles.frontPage]}>
        <Icon icon={icon} size={40} color="accent" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  illustration: { marginBottom: SPACING.lg },
  page: { width: 92, height: 124, borderRadius: RADIUS.control },
  backPage: { position: 'absolute', top: SPACING.xs, backgroundColor: colors.accentMuted },
  leftPage: { transform: [{ translateX: -44 }, { rotate: '-12deg' }, { scale: 0.88 }] },
  rightPage: { transform: [{ translateX: 44 }, { rotate: '12deg' }, { scale: 0.88 }] },
  frontPage: {
    ...ELEVATION.medium,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
}));
