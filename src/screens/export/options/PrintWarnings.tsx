import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPageIndex, type Design } from '../../../document/design';
import { getNode } from '../../../document/tree';
import { getLayerName } from '../../../editor/layers/layerName';
import { getSequencePage, type DesignSequence } from '../../../export/designSequence';
import { findPrintWarnings, type PrintWarning } from '../../../export/preflight';
import { Button } from '../../../ui/components/Button';
import { Card } from '../../../ui/components/Card';
import { Icon } from '../../../ui/components/Icon';
import { ListRow } from '../../../ui/components/ListRow';
import { Text } from '../../../ui/components/Text';
import { useApp } from '../../../ui/contexts/AppContext';
import { useAsyncValue } from '../../../ui/hooks/useAsyncValue';
import { SPACING } from '../../../ui/theme/tokens';

const INITIAL_ROW_COUNT = 3;
const ADDED_ROW_COUNT = 20;
const MAX_LISTED_CHARACTER_COUNT = 6;

interface PrintWarningsProps {
  sequence: DesignSequence;
  /** Every page of the design that has this page is checked. */
  pageIndex: number;
}

/** Each warning opens the editor with its node selected. */
export function PrintWarnings({ sequence, pageIndex }: PrintWarningsProps) {
  const { textEngine } = useApp();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const loadWarnings = useCallback(async () => {
    const { design } = getSequencePage(sequence, pageIndex);
    return { design, warnings: await findPrintWarnings(design, sequence.pageIds, textEngine) };
  }, [sequence, pageIndex, textEngine]);
  const result = useAsyncValue(loadWarnings);
  if (result.status !== 'loaded' || result.value.warnings.length === 0) return null;

  const { design, warnings } = result.value;
  const revealNode = ({ nodeId }: PrintWarning) =>
    router.dismissTo({ pathname: '/editor/[designId]', params: { designId: design.id, nodeId } });

  return (
    <Card divided>
      <View style={styles.heading}>
        <Icon icon={TriangleAlert} size={18} color="danger" />
        <Text role="alert" variant="label" weight="semibold" color="danger" style={styles.title}>
          {`${warnings.length} ${warnings.length === 1 ? 'thing' : 'things'} to check before printing`}
        </Text>
      </View>
      {warnings.slice(0, rowCount).map((warning) => (
        <ListRow
          key={`${warning.nodeId} ${warning.kind}`}
          label={describeProblem(warning)}
          description={describeLocation(design, warning)}
          onPress={() => revealNode(warning)}
        />
      ))}
      {warnings.length > rowCount && (
        <Button
          label="Show more"
          variant="ghost"
          size="compact"
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </Card>
  );
}

function describeProblem(warning: PrintWarning): string {
  switch (warning.kind) {
    case 'lowResolution':
      return `Low-resolution photo (${warning.dpi} dpi)`;
    case 'nearTrimEdge':
      return 'Text near the edge may be cut off';
    case 'lowContrastQr':
      return 'QR code has too little contrast to scan';
    case 'invertedQr':
      return "Some phones can't scan a light QR code";
    case 'smallQr':
      return 'QR code is too small to scan';
    case 'missingGlyphs':
      return `No font can print ${warning.characters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(' ')}`;
  }
}

function describeLocation(design: Design, { nodeId, pageId }: PrintWarning): string {
  const name = getLayerName(getNode(design, nodeId));
  if (design.pages.length === 1) return name;
  return `Page ${getPageIndex(design, pageId) + 1} · ${name}`;
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
});
