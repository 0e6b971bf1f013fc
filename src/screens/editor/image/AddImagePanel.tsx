import QrCode from 'lucide-react-native/icons/qr-code';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { observer } from 'mobx-react-lite';

import { type Photo } from '../../../document/photo';
import { insertPhoto } from '../../../editor/image/imageActions';
import { Card } from '../../../ui/components/Card';
import { ListRow } from '../../../ui/components/ListRow';
import { Section } from '../../../ui/components/Section';
import { useApp } from '../../../ui/contexts/AppContext';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useExclusiveTask } from '../../../ui/hooks/useExclusiveTask';
import { LogoGrid } from '../../brand/LogoGrid';
import { openTraceScreen } from './openTraceScreen';
import { PhotoImporter } from './PhotoImporter';

/** A logo fits within this share of the page's width and height. */
const LOGO_SIZE_RATIO = 0.3;

export function AddImagePanel() {
  const editor = useEditor();
  return (
    <>
      <BrandLogoSection />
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

const BrandLogoSection = observer(function BrandLogoSection() {
  const editor = useEditor();
  const { brandLogos } = useApp().preferences.value;
  const { runTask } = useExclusiveTask();

  async function insertLogo(logo: Photo) {
    await insertPhoto(editor, logo, LOGO_SIZE_RATIO);
    editor.panels.closePanel();
  }

  if (brandLogos.length === 0) return null;
  return (
    <Section title="My brand">
      <LogoGrid
        logos={brandLogos}
        onPress={(logo) => void runTask(logo.imageId, () => insertLogo(logo))}
      />
    </Section>
  );
});
