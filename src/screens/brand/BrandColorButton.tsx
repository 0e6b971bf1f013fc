import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { observer } from 'mobx-react-lite';

import { type Color } from '../../document/paint';
import { Button } from '../../ui/components/Button';
import { useBrand } from './useBrand';

/** Adds `color` to the brand from a color picker. */
export const BrandColorButton = observer(function BrandColorButton({ color }: { color: Color }) {
  const brand = useBrand();
  const isSaved = brand.colors.includes(color);
  return (
    <Button
      label={isSaved ? 'Saved to My brand' : 'Save to My brand'}
      icon={isSaved ? BookmarkCheck : Bookmark}
      variant="secondary"
      size="compact"
      disabled={isSaved}
      onPress={() => brand.addColor(color)}
    />
  );
});
