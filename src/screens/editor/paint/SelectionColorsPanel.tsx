import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { observer } from 'mobx-react-lite';

import { listNodeColors } from '../../../document/nodeColors';
import { getSubtreeNodes } from '../../../document/tree';
import { updateNodesOfType } from '../../../editor/commands/nodes';
import { Button } from '../../../ui/components/Button';
import { Notice } from '../../../ui/components/Notice';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { ColorReplacer } from './ColorReplacer';

export const SelectionColorsPanel = observer(function SelectionColorsPanel() {
  const { document, selection } = useEditor();
  const nodes = getSubtreeNodes(document.design, selection.unlockedNodeIds);
  const colors = listNodeColors(nodes);
  const emojiNodes = nodes.filter((node) => node.type === 'emoji');

  function resetEmojiColors() {
    const emojiIds = emojiNodes.map(({ id }) => id);
    document.runTransaction('Reset colors', (draft) =>
      updateNodesOfType(draft, emojiIds, 'emoji', { colorOverrides: {} }),
    );
  }

  if (colors.length === 0) return <Notice message="This selection has no colors to change." />;
  return (
    <>
      <ColorReplacer colors={colors} initialColor={colors[0]} owners={nodes} />
      {emojiNodes.length > 0 && (
        <Button
          label="Reset"
          icon={RotateCcw}
          variant="secondary"
          size="compact"
          disabled={emojiNodes.every(
            ({ colorOverrides }) => Object.keys(colorOverrides).length === 0,
          )}
          onPress={resetEmojiColors}
        />
      )}
    </>
  );
});
