import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { Text } from '../../ui/components/Text';
import { useTheme } from '../../ui/theme/ThemeContext';
import { INTERFACE_FONT_FAMILIES, SPACING } from '../../ui/theme/tokens';

const CARDS = [
  { name: 'Ava', transform: 'translate(4 34) rotate(-9)' },
  { name: 'Mia', transform: 'translate(193 17) rotate(9)' },
  { name: 'Leo', transform: 'translate(98 6)' },
];

export function ListIntroduction() {
  const { colors } = useTheme();
  return (
    <View style={styles.introduction}>
      <Svg aria-hidden width={308} height={124}>
        {CARDS.map(({ name, transform }) => (
          <G key={name} transform={transform}>
            <Rect width={112} height={86} rx={12} fill={colors.surface} stroke={colors.border} />
            <Rect x={6} y={6} width={100} height={74} rx={7} fill={colors.accentMuted} />
            <Path d="M51 26L49 38L56 34L63 38L61 26Z" fill={colors.accent} opacity={0.5} />
            <Circle cx={56} cy={22} r={8} fill={colors.accent} />
            <SvgText
              x={56}
              y={60}
              textAnchor="middle"
              fontFamily={INTERFACE_FONT_FAMILIES.bold}
              fontSize={18}
              fill={colors.text}
            >
              {name}
            </SvgText>
            <Rect
              x={36}
              y={67}
              width={40}
              height={3}
              rx={1.5}
              fill={colors.accent}
              opacity={0.35}
            />
          </G>
        ))}
      </Svg>
      <Text role="heading" variant="subtitle" align="center">
        Who is it for?
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        Type or paste names, or paste cells from a spreadsheet. Everyone gets their own copy.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  message: { maxWidth: 330 },
});
