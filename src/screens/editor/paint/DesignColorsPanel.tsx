import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { PALETTES } from '../../../catalog/palettes';
import { getColorSchemeNodes, listDesignColors } from '../../../document/nodeColors';
import { applyPalette } from '../../../editor/color/applyPalette';
import { Notice } from '../../../ui/components/Notice';
import { Section } from '../../../ui/components/Section';
import { Text } from '../../../ui/components/Text';
import { TileGrid } from '../../../ui/components/TileGrid';
import { Touchable } from '../../../ui/components/Touchable';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';
import { ColorReplacer } from './ColorReplacer';

export const DesignColorsPanel = observer(function DesignColorsPanel() {
  const editor = useEditor();
  const styles = useStyles();
  const { design } = editor.document;
  const colors = listDesignColors(design);

  if (colors.length === 0)
    return <Notice message="Add something to the page, and its colors appear here." />;
  return (
    <>
      <ColorReplacer colors={colors} owners={[...design.pages, ...getColorSchemeNodes(design)]} />
      <Section title="Palettes">
        <TileGrid columnCount={3}>
          {PALETTES.map((palette) => (
            <Touchable
              key={palette.name}
              label={`${palette.name} palette`}
              onPress={() => applyPalette(editor, palette)}
              style={styles.palette}
            >
              <View style={styles.stripes}>
                {palette.colors.map((color) => (
                  <View key={color} style={[styles.stripe, { backgroundColor: color }]} />
                ))}
              </View>
              <Text variant="footnote" color="textMuted" align="center" numberOfLines={1}>
                {palette.name}
              </Text>
            </Touchable>
          ))}
        </TileGrid>
      </Section>
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  palette: { gap: SPACING.xs },
  stripes: {
    flexDirection: 'row',
    height: 36,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  stripe: { flex: 1 },
}));
