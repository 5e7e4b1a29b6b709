import { createWordSet, splitWords } from '../text/patterns';

interface EventVerb {
  /** How a title starts for "I" or "we" with this verb: "moved" gives "moving". */
  gerund: string;
  /** Higher for verbs that name a major life event. */
  salience: number;
  /** The verb makes a title without an object: "Getting married". */
  isComplete: boolean;
}

/** `past:gerund`, by salience. A trailing `!` marks a complete verb, and `_` stands for a space. */
const VERBS_BY_SALIENCE: [number, string][] = [
  [
    4,
    `born:born married:marrying got_married:getting_married! was_married:getting_married!
    were_married:getting_married! got_engaged:getting_engaged! eloped:eloping! emigrated:emigrating!
    immigrated:immigrating! migrated:migrating enlisted:enlisting! escaped:escaping fled:fleeing
    grew_up:growing_up fell_in_love:falling_in_love! ran_away:running_away! survived:surviving
    adopted:adopting moved:moving met:meeting graduated:graduating joined:joining got_lost:getting_lost!`,
  ],
  [
    3,
    `learned:learning learnt:learning arrived:arriving landed:landing sailed:sailing docked:docking
    built:building bought:buying opened:opening won:winning lost:losing served:serving
    taught:teaching worked:working started:starting settled:settling retired:retiring!
    volunteered:volunteering visited:visiting stole:stealing rescued:rescuing crashed:crashing
    became:becoming applied:applying trained:training studied:studying sold:selling quit:quitting
    raised:raising lived:living left:leaving crossed:crossing climbed:climbing hitchhiked:hitchhiking
    signed_up:signing_up! swore_in:swearing_in! struggled:struggling founded:founding
    drafted:drafted! evacuated:evacuated! stationed:stationed posted:posted transferred:transferred
    arrested:arrested! wounded:wounded! hired:hired fired:fired elected:elected promoted:promoted`,
  ],
  [
    2,
    `went:going came:coming returned:returning flew:flying drove:driving rode:riding walked:walking
    travelled:travelling traveled:traveling stayed:staying found:finding caught:catching
    played:playing sang:singing danced:dancing swam:swimming fished:fishing hunted:hunting
    camped:camping cooked:cooking baked:baking picked:picking planted:planting milked:milking
    ran:running entered:entering attended:attending finished:finishing began:beginning
    rented:renting borrowed:borrowing broke:breaking fell:falling hid:hiding slept:sleeping
    wrote:writing painted:painting watched:watching helped:helping nursed:nursing farmed:farming
    delivered:delivering sewed:sewing fixed:fixing saved:saving carried:carrying wore:wearing
    waited:waiting spent:spending passed:passing failed:failing fought:fighting reached:reaching
    organized:organizing organised:organising designed:designing managed:managing sent:sent assigned:assigned`,
  ],
  [
    1,
    'took:taking made:making got:getting saw:seeing kept:keeping brought:bringing ate:eating did:doing',
  ],
];

export const EVENT_VERBS: ReadonlyMap<string, EventVerb> = new Map(
  VERBS_BY_SALIENCE.flatMap(([salience, entries]) =>
    splitWords(entries).map((entry): [string, EventVerb] => {
      const [past = '', gerund = ''] = entry.replaceAll('_', ' ').split(':');
      return [
        past,
        { gerund: gerund.replace('!', ''), salience, isComplete: gerund.endsWith('!') },
      ];
    }),
  ),
);

/** Nouns that say nothing about a story when they head a phrase. */
export const GENERIC_NOUNS = createWordSet(`
  time times thing things way ways lot lots while bit year years day days week weeks month months
  hour hours minute minutes place places kind sort course people stuff part rest end side point
  couple few number fact reason case matter idea sense moment period area others other same
  first last next best whole little good right long far early late morning afternoon evening
  night age name question example instance situation type deal half top front use sure able ready
  better worse used different great fine old new own enough hard trouble chance man woman guy
  fellow person boy lady`);
