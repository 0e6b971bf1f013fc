import { observer } from 'mobx-react-lite';

import { setQrContent } from '../../../editor/qr/qrActions';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { QrForm } from './QrForm';

export const QrContentPanel = observer(function QrContentPanel() {
  const editor = useEditor();
  const node = editor.selection.firstUnlockedNode;
  if (node?.type !== 'qr') return null;
  return (
    <QrForm
      initialContent={node.content}
      submitLabel="Update QR code"
      onSubmit={(content) => setQrContent(editor, node.id, content)}
    />
  );
});
