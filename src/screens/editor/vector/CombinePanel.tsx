import SquaresExclude from 'lucide-react-native/icons/squares-exclude';
import SquaresIntersect from 'lucide-react-native/icons/squares-intersect';
import SquaresSubtract from 'lucide-react-native/icons/squares-subtract';
import SquaresUnite from 'lucide-react-native/icons/squares-unite';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { canCombineSelection, combineSelection } from '../../../editor/path/pathCombination';
import { PathOperationError, type BooleanOperation } from '../../../render/skia/pathOperations';
import { Notice } from '../../../ui/components/Notice';
import { Text } from '../../../ui/components/Text';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { ActionTiles } from './ActionTiles';

const OPERATIONS = [
  { operation: 'union', label: 'Union', icon: SquaresUnite },
  { operation: 'subtract', label: 'Subtract', icon: SquaresSubtract },
  { operation: 'intersect', label: 'Intersect', icon: SquaresIntersect },
  { operation: 'exclude', label: 'Exclude', icon: SquaresExclude },
] as const;

export const CombinePanel = observer(function CombinePanel() {
  const editor = useEditor();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const canCombine = canCombineSelection(editor);

  function applyOperation(operation: BooleanOperation) {
    try {
      if (combineSelection(editor, operation)) editor.panels.closePanel();
      else setFailureMessage('Nothing would be left of these shapes, so they are unchanged.');
    } catch (error) {
      if (!(error instanceof PathOperationError)) throw error;
      setFailureMessage(
        'These shapes can’t be combined as they are. Move one slightly and try again.',
      );
    }
  }

  return (
    <>
      <ActionTiles
        actions={OPERATIONS.map(({ operation, ...action }) => ({
          ...action,
          disabled: !canCombine,
          onPress: () => applyOperation(operation),
        }))}
      />
      {failureMessage ? (
        <Notice tone="warning" message={failureMessage} />
      ) : (
        <Text variant="caption" color="textMuted">
          {canCombine
            ? 'The result takes the colors of the back shape. Subtract cuts the others out of it.'
            : 'Needs 2 or more objects that are not photos or QR codes'}
        </Text>
      )}
    </>
  );
});
