import { insertQrCode } from '../../../editor/qr/qrActions';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { QrForm } from './QrForm';

export function AddQrPanel() {
  const editor = useEditor();
  return (
    <QrForm submitLabel="Add QR code" onSubmit={(content) => void insertQrCode(editor, content)} />
  );
}
