import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { formatPageSize } from '../../catalog/sizePresets';
import { type DesignSummary } from '../../storage/designSummary';
import { IconButton } from '../../ui/components/IconButton';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { useApp } from '../../ui/contexts/AppContext';
import { getPressAnchor } from '../../ui/overlays/useMenu';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
import { DesignThumbnail } from './DesignThumbnail';
import { formatEditDate } from './formatEditDate';
import { type ShowDesignMenu } from './useDesignMenu';

interface DesignCardProps {
  summary: DesignSummary;
  width: number;
  now: Date;
  onShowMenu: ShowDesignMenu;
}

export const DesignCard = memo(function DesignCard({
  summary,
  width,
  now,
  onShowMenu,
}: DesignCardProps) {
  const styles = useStyles();
  const { haptics } = useApp().services;
  const details = `${formatPageSize(summary.size)} · ${formatEditDate(new Date(summary.updatedAt), now)}`;

  function showMenu(event: GestureResponderEvent) {
    onShowMenu(summary, getPressAnchor(event));
  }

  return (
    <View>
      <Touchable
        label={summary.name}
        accessibilityHint={details}
        onPress={() => router.navigate(`/editor/${summary.id}`)}
        onLongPress={(event) => {
          haptics.playFeedback('longPress');
          showMenu(event);
        }}
      >
        <View style={[styles.tile, { height: width + SPACING.sm }]}>
          <DesignThumbnail key={summary.id} summary={summary} longestSide={width - SPACING.xl} />
          {summary.pageCount > 1 && (
            <View style={styles.badge}>
              <Text variant="footnote" weight="medium">
                {summary.pageCount} pages
              </Text>
            </View>
          )}
        </View>
        <View style={styles.labels}>
          <Text variant="label" weight="semibold" numberOfLines={2} style={styles.name}>
            {summary.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {details}
          </Text>
        </View>
      </Touchable>
      <IconButton
        label={`More for ${summary.name}`}
        icon={Ellipsis}
        iconSize={20}
        color="textMuted"
        onPress={showMenu}
        style={[styles.menuButton, { top: width + SPACING.xs }]}
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors, scheme) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    // A dark theme's workspace is too close to its background to read as a tile.
    backgroundColor: scheme === 'dark' ? colors.surface : colors.workspace,
  },
  badge: {
    position: 'absolute',
    left: SPACING.sm,
    bottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
  labels: { paddingVertical: SPACING.sm },
  name: { marginRight: SPACING.xxl },
  menuButton: { position: 'absolute', right: -SPACING.sm },
}));
