import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { PALETTES } from '../../../catalog/palettes';
import { getPage } from '../../../document/design';
import { listDesignColors, listNodeColors } from '../../../document/nodeColors';
import { type Color } from '../../../document/paint';
import { getSubtreeNodes } from '../../../document/tree';
import { applyPalette } from '../../../editor/color/applyPalette';
import { replaceDesignColors } from '../../../editor/commands/style';
import { Notice } from '../../../ui/components/Notice';
import { Section } from '../../../ui/components/Section';
import { Text } from '../../../ui/components/Text';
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

  // A drag previews on the current page. Its commit recolors every page.
  const getPreviewedIds = (color: Color) =>
    getPage(design, editor.selection.pageId).rootLayerIds.filter((rootId) =>
      listNodeColors(getSubtreeNodes(design, [rootId])).includes(color),
    );

  if (colors.length === 0)
    return <Notice message="Add something to the page, and its colors appear here." />;
  return (
    <>
      <ColorReplacer
        colors={colors}
        replaceColors={(draft, _nodeIds, replacements) => replaceDesignColors(draft, replacements)}
        getNodeIds={getPreviewedIds}
      />
      <Section title="Palettes">
        <View style={styles.grid}>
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
        </View>
      </Section>
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  palette: { flexBasis: '30%', flexGrow: 1, gap: SPACING.xs },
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
