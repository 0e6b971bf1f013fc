import { useWindowDimensions } from 'react-native';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

import { clampNumber } from '../../geometry/scalar';
import { MAX_FONT_SCALE } from './tokens';

const MIN_TABLET_WIDTH = 768;
const MAX_SHORT_HEIGHT = 480;
const MAX_REGULAR_FONT_SCALE = 1.3;

interface Layout {
  width: number;
  height: number;
  /** True from the window width at which panels dock at the side. */
  isTablet: boolean;
  /** True for a phone in landscape. */
  isShort: boolean;
  /** The system text size as a factor, from 1 to `MAX_FONT_SCALE`. */
  fontScale: number;
  /** True when labels need more room than a row of controls leaves them. */
  hasLargeText: boolean;
  insets: EdgeInsets;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    width,
    height,
    isTablet: width >= MIN_TABLET_WIDTH,
    isShort: height <= MAX_SHORT_HEIGHT && width > MAX_SHORT_HEIGHT,
    fontScale: clampNumber(fontScale, 1, MAX_FONT_SCALE),
    hasLargeText: fontScale > MAX_REGULAR_FONT_SCALE,
    insets,
  };
}
