export const fontFamilies = {
  serif: 'Literata_400Regular',
  serifItalic: 'Literata_400Regular_Italic',
  sans: 'Inter_400Regular',
  sansStrong: 'Inter_600SemiBold',
  mono: 'IBMPlexMono_500Medium',
} as const;

export interface TypographyStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
}

const { serif, serifItalic, sans, sansStrong, mono } = fontFamilies;

export const typography = {
  display: { fontFamily: serif, fontSize: 48, lineHeight: 58 },
  title: { fontFamily: serif, fontSize: 32, lineHeight: 40 },
  section: { fontFamily: serif, fontSize: 24, lineHeight: 31 },
  cardTitle: { fontFamily: serif, fontSize: 20, lineHeight: 27 },
  transcript: { fontFamily: serif, fontSize: 20, lineHeight: 32 },
  serifBody: { fontFamily: serif, fontSize: 18, lineHeight: 26 },
  quote: { fontFamily: serifItalic, fontSize: 18, lineHeight: 26 },
  body: { fontFamily: sans, fontSize: 18, lineHeight: 26 },
  bodyStrong: { fontFamily: sansStrong, fontSize: 18, lineHeight: 24 },
  secondary: { fontFamily: sans, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: sansStrong, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: sans, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: sansStrong, fontSize: 14, lineHeight: 20 },
  eyebrow: {
    fontFamily: mono,
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: mono, fontSize: 14, lineHeight: 20 },
  timer: { fontFamily: mono, fontSize: 52, lineHeight: 62 },
} satisfies Record<string, TypographyStyle>;

export type TextVariant = keyof typeof typography;
