import QrCode from 'lucide-react-native/icons/qr-code';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';

import { insertPhoto } from '../../../editor/image/imageActions';
import { Card } from '../../../ui/components/Card';
import { ListRow } from '../../../ui/components/ListRow';
import { Section } from '../../../ui/components/Section';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { openTraceScreen } from './openTraceScreen';
import { PhotoImporter } from './PhotoImporter';

export function AddImagePanel() {
  const editor = useEditor();
  return (
    <>
      <Section title="Add photo">
        <PhotoImporter onImport={(photo) => insertPhoto(editor, photo)} />
      </Section>
      <Card divided>
        <ListRow
          label="Trace"
          description="Turn a photo or drawing into shapes"
          icon={WandSparkles}
          onPress={() => openTraceScreen(editor)}
        />
        <ListRow
          label="QR code"
          description="For a link, text, phone, email or Wi-Fi"
          icon={QrCode}
          onPress={() => editor.panels.openPanel('addQr')}
        />
      </Card>
    </>
  );
}
