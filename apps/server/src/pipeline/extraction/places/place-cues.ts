import { PERSON_VERB } from '../people/name-context';
import { createEndPattern, createStartPattern, matchAnyWord, skipWords } from '../text/patterns';
import type { TokenRange } from '../text/token';
import { getWords, getWordsAfter, getWordsBefore, type Transcript } from '../text/transcript';

/**
 * What the words before a name say about it.
 * - `residence`: the teller lived there. `setting`: someone was there or went there.
 * - `weak`: a preposition that also introduces people and things. `passing`: the story is elsewhere.
 */
export type PlaceCue = 'residence' | 'setting' | 'weak' | 'none' | 'passing';

const ADVERBS = `(?: ${matchAnyWord('back in out up down over here there off on away right across straight home')}){0,2}`;
const APPROACH = `(?: (?:the|a) (?:\\w+ ){0,2}(?:town|village|city|island|state|port|suburb|place|community) (?:of|called|named)|
  [ ](?:downtown|central|northern|southern|eastern|western|rural|upstate|north|south|east|west|old)| the)?`;
const MOTION_VERB = matchAnyWord(`
  go goes going went gone come comes coming came get got getting return returned returning move
  moved moving travel travelled traveled travelling traveling drive drove driving fly flew flown
  flying sail sailed sailing walk walked ride rode run ran sent send shipped posted transferred
  assigned evacuated take took taken taking brought bring carried headed emigrated immigrated
  migrated fled escaped been trip trips journey voyage visit way train bus boat ship ferry flight
  days weeks abroad overseas back down up over out off on through across proceed proceeded ordered called invited commuted`);

const RESIDENCE_PATTERN = createEndPattern(`
  (?:(?:live|lived|living|settled|grew up|growing up|raised|reared|brought up|born|stationed|based|
  (?:our|my) (?:home|house|farm|flat|apartment) was)${ADVERBS}(?: (?:on|in) an? (?:\\w+ ){0,2}\\w+| in \\d+)?${ADVERBS} (?:in|at|near|outside(?: of)?)|
  (?:move|moved|moving|emigrated|immigrated|migrated|relocated|shifted)${ADVERBS}(?: from ${skipWords(2)}[^ .]+)? (?:to|into))${APPROACH}`);
const SETTING_PATTERN = createEndPattern(`
  (?:in|at|near|nigh|outside(?: of)?|all over|around|throughout|via|
  ${MOTION_VERB}(?: (?:me|us|him|her|them|it))?${ADVERBS} (?:to|into|through|across)|(?:and|then|there) to|
  from ${skipWords(2)}[^ .]+ to|left ${skipWords(1)}[^ .]+ for|
  (?:left|sailed|bound|headed|train|boat|ship|set out|set off|started) for|(?:i|we) left|
  (?:sailed|flew|drove|moved|travell?ed|walked|evacuated|graduated|boat|ship|train|ferry|set off|set out) from|
  visit|visited|visiting|reached|toured|entered|(?:harbou?r|port|streets|outskirts|town|village|city|island|heart|middle|centre|center|part) of|
  (?:site|post|posting|assignment|town|village|hometown|stop) was|(?:town|village|place|city|suburb) (?:called|named))${APPROACH}`);
const WEAK_PATTERN = createEndPattern(
  `(?:to|from|into|through|across|of|for|on|below|above|beyond|left|leave|leaving|toward|towards|between|about|off)${APPROACH}`,
);
const PASSING_PATTERN = createEndPattern(`(?:
  (?:like|unlike|than|as|compared (?:to|with))(?: (?:it (?:was|is) )?in)?|such as|instead of|rather than|
  (?:gave|give|said|say|talked|talk|spoke|wrote|write|written|listened|married|belonged|belongs?|sold|according|introduced)(?: (?:it|them|me|him|her))? to|
  (?:letters?|postcards?|calls?|news|telegram|parcel|imported|ordered|man|woman|girl|boy|fellow|guy|people|friend|lady|teacher) from|
  (?:he|she|they|who) (?:was|were|is|are|came|come)(?: originally)? from|
  (?:never|hadnt|havent|didnt|not|couldnt|wouldnt) (?:ever |even |want to |get to )?(?:been|go|gone|went|get|got|seen|see|saw|visit|visited|made it)(?: back)?(?: to| in)?|
  (?:wanted|want|hoped|hoping|wished|dreamed of|dreamt of|supposed|planned|meant) (?:to )?(?:go|going|see|seeing|visit|visiting|move|live)(?: to| in)?|
  (?:heard|read|hear|reading|stories|film|movie|book|map|pictures?) (?:of|about)|named (?:after|for)|made in|
  met|married|told|asked|(?:worked|working|work|voted|vote) for|
  (?:believe|believed|trust|faith|interested|interest|majored|degree|fluent) in|(?:(?:sister|brother|son|daughter|aunt|uncle|cousin)s? living|lives|lives now|now lives?|is now|are now|is living|s living|s now)${ADVERBS} (?:in|at)|
  (?:governor|king|queen|president|bank|bishop|prince|duke|government) of)(?: the)?`);
/** Someone abroad names the country that they came from, to compare it or to end the story. */
const HOME_COUNTRY_PATTERN = createEndPattern(
  '(?:in|from|(?:back|home|return|returned|returning) to) the (?:states|united states|us|usa|u s)|back (?:to|in) america',
);
const OTHER_SUBJECT_PATTERN = createEndPattern(`
  (?:he|she|they|who|aunt|uncle|cousin|brother|sister|son|daughter|friend|grandmother|grandfather|grandparents)
  (?: (?!i |we )[^ .]+){1,6}`);
const RELATIVE_CLAUSE_PATTERN = createEndPattern('who(?: (?!i |we |me |us )[^ .]+){1,4}');
/** Many towns share a surname: "Jackson said", "Lincoln was elected". */
const PERSON_TAIL_PATTERN = createStartPattern(
  `${PERSON_VERB}|was (?:born|killed|shot|(?:re ?)?elected|president|governor|mayor|appointed|married)`,
);
const SETTING_TAIL_PATTERN = createStartPattern('area|district|region|where (?:i|we)');

export function classifyPlaceCue(transcript: Transcript, range: TokenRange): PlaceCue {
  const before = getWordsBefore(transcript, range.startIndex);
  if (PASSING_PATTERN.test(before)) return 'passing';
  if (RESIDENCE_PATTERN.test(before))
    return OTHER_SUBJECT_PATTERN.test(before) ? 'setting' : 'residence';
  if (HOME_COUNTRY_PATTERN.test(`${before} ${getWords(transcript, range)}`)) return 'passing';
  if (RELATIVE_CLAUSE_PATTERN.test(before) && SETTING_PATTERN.test(before)) return 'weak';
  if (SETTING_PATTERN.test(before)) return 'setting';
  const after = getWordsAfter(transcript, range.endIndex);
  const startsRoute = before.endsWith(' from') && after.startsWith('to ');
  if (startsRoute || SETTING_TAIL_PATTERN.test(after)) return 'setting';
  if (WEAK_PATTERN.test(before)) return 'weak';
  return PERSON_TAIL_PATTERN.test(after) ? 'passing' : 'none';
}
