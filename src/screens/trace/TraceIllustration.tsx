import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../ui/theme/ThemeContext';
import { OVERLAY_COLORS } from '../../ui/theme/tokens';

const PIXEL_HEART =
  'M25 30H45V40H55V50H65V40H75V30H95V40H105V70H95V80H85V90H75V100H65V110H55V100H45V90H35V80H25V70H15V40H25Z';
const VECTOR_HEART =
  'M60 48C48 20 15 28 15 56C15 76 42 94 60 110C78 94 105 76 105 56C105 28 72 20 60 48Z';
const PATH_POINTS = [
  { cx: 60, cy: 48, r: 4.5 },
  { cx: 15, cy: 56, r: 4.5 },
  { cx: 60, cy: 110, r: 4.5 },
  { cx: 105, cy: 56, r: 4.5 },
  { cx: 105, cy: 28, r: 3 },
  { cx: 105, cy: 82, r: 3 },
];

/** A heart made of pixels beside the same heart as an editable path. */
export function TraceIllustration() {
  const { colors } = useTheme();
  const card = (
    <Rect width={120} height={140} rx={16} fill={colors.surface} stroke={colors.border} />
  );
  return (
    <Svg aria-hidden width={290} height={184}>
      <G transform="translate(8 20) rotate(-6)">
        {card}
        <Path d={PIXEL_HEART} fill={colors.accent} opacity={0.35} />
      </G>
      <G transform="translate(163 8) rotate(6)">
        {card}
        <Path d={VECTOR_HEART} fill={colors.accent} />
        <G fill={OVERLAY_COLORS.handle} stroke={OVERLAY_COLORS.selection} strokeWidth={1.5}>
          <Path d="M105 28V82" />
          {PATH_POINTS.map((point, index) => (
            <Circle key={index} {...point} />
          ))}
        </G>
      </G>
      <Circle cx={145} cy={88} r={17} fill={colors.text} />
      <Path
        d="M138 88H152M146 82L152 88L146 94"
        fill="none"
        stroke={colors.surface}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
