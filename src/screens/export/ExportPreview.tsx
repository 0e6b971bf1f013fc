import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { getPageCount } from '../../export/designSequence';
import { layOutSheets } from '../../export/imposition/layOutSheets';
import { IconButton } from '../../ui/components/IconButton';
import { Text } from '../../ui/components/Text';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
import { getPrintOptions, type SettingsProps } from './exportSettings';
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
      {sheets.length > 1 && <Pager {...pager} count={sheets.length} />}
    </View>
  );
}

interface PagerProps {
  noun: string;
  index: number;
  count: number;
  onChange: (index: number) => void;
}

function Pager({ noun, index, count, onChange }: PagerProps) {
  const styles = useStyles();
  return (
    <View style={styles.pager}>
      <IconButton
        label={`Previous ${noun.toLowerCase()}`}
        icon={ChevronLeft}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Text variant="label" tabular aria-live="polite">
        {`${noun} ${index + 1} of ${count}`}
      </Text>
      <IconButton
        label={`Next ${noun.toLowerCase()}`}
        icon={ChevronRight}
        disabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.workspace },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -SPACING.lg,
  },
}));
