import { observer } from 'mobx-react-lite';

import { getPage, type Background } from '../../../document/design';
import { WHITE, type Paint } from '../../../document/paint';
import { updateBackground } from '../../../editor/commands/style';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { mapLiveEdit, useLiveEdit } from '../useLiveEdit';
import { CompositingControls } from './CompositingControls';
import { PaintEditor } from './PaintEditor';

export const BackgroundPanel = observer(function BackgroundPanel() {
  const { document, selection } = useEditor();
  const { background } = getPage(document.liveDesign, selection.pageId);
  const edit = useLiveEdit<Partial<Background>>(
    'Background',
    (draft, _nodeIds, fields) => updateBackground(draft, selection.pageId, fields),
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
