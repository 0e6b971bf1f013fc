import { useWindowDimensions } from 'react-native';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_TABLET_WIDTH = 768;
const MAX_SHORT_HEIGHT = 480;

interface Layout {
  width: number;
  height: number;
  /** True from the window width at which panels dock at the side. */
  isTablet: boolean;
  /** True for a phone in landscape. */
  isShort: boolean;
  insets: EdgeInsets;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    width,
    height,
    isTablet: width >= MIN_TABLET_WIDTH,
    isShort: height <= MAX_SHORT_HEIGHT && width > MAX_SHORT_HEIGHT,
    insets,
  };
}
