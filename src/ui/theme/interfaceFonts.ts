import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

import { INTERFACE_FONT_FAMILIES } from './tokens';

/** Font assets by family name, in the form that `useFonts` takes. */
export const INTERFACE_FONTS = {
  [INTERFACE_FONT_FAMILIES.regular]: Inter_400Regular,
  [INTERFACE_FONT_FAMILIES.medium]: Inter_500Medium,
  [INTERFACE_FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [INTERFACE_FONT_FAMILIES.bold]: Inter_700Bold,
};
