import { colord, extend } from 'colord';
import accessibilityPlugin from 'colord/plugins/a11y';

import { THEMES } from './themes';

extend([accessibilityPlugin]);

const COLOR_PAIRS = [
  ...['text', 'textMuted', 'accent', 'danger'].flatMap((foreground) =>
    ['background', 'surface', 'surfaceMuted', 'accentMuted'].map((fill) => [foreground, fill]),
  ),
  ['text', 'surfaceRaised'],
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
];

test.each(Object.values(THEMES))('text in $label reaches a contrast of 4.5:1', ({ colors }) => {
  const lowContrastPairs = COLOR_PAIRS.filter(
    ([foreground, fill]) => colord(colors[foreground]).contrast(colors[fill]) < 4.5,
  );

  expect(lowContrastPairs).toEqual([]);
});
