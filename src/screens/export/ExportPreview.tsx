import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { getPageCount } from '../../export/designSequence';
import { layOutSheets } from '../../export/imposition/layOutSheets';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
import { getPrintOptions, type SettingsProps } from './exportSettings';
import { Pager } from './Pager';
import { SheetImage } from './SheetImage';

/** Shows one page as it will be exported: with bleed, marks or its neighbors on the sheet. */
export function ExportPreview({
  sequence,
  settings,
  onChange,
  style,
}: SettingsProps & { style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const { format, pageIndex } = settings;
  const pageSize = sequence.getDesign(0);
  const printOptions = format === 'pdf' ? getPrintOptions(pageSize, settings) : {};
  const sheets = layOutSheets(pageSize, getPageCount(sequence), printOptions);
  const omitsBackground = settings.isTransparent && (format === 'png' || format === 'webp');

  // Stepping through sheets of several pages leaves the current page as it is.
  const [sheetIndex, setSheetIndex] = useState(0);
  const pager = printOptions.severalPerSheet
    ? { noun: 'Sheet', index: Math.min(sheetIndex, sheets.length - 1), onChange: setSheetIndex }
    : {
        noun: 'Page',
        index: pageIndex,
        onChange: (index: number) => onChange({ pageIndex: index }),
      };
  const sheet = sheets[pager.index];

  return (
    <View style={[styles.frame, style]}>
      {sheet && (
        <SheetImage
          sequence={sequence}
          sheet={sheet}
          hasBleed={printOptions.hasBleed ?? false}
          omitsBackground={omitsBackground}
          showsTransparency={omitsBackground || format === 'svg' || format === 'design'}
        />
      )}
      {sheets.length > 1 && <Pager {...pager} count={sheets.length} style={styles.pager} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors, scheme) => ({
  frame: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: scheme === 'dark' ? colors.surface : colors.workspace,
  },
  pager: { marginBottom: -SPACING.lg },
}));
