import { observer } from 'mobx-react-lite';

import { importImage } from '../../images/importImage';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { useApp } from '../../ui/contexts/AppContext';
import { ImageSourceChooser } from '../editor/image/ImageSourceChooser';
import { LogoGrid } from './LogoGrid';
import { useBrand } from './useBrand';
import { useRemoveMenu } from './useRemoveMenu';

export const BrandLogos = observer(function BrandLogos() {
  const { services, imageStore } = useApp();
  const brand = useBrand();
  const showRemoveMenu = useRemoveMenu('Remove logo');
  return (
    <Card padded>
      {brand.logos.length > 0 && (
        <LogoGrid
          logos={brand.logos}
          onPress={(logo, event) => showRemoveMenu(event, () => brand.removeLogo(logo))}
        />
      )}
      <Text variant="caption" color="textMuted">
        Add a logo. A PNG with a transparent background works best.
      </Text>
      <ImageSourceChooser
        onPick={async (file) => brand.addLogo(await importImage(file, services, imageStore))}
      />
    </Card>
  );
});
