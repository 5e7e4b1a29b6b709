const WHISPER_LANGUAGE_CODES = new Set(
  `af am ar as az ba be bg bn bo br bs ca cs cy da de el en es et eu fa fi fo fr gl gu ha haw
  he hi hr ht hu hy id is it ja jw ka kk km kn ko la lb ln lo lt lv mg mi mk ml mn mr ms mt my
  ne nl nn no oc pa pl ps pt ro ru sa sd si sk sl sn so sq sr su sv sw ta te tg th tk tl tr tt
  uk ur uz vi yi yo yue zh`.split(/\s+/),
);
const WHISPER_CODES_BY_SUBTAG: Record<string, string> = { fil: 'tl', jv: 'jw', nb: 'no' };

/** Returns null for a language that the command would refuse. Whisper then detects the language. */
export function findWhisperLanguage(languageTag: string | null): string | null {
  const subtag = languageTag?.split('-')[0]?.toLowerCase() ?? '';
  const code = WHISPER_CODES_BY_SUBTAG[subtag] ?? subtag;
  return WHISPER_LANGUAGE_CODES.has(code) ? code : null;
}
