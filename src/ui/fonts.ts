import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import type { FontWeight } from './tokens';

const fontAssets = { Inter_300Light, Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** Each weight is its own family, so styles set `fontFamily` and never `fontWeight`. */
export const fontFamilies: Record<FontWeight, keyof typeof fontAssets> = {
  light: 'Inter_300Light',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** Returns true once loading has settled. After a load error, text uses the system font. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts(fontAssets);
  return isLoaded || error !== null;
}
