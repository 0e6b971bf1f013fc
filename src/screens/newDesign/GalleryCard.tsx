import Plus from 'lucide-react-native/icons/plus';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { formatPageSize } from '../../catalog/sizePresets';
import { type Template } from '../../catalog/templates/template';
import { type PageSizeInput } from '../../document/pageSize';
import { Icon } from '../../ui/components/Icon';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { PREVIEW_IMAGES } from '../../ui/previewImages.generated';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { FIXED_COLORS, RADIUS } from '../../ui/theme/tokens';

interface GalleryCardProps {
  /** Null shows a blank page. */
  template: Template | null;
  size: PageSizeInput;
  width: number;
  busy: boolean;
  onPress: () => void;
}

export function GalleryCard({ template, size, width, busy, onPress }: GalleryCardProps) {
  const styles = useStyles();
  const name = template?.name ?? 'Blank page';
  const sizeLabel = formatPageSize(size);

  return (
    <Touchable label={name} accessibilityHint={sizeLabel} aria-busy={busy} onPress={onPress}>
      <View style={[styles.page, { height: Math.round((width * size.height) / size.width) }]}>
        {template ? (
          <Image
            key={template.id}
            source={PREVIEW_IMAGES[`templates/${template.id}.jpg`]}
            style={styles.preview}
          />
        ) : (
          <Icon icon={Plus} size={32} color="accent" />
        )}
        <View style={[StyleSheet.absoluteFill, styles.outline, busy && styles.busy]}>
          {busy && <ActivityIndicator color={FIXED_COLORS.paper} />}
        </View>
      </View>
      <View style={styles.labels}>
        <Text variant="label" weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="textMuted">
          {sizeLabel}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  preview: { width: '100%', height: '100%' },
  outline: {
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: FIXED_COLORS.hairline,
  },
  busy: { backgroundColor: FIXED_COLORS.scrim },
  labels: { paddingHorizontal: 2, paddingVertical: 6 },
}));
