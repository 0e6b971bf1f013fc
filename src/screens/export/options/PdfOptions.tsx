import { StyleSheet } from 'react-native';

import { type Paper } from '../../../export/imposition/severalPerSheet';
import { Card } from '../../../ui/components/Card';
import { SegmentedControl } from '../../../ui/components/inputs/SegmentedControl';
import { SwitchRow } from '../../../ui/components/inputs/SwitchRow';
import { SPACING } from '../../../ui/theme/tokens';
import { getPaperChoices, getPrintOptions, type SettingsProps } from '../exportSettings';
import { InfoNote } from './InfoNote';
import { PrintWarnings } from './PrintWarnings';

const PAPER_LABELS: Record<Paper, string> = { a4: 'A4', letter: 'US Letter' };

export function PdfOptions(props: SettingsProps) {
  const { sequence, settings, onChange } = props;
  const pageSize = sequence.getDesign(0);
  const hasCutMarks = Boolean(getPrintOptions(pageSize, settings).severalPerSheet);

  return (
    <>
      <PrintWarnings sequence={sequence} pageIndex={settings.pageIndex} />
      <Card divided>
        <SwitchRow
          label="Bleed"
          description={`${pageSize.unit === 'in' ? '0.125 in' : '3 mm'} extra on each side to trim off`}
          value={settings.hasBleed}
          onChange={(hasBleed) => onChange({ hasBleed })}
        />
        <SwitchRow
          label="Crop marks"
          description={
            hasCutMarks ? 'Always on with several per sheet' : 'Lines that show where to cut'
          }
          value={settings.hasCropMarks || hasCutMarks}
          disabled={hasCutMarks}
          onChange={(hasCropMarks) => onChange({ hasCropMarks })}
        />
      </Card>
      <SheetOptions {...props} />
      <InfoNote>
        The PDF is RGB, which a print shop can convert to CMYK. Print at 100% for the exact size.
      </InfoNote>
    </>
  );
}

function SheetOptions({ sequence, settings, onChange }: SettingsProps) {
  const pageSize = sequence.getDesign(0);
  const { severalPerSheet } = getPrintOptions(pageSize, settings);
  const paperOptions = getPaperChoices(pageSize, settings).map(({ paper, count }) => ({
    value: paper,
    label: `${count} on ${PAPER_LABELS[paper]}`,
  }));
  if (paperOptions.length === 0) return null;

  return (
    <Card divided>
      <SwitchRow
        label="Several per sheet"
        description="To print and cut out yourself"
        value={settings.isSeveralPerSheet}
        onChange={(isSeveralPerSheet) => onChange({ isSeveralPerSheet })}
      />
      {severalPerSheet && (
        <SegmentedControl
          label="Paper"
          options={paperOptions}
          value={severalPerSheet.paper}
          onChange={(paper) => onChange({ paper })}
          style={styles.papers}
        />
      )}
      {severalPerSheet && sequence.pageIds.length % 2 === 0 && (
        <SwitchRow
          label="Two-sided"
          description="Print with flip on long edge"
          value={settings.isTwoSided}
          onChange={(isTwoSided) => onChange({ isTwoSided })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ papers: { marginVertical: SPACING.sm } });
