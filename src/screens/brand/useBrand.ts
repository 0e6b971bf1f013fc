import { type Color } from '../../document/paint';
import { type Photo } from '../../document/photo';
import { type FontId } from '../../document/textProps';
import { useApp } from '../../ui/contexts/AppContext';
import { useRetryableTask } from '../../ui/hooks/useRetryableTask';

export type BrandFontField = 'brandHeadingFontId' | 'brandBodyFontId';

/** Returns the saved brand and the functions that change it. Call it in an observer. */
export function useBrand() {
  const { preferences } = useApp();
  const runTask = useRetryableTask();
  const { brandColors, brandLogos, brandHeadingFontId, brandBodyFontId } = preferences.value;
  const saveFields = (fields: Partial<typeof preferences.value>) =>
    void runTask(() => preferences.updateValue(fields));
  // An import takes a while, so the logos are read when it ends.
  const getOtherLogos = ({ imageId }: Photo) =>
    preferences.value.brandLogos.filter((logo) => logo.imageId !== imageId);

  return {
    colors: brandColors,
    logos: brandLogos,
    fontIds: { brandHeadingFontId, brandBodyFontId },
    addColor: (color: Color) => saveFields({ brandColors: [...new Set([...brandColors, color])] }),
    removeColor: (color: Color) =>
      saveFields({ brandColors: brandColors.filter((brandColor) => brandColor !== color) }),
    setFont: (field: BrandFontField, fontId: FontId | null) => saveFields({ [field]: fontId }),
    addLogo: (logo: Photo) => saveFields({ brandLogos: [...getOtherLogos(logo), logo] }),
    removeLogo: (logo: Photo) => saveFields({ brandLogos: getOtherLogos(logo) }),
  };
}
