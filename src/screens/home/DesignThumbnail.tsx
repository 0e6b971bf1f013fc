import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';

import { getSizeForLongestSide } from '../../export/raster/rasterSize';
import { type DesignSummary } from '../../storage/designSummary';
import { Icon } from '../../ui/components/Icon';
import { useApp } from '../../ui/contexts/AppContext';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { ELEVATION } from '../../ui/theme/tokens';

const CORNER_RADIUS = 4;

interface DesignThumbnailProps {
  summary: DesignSummary;
  longestSide: number;
}

/** After an edit, the previous image stays until the new one is rendered. Key it by design. */
export function DesignThumbnail({ summary, longestSide }: DesignThumbnailProps) {
  const styles = useStyles();
  const { library } = useApp();
  // Undefined while loading, and null when the thumbnail cannot be rendered.
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    const controller = new AbortController();
    void library.loadThumbnailUri(summary, controller.signal).then((loadedUri) => {
      if (!controller.signal.aborted) setUri(loadedUri);
    });
    return () => controller.abort();
  }, [library, summary]);

  if (uri === null) return <Icon icon={ImageOff} size={28} color="textMuted" />;
  return (
    <View
      aria-busy={uri === undefined}
      style={[styles.page, getSizeForLongestSide(summary.size, longestSide)]}
    >
      {uri && <Image testID="design-thumbnail" source={{ uri }} style={styles.image} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { ...ELEVATION.medium, borderRadius: CORNER_RADIUS, backgroundColor: colors.surfaceRaised },
  image: { width: '100%', height: '100%', borderRadius: CORNER_RADIUS },
}));
