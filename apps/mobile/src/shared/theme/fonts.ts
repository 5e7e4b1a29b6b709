import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { fontFamilies } from '@oftentold/tokens';
import { useFonts } from 'expo-font';

const FONT_SOURCES = {
  [fontFamilies.serif]: Literata_400Regular,
  [fontFamilies.serifItalic]: Literata_400Regular_Italic,
  [fontFamilies.sans]: Inter_400Regular,
  [fontFamilies.sansStrong]: Inter_600SemiBold,
  [fontFamilies.mono]: IBMPlexMono_500Medium,
};

/** Returns true once loading has ended. After a failure, text uses the system fonts. */
export function useAppFonts(): boolean {
  const [areFontsLoaded, error] = useFonts(FONT_SOURCES);
  return areFontsLoaded || error !== null;
}
