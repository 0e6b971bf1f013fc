import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { findQrColorProblem, type QrColorProblem, type QrColors } from '../../../document/qrColors';
import { updateNodesOfType } from '../../../editor/commands/nodes';
import { SegmentedControl } from '../../../ui/components/inputs/SegmentedControl';
import { Notice } from '../../../ui/components/Notice';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { ColorControl } from '../color/ColorControl';
import { mapLiveEdit, useLiveEdit } from '../controls/useLiveEdit';

const FIELD_OPTIONS = [
  { value: 'moduleColor', label: 'Code' },
  { value: 'backgroundColor', label: 'Background' },
] as const;

const PROBLEM_MESSAGES: Record<QrColorProblem, string> = {
  lowContrast:
    'Too little contrast to scan. Use a dark code on a light background, at full opacity.',
  inverted: "Some phones can't scan a light code on a dark background.",
};

export const QrColorsPanel = observer(function QrColorsPanel() {
  const { selection } = useEditor();
  const [field, setField] = useState<keyof QrColors>('moduleColor');
  const edit = useLiveEdit('Recolor', (draft, nodeIds, colors: Partial<QrColors>) =>
    updateNodesOfType(draft, nodeIds, 'qr', colors),
  );
  const node = selection.firstUnlockedNode;
  if (node?.type !== 'qr') return null;
  const problem = findQrColorProblem(selection.liveDesign, node);
  return (
    <>
      <SegmentedControl label="Part" options={FIELD_OPTIONS} value={field} onChange={setField} />
      <ColorControl
        key={field}
        color={node[field]}
        edit={mapLiveEdit(edit, (color) => ({ [field]: color }))}
      />
      {problem && <Notice tone="warning" message={PROBLEM_MESSAGES[problem]} />}
    </>
  );
});
