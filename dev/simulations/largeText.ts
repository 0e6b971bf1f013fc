import { Dimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../../src/ui/theme/tokens';

/**
 * Scales all text like the largest system setting. This is the worst case, because a browser ignores
 * `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
 */
export function simulateLargeText(): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale: MAX_FONT_SCALE });
  document.body.style.setProperty('text-size-adjust', `${MAX_FONT_SCALE * 100}%`);
}
