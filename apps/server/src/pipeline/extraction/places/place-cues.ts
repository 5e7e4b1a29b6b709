import { KINSHIP_WORD } from '../people/kinship-terms';
import { PERSON_VERB } from '../people/name-context';
import {
  createEndPattern,
  createStartPattern,
  createAlternation,
  createWordGap,
} from '../text/patterns';
import type { TokenRange } from '../text/token';
import { PAST_PARTICIPLE, PAST_PERFECT } from '../text/vocabulary';
import { getWords, getWordsAfter, getWordsBefore, type Transcript } from '../text/transcript';
import { hasOtherSubject } from './clause-subject';

/**
 * What the words before a name say about it.
 * - `residence`: the teller lived there. `setting`: someone was there or went there.
 * - `background`: someone else was there, or the teller was before or after the story.
 * - `weak`: a preposition that also introduces people and things. `incidental`: the story is elsewhere.
 */
export type PlaceCue = 'residence' | 'setting' | 'background' | 'weak' | 'none' | 'incidental';

const ADVERBS = `(?: ${createAlternation('back in out up down over here there off on away right across straight home')}){0,2}`;
const PLACE_MODIFIER = `(?: (?:the|a) (?:\\w+ ){0,2}(?:town|village|city|island|state|port|suburb|place|community) (?:of|called|named)|
  [ ](?:downtown|central|northern|southern|eastern|western|rural|upstate|north|south|east|west|old)| the)?`;
const MOTION_VERB = createAlternation(`
  go goes going went gone come comes coming came get got getting return returned returning move
  moved moving travel travelled traveled travelling traveling drive drove driving fly flew flown
  flying sail sailed sailing walk walked ride rode run ran sent send shipped posted transferred reported
  assigned evacuated take took taken taking brought bring carried headed emigrated immigrated
  migrated fled escaped been trip trips journey voyage visit way train bus boat ship ferry flight
  days weeks abroad overseas back down up over out off on through across proceed proceeded ordered called invited commuted`);

const PERSON_NOUN = createAlternation(`
  man men woman women girls? boys? kids? lads? fell(?:ow|er|a)s? guys? blokes? chaps? people friends? pals?
  lady ladies teachers? relatives? relations cousins? aunts? uncles? sisters? brothers?`);

const RESIDENCE_PATTERN = createEndPattern(`
  (?:(?:live|lived|living|settled|grew up|growing up|raised|reared|brought up|born|stationed|based|
  (?:our|my) (?:home|house|farm|flat|apartment) was)${ADVERBS}(?: (?:on|in) an? (?:\\w+ ){0,2}\\w+| in \\d+)?${ADVERBS} (?:in|at|near|outside(?: of)?)|
  (?:move|moved|moving|emigrated|immigrated|migrated|relocated|shifted)${ADVERBS}(?: from ${createWordGap(2)}[^ .]+)? (?:to|into))${PLACE_MODIFIER}`);
const SETTING_PATTERN = createEndPattern(`
  (?:in|at|near|nigh|outside(?: of)?|all over|a?round|throughout|via|
  ${MOTION_VERB}(?: (?:me|us|him|her|them|it))?${ADVERBS} (?:to|into|through|across)|(?:and|then|there) to|
  from ${createWordGap(2)}[^ .]+ to|left ${createWordGap(1)}[^ .]+ for|
  (?:left|sailed|bound|headed|train|boat|ship|set out|set off|started) for|(?:i|we) left|
  (?:sailed|flew|drove|moved|travell?ed|walked|evacuated|graduated|boat|ship|train|ferry|set off|set out) from|
  (?:walked|fled|got|sailed|flew|moved|escaped) out of|
  miles? (?:from|(?:out|north|south|east|west) of)|
  visit|visited|visiting|reached|toured|entered|(?:harbou?r|port|streets|outskirts|town|village|city|island|heart|middle|centre|center|part) of|
  (?:site|post|posting|assignment|town|village|hometown|stop) was|(?:town|village|place|city|suburb) (?:called|named))${PLACE_MODIFIER}`);
const WEAK_PATTERN = createEndPattern(
  `(?:to|from|into|through|across|of|for|on|below|above|beyond|left|leave|leaving|toward|towards|between|about|off)${PLACE_MODIFIER}`,
);
const INCIDENTAL_PATTERN = createEndPattern(`(?:
  (?:like|unlike|than|as|compared (?:to|with))(?: (?:it (?:was|is) )?in)?|such as|instead of|rather than|
  (?:gave|give|said|say|talked|talk|spoke|wrote|write|written|listened|married|belonged|belongs?|sold|according|introduced)(?: (?:it|them|me|him|her))? to|
  (?:letters?|postcards?|calls?|news|telegram|parcels?|imported|ordered|${PERSON_NOUN}) from|
  (?:he|she|they|who) (?:came|come)(?: originally)? from|(?<!(?:i|we) )(?:was|were|is|are)(?: all| originally)? from|
  (?:(?:could|might|should|would) have|(?:could|might|should|would)ve|thought (?:[^ .]+ would|(?:i|we|he|she|they)d)) (?:go|gone|been|move|moved|stay|stayed)${ADVERBS} (?:to|in|at)|
  (?:never|hadnt|havent|didnt|not|couldnt|wouldnt) (?:ever |even |want to |get to )?(?:been|go|gone|went|get|got|seen|see|saw|visit|visited|made it)(?: back)?(?: to| in)?|
  (?:wanted|want|hoped|hoping|wished|dreamed of|dreamt of|(?:talked|thought) (?:about|of)|supposed|planned|meant) (?:to )?(?:go|going|see|seeing|visit|visiting|move|live)(?: to| in)?|
  (?:(?:was|were) (?:going|supposed|meant) to (?:go|move|live|stay|work|settle|be|honeymoon)|offered|turned down|applied for|(?:nearly|almost) (?:took|went|moved|bought))(?: an? (?:\\w+ )?\\w+)? (?:to|in|at)|
  (?:letters?|postcards?|cards?|parcels?|telegram|money)(?: back| home)? to|(?:happening|going on) in|
  ${KINSHIP_WORD} (?:is|'s) in|support(?:ed|s)?|watched|beat|listened to|studying|studied|(?:named|called|christened) (?:him|her)|
  (?<!(?:in|at|on|to|into) )an?|
  (?:heard|read|hear|reading|learned|learnt|stories|film|movie|book|map|pictures?) (?:of|about)|named (?:after|for)|made in|
  met|married|told|asked|(?:worked|working|work|voted|vote) for|
  (?:believe|believed|trust|faith|interested|interest|majored|degree|fluent) in|(?:lives|lives now|now lives?|is now|are now|is living|s living|s now)${ADVERBS} (?:in|at)|
  (?:governor|king|queen|president|bank|bishop|prince|duke|government) of)(?: the)?`);
/** Someone abroad names the country that they came from, to compare it or to end the story. */
const HOME_COUNTRY_PATTERN = createEndPattern(
  '(?:in|from|(?:back|home|return|returned|returning) to) the (?:states|united states|us|usa|u s)|back (?:to|in) america',
);
const OTHER_SUBJECT_PATTERN = createEndPattern(`
  (?:he|she|they|who|aunt|uncle|cousin|brother|sister|son|daughter|friend|grandmother|grandfather|grandparents)
  (?: (?!i |we )[^ .]+){1,6}`);
const NON_TELLER_WORD = '(?: (?!(?:i|id|ive|we|wed|me|us|our|here)(?![^ ]))[^ .]+)';
const BACKGROUND_PATTERN = createEndPattern(`
  ${PAST_PERFECT}${NON_TELLER_WORD}{1,6}|
  (?:ive|weve|(?:i|we) have) (?!lived )${PAST_PARTICIPLE}${NON_TELLER_WORD}{1,2}|
  (?:${PERSON_NOUN}(?: living)?|(?:his|her|their) \\w+|headquarters|head office|stayed (?:back|behind)) in`);
const PRESENT_SUFFIX_PATTERN = createStartPattern('now|nowadays|these days');
const PRESENT_PREFIX_PATTERN = createEndPattern(`(?:is|are|'s|live|works?)${ADVERBS} (?:in|at)`);
/** Many towns share a surname: "Jackson said", "Lincoln was elected". */
const PERSON_SUFFIX_PATTERN = createStartPattern(
  `${PERSON_VERB}|was (?:born|killed|shot|(?:re ?)?elected|president|governor|mayor|appointed|married)`,
);
const SETTING_SUFFIX_PATTERN = createStartPattern('area|district|region|where (?:i|we)');

export function classifyPlaceCue(transcript: Transcript, range: TokenRange): PlaceCue {
  const wordsBefore = getWordsBefore(transcript, range.startIndex);
  const cue = classifyAdjacentWords(transcript, range, wordsBefore);
  if (cue !== 'residence' && cue !== 'setting') return cue;
  return BACKGROUND_PATTERN.test(wordsBefore) || hasOtherSubject(wordsBefore) ? 'background' : cue;
}

function classifyAdjacentWords(
  transcript: Transcript,
  range: TokenRange,
  wordsBefore: string,
): PlaceCue {
  if (INCIDENTAL_PATTERN.test(wordsBefore)) return 'incidental';
  const wordsAfter = getWordsAfter(transcript, range.endIndex);
  if (PRESENT_SUFFIX_PATTERN.test(wordsAfter) && PRESENT_PREFIX_PATTERN.test(wordsBefore))
    return 'incidental';
  if (RESIDENCE_PATTERN.test(wordsBefore))
    return OTHER_SUBJECT_PATTERN.test(wordsBefore) ? 'setting' : 'residence';
  if (HOME_COUNTRY_PATTERN.test(`${wordsBefore} ${getWords(transcript, range)}`))
    return 'incidental';
  const startsRoute = wordsBefore.endsWith(' from') && wordsAfter.startsWith('to ');
  if (startsRoute || SETTING_PATTERN.test(wordsBefore) || SETTING_SUFFIX_PATTERN.test(wordsAfter))
    return 'setting';
  if (WEAK_PATTERN.test(wordsBefore)) return 'weak';
  return PERSON_SUFFIX_PATTERN.test(wordsAfter) ? 'incidental' : 'none';
}
