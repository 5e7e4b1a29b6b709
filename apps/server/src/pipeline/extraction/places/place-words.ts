import { createWordSet, splitWords } from '../text/patterns';

/** Well-known places whose names are also common English words. */
export const WORD_LIKE_PLACES = createWordSet(`
  china turkey japan chile jersey guinea wales bath reading nice cork hull derby buffalo mobile
  phoenix providence boulder flint cologne canton java panama morocco shanghai limerick sofia
  anchorage waterloo cairns darwin orange perth tripoli berlin brazil bologna hamburg florence
  lima kent surrey ulster afghanistan concord macon billings casper tyre split stoke wellington`);

/** Words that follow "in", "at" or "to", and that some town happens to be called. */
export const NON_PLACE_WORDS = createWordSet(`
  english french german spanish italian russian polish chinese japanese latin greek hebrew yiddish
  arabic hindi swahili portuguese dutch irish welsh american british australian indian african
  european asian mexican canadian catholic baptist methodist congress parliament senate college
  university academy school church mass heaven hell paradise god christ jesus lord army navy marines
  war depression home union federal national government council post center centre central main
  north south east west western eastern northern southern street road park hospital station mission
  apollo gemini mercury shuttle challenger discovery endeavour atlantis mars venus jupiter moon
  earth ford boeing nasa harvard yale peace corps europe africa asia pacific atlantic antarctica
  mr mrs miss dr tv okay mama papa city town county state island bay beach valley hill lake river
  airport downtown midway institute republic commonwealth temple grammar`);

/** Places that take "the". After "the", other names describe a thing: "the Boston train". */
export const ARTICLE_PLACE_PATTERN =
  /^(?:states|us|usa|uk|ussr|u [sk]|united|soviet union|netherlands|philippines|bronx|hague|congo|gambia|ukraine|sudan|bahamas|dominican|czech|ivory|gold coast|central african|solomon|marshall|falkland|canar|azores|algarve|cotswolds|lake district|blue mountains|isle|yukon|punjab|northern territory|belgian congo|dutch east)/;

/** Written abbreviations of US states, as in "Athens, Ga." */
export const STATE_BY_ABBREVIATION: ReadonlyMap<string, string> = new Map(
  `Alabama al ala, Alaska ak, Arizona az ariz, Arkansas ar ark, California ca cal, Colorado co colo,
  Connecticut ct conn, Delaware de del, Florida fl fla, Georgia ga, Illinois il ill, Indiana ind,
  Iowa ia, Kansas ks kan, Kentucky ky, Louisiana la, Maryland md, Massachusetts ma mass,
  Michigan mi mich, Minnesota mn minn, Mississippi ms miss, Missouri mo, Montana mont,
  Nebraska ne neb, Nevada nv nev, New_Hampshire nh, New_Jersey nj, New_Mexico nm, New_York ny,
  North_Carolina nc, North_Dakota nd, Oklahoma okla, Oregon ore, Pennsylvania pa penn,
  Rhode_Island ri, South_Carolina sc, South_Dakota sd, Tennessee tn tenn, Texas tx tex, Utah ut,
  Vermont vt, Virginia va, Washington wa wash, West_Virginia wv, Wisconsin wi wis, Wyoming wy wyo`
    .split(',')
    .map(splitWords)
    .flatMap(([name = '', ...abbreviations]) =>
      abbreviations.map((abbreviation) => [abbreviation, name.replace('_', ' ')] as const),
    ),
);
