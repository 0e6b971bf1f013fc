import { observer } from 'mobx-react-lite';

import { getPage, type Background, type PageId } from '../../../document/design';
import { WHITE, type Paint } from '../../../document/paint';
import { updateBackground } from '../../../editor/commands/style';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { mapLiveEdit, useLiveEdit } from '../controls/useLiveEdit';
import { CompositingControls } from './CompositingControls';
import { PaintEditor } from './PaintEditor';

export const BackgroundPanel = observer(function BackgroundPanel() {
  const { pageId } = useEditor().selection;
  return <BackgroundControls key={pageId} pageId={pageId} />;
});

const BackgroundControls = observer(function BackgroundControls({ pageId }: { pageId: PageId }) {
  const { document } = useEditor();
  const { background } = getPage(document.liveDesign, pageId);
  const edit = useLiveEdit<Partial<Background>>(
    'Background',
    (draft, _nodeIds, fields) => {
      // A field commits its text as it unmounts, also after its page was deleted.
      if (draft.pages.some(({ id }) => id === pageId)) updateBackground(draft, pageId, fields);
    },
    () => [],
  );
  return (
    <>
      <PaintEditor
        paint={background.paint}
        edit={mapLiveEdit(edit, (paint: Paint) => ({ paint }))}
        defaultColor={WHITE}
      />
      {background.paint.kind !== 'none' && <CompositingControls value={background} edit={edit} />}
    </>
  );
});
