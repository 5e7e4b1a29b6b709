import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fontFamilies } from '@oftentold/tokens';

const { resolve } = createRequire(import.meta.url);

const FONTS = [
  { packageName: 'literata', variant: '400Regular', family: fontFamilies.serif },
  { packageName: 'literata', variant: '400Regular_Italic', family: fontFamilies.serifItalic },
  { packageName: 'inter', variant: '400Regular', family: fontFamilies.sans },
  { packageName: 'ibm-plex-mono', variant: '500Medium', family: fontFamilies.mono },
];

export const FONT_FACE_RULES = FONTS.map(
  ({ family }) => `@font-face { font-family: ${family}; src: url(fonts/${family}.ttf); }`,
).join('\n');

/** Reads the fonts, and the licence texts that the Open Font License requires beside them. */
export function readFontFiles(): Promise<{ path: string; bytes: Buffer }[]> {
  const sourcesByPath = new Map(
    FONTS.flatMap(({ packageName, variant, family }): [string, string][] => [
      [`fonts/${family}.ttf`, `${packageName}/${variant}/${family}.ttf`],
      [`fonts/${packageName}-license.txt`, `${packageName}/LICENSE_FONT`],
    ]),
  );
  return Promise.all(
    [...sourcesByPath].map(async ([path, source]) => ({
      path,
      bytes: await readFile(resolve(`@expo-google-fonts/${source}`)),
    })),
  );
}
