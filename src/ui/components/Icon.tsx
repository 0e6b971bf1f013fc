import type { LucideIcon } from 'lucide-react-native';

import { useTheme } from '../theme/ThemeContext';
import { type ColorName } from '../theme/themes';

const STROKE_WIDTH = 1.9;

/** The default export of a `lucide-react-native/icons/*` module. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 22, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Glyph size={size} color={colors[color]} strokeWidth={STROKE_WIDTH} />;
}
