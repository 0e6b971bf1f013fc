import { router, useNavigation } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { formatPageSize } from '../../../catalog/sizePresets';
import { getPageSize, type PageSize } from '../../../document/pageSize';
import { createResizedDesign, resizeDesign } from '../../../editor/resize/resizeActions';
import { SegmentedControl } from '../../../ui/components/inputs/SegmentedControl';
import { useApp } from '../../../ui/contexts/AppContext';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useExclusiveTask } from '../../../ui/hooks/useExclusiveTask';
import { useToast } from '../../../ui/overlays/useToast';
import { PageSizeChooser } from '../../../ui/pageSize/PageSizeChooser';

const TARGET_OPTIONS = [
  { value: 'design', label: 'Resize this design' },
  { value: 'copy', label: 'Resize a copy' },
] as const;

export const PageSizePanel = observer(function PageSizePanel() {
  const editor = useEditor();
  const openResizedCopy = useResizedCopy();
  const { runTask } = useExclusiveTask();
  const [target, setTarget] = useState<(typeof TARGET_OPTIONS)[number]['value']>('design');
  const applySize = (size: PageSize) =>
    target === 'copy' ? openResizedCopy(size) : resizeDesign(editor, size);

  return (
    <>
      <SegmentedControl
        label="What to resize"
        options={TARGET_OPTIONS}
        value={target}
        onChange={setTarget}
      />
      <PageSizeChooser
        currentSize={getPageSize(editor.document.design)}
        submitLabel={target === 'copy' ? 'Create copy' : 'Apply size'}
        onChoose={(size) => void runTask(target, () => applySize(size))}
      />
    </>
  );
});

/** Returns the function that stores a resized copy of the design and opens it in its place. */
function useResizedCopy(): (size: PageSize) => Promise<void> {
  const editor = useEditor();
  const { library, sessions } = useApp();
  const navigation = useNavigation();
  const toast = useToast();

  return async (size) => {
    const design = await createResizedDesign(editor, size);
    const mergeList = sessions.getSession(design.id)?.mergeList ?? null;
    const copyId = await library.createCopy(design, mergeList);
    toast.showToast({ message: `${formatPageSize(size)} copy created` });
    editor.panels.closePanel();
    // If the user has left meanwhile, replacing the route would remove another screen.
    if (navigation.isFocused()) router.replace(`/editor/${copyId}`);
  };
}
