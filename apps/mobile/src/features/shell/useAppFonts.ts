import { Assistant_400Regular } from '@expo-google-fonts/assistant/400Regular';
import { Assistant_600SemiBold } from '@expo-google-fonts/assistant/600SemiBold';
import { Assistant_700Bold } from '@expo-google-fonts/assistant/700Bold';
import { Assistant_800ExtraBold } from '@expo-google-fonts/assistant/800ExtraBold';
import { useFonts } from 'expo-font';

import { fonts } from '@/components';
import { ICON_FONT } from '@/components/Icon';

const TYPEFACES = {
  ...ICON_FONT,
  [fonts.regular]: Assistant_400Regular,
  [fonts.semibold]: Assistant_600SemiBold,
  [fonts.bold]: Assistant_700Bold,
  [fonts.extrabold]: Assistant_800ExtraBold,
};

/** True once the fonts have loaded or failed to: the system's typeface is better than no app. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(TYPEFACES);
  return isLoaded || error !== null;
}
