import { createPhrasePattern } from '../text/patterns';
import type { Transcript } from '../text/transcript';

/** Words of one variety of English, which distinguish Birmingham, England from Birmingham, Alabama. */
const DIALECT_WORDS: [string[], string][] = [
  [
    ['US'],
    `mom|momma|mommy|grade school|junior high|sophomore|freshman|gasoline|railroad|drugstore|
    drug store|sidewalk|vacation|thanksgiving|county seat|courthouse|sheriff|plantation|cotton|
    sharecropp\\w+|tobacco|mules?|folks|aint|gotten|yankees?|nickel|dime|congress|peace corps|nasa|
    baseball|neighbors?|neighborhood|color(?:ed)?|dollars?|cents|\\$|college|preacher|supper|
    maam|lawd|lawdy|yonder|yall|pappy|chillun|collards|cornbread|grits|moonshine|candy|cookies|diapers?|
    elementary school|graduate school|grad school|downtown|highway patrol|social security`,
  ],
  [
    ['GB', 'AU', 'NZ', 'IE'],
    `£|mum|mummy|petrol|fortnight|shillings?|sixpence|threepence|quid|bloke|chaps?|pub|pram|
    neighbours?|colour(?:ed)?|harbour|primary school|railway|the pictures|cricket|council|shops|
    telly|nan|wireless|lollies|nappies|headmaster|grammar school|demobbed`,
  ],
  // The word for mother is the most reliable cue, so these two words count twice.
  [['US', 'CA'], 'mom'],
  [['GB', 'AU', 'NZ', 'IE'], 'mum'],
  [
    ['GB'],
    'lorry|blitz|council house|national service|o levels?|a levels?|nhs|wee|raf|seaside|mam|nowt|owt|colliery|the pit',
  ],
  [
    ['AU'],
    'paddocks?|the bush|bushfires?|outback|ute|arvo|milk bar|aborigin\\w+|anzac|australian?s?|raaf|creek|chooks?|dunny|droving|jackaroo|shearers?|kangaroos?|gum trees?|leaving certificate|shire',
  ],
  [['US', 'CA', 'AU', 'NZ'], '\\$|dollars?'],
  [['CA'], 'canadians?|toque|mounties|hockey rink'],
  [['IE'], 'irish|gaelic|hurling|national school'],
];
const DIALECT_PATTERNS = DIALECT_WORDS.map(([countryCodes, words]) => ({
  countryCodes,
  pattern: createPhrasePattern(words),
}));

/** A country code for each distinct word that suggests the country. */
export function listCountryHints({ words }: Transcript): string[] {
  return DIALECT_PATTERNS.flatMap(({ countryCodes, pattern }) =>
    [...new Set(words.match(pattern))].flatMap(() => countryCodes),
  );
}
