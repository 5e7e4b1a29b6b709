import { createRequire } from 'node:module';
import path from 'node:path';

const { resolve } = createRequire(import.meta.url);

/** `typesetter/style.typ` names the families, in fallback order. */
export function listFontPaths(): string[] {
  const googleFontPaths = [
    'literata/400Regular/Literata_400Regular.ttf',
    'literata/400Regular_Italic/Literata_400Regular_Italic.ttf',
    'inter/400Regular/Inter_400Regular.ttf',
    'ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf',
    'noto-serif/400Regular/NotoSerif_400Regular.ttf',
    'noto-serif/400Regular_Italic/NotoSerif_400Regular_Italic.ttf',
    'noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf',
    'google-sans/400Regular/GoogleSans_400Regular.ttf',
    'noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
  ].map((fontPath) => resolve(`@expo-google-fonts/${fontPath}`));

  // These two packages export only their entry point, which is in dist/ beside fonts/.
  return [
    ...googleFontPaths,
    path.join(resolve('@embedpdf/fonts-sc'), '../../fonts/NotoSansHans-Regular.otf'),
    path.join(resolve('@embedpdf/fonts-kr'), '../../fonts/NotoSansKR-Regular.otf'),
  ];
}
