// GeoNames does not mark the language of a town's alternate names, so these are listed here.

/** Keyed by `COUNTRY:GeoNames name`. */
const ENGLISH_TOWN_NAMES: Record<string, string> = {
  'BE:Antwerpen': 'Antwerp',
  'BE:Brugge': 'Bruges',
  'BE:Gent': 'Ghent',
  'BE:Ieper': 'Ypres',
  "BY:Homyel'": 'Gomel',
  'BY:Hrodna': 'Grodno',
  'BY:Mahilyow': 'Mogilev',
  'CA:Québec': 'Quebec City',
  'CH:Genève': 'Geneva',
  'CH:Luzern': 'Lucerne',
  'CH:Sitten': 'Sion',
  'DE:Frankfurt am Main': 'Frankfurt',
  'DE:Hameln': 'Hamelin',
  'DE:Hannover': 'Hanover',
  'DE:Köln': 'Cologne',
  'DE:Nürnberg': 'Nuremberg',
  'DK:Århus': 'Aarhus',
  'EG:Al ‘Alamayn': 'El Alamein',
  'ES:Donostia / San Sebastián': 'San Sebastián',
  'ES:Gasteiz / Vitoria': 'Vitoria-Gasteiz',
  'ES:Las Palmas de Gran Canaria': 'Las Palmas',
  'ES:Sevilla': 'Seville',
  'FR:Cherbourg-Octeville': 'Cherbourg',
  'FR:Dunkerque': 'Dunkirk',
  'GR:Irákleion': 'Heraklion',
  'GR:Kórinthos': 'Corinth',
  'GR:Pátra': 'Patras',
  'GR:Ródos': 'Rhodes',
  'GR:Thívai': 'Thebes',
  'IE:An Muileann gCearr': 'Mullingar',
  'IE:An Ros': 'Rush',
  'IE:Baile an Mhuilinn': 'Milltown',
  'IE:Cill Airne': 'Killarney',
  'IE:Cill Fhíonáin': 'Kilfinane',
  'IE:Cluain Meala': 'Clonmel',
  'IE:Droichead Nua': 'Newbridge',
  'IE:Gaillimh': 'Galway',
  'IE:Leifear': 'Lifford',
  'IE:Trá Mhór': 'Tramore',
  'IN:Dārjiling': 'Darjeeling',
  'IQ:Al Fallūjah': 'Fallujah',
  'IQ:As Sulaymānīyah': 'Sulaymaniyah',
  'IQ:Basrah': 'Basra',
  'IT:Mantova': 'Mantua',
  'IT:Padova': 'Padua',
  "IT:Reggio nell'Emilia": 'Reggio Emilia',
  'LB:Jbaïl': 'Byblos',
  'LY:Mişrātah': 'Misrata',
  'MA:Fès': 'Fez',
  'MX:Acapulco de Juárez': 'Acapulco',
  'MX:Heroica Matamoros': 'Matamoros',
  'MX:León de los Aldama': 'León',
  'MX:Santiago de Querétaro': 'Querétaro',
  'MX:Victoria de Durango': 'Durango',
  'NL:Hoek van Holland': 'Hook of Holland',
  'PA:Panamá': 'Panama City',
  'RU:Arkhangel’sk': 'Arkhangelsk',
  'RU:Groznyy': 'Grozny',
  'RU:Nizhniy Novgorod': 'Nizhny Novgorod',
  'RU:Orël': 'Oryol',
  'RU:Rostov-na-Donu': 'Rostov-on-Don',
  'RU:Velikiy Novgorod': 'Veliky Novgorod',
  'SA:Ta’if': 'Taif',
  'SE:Göteborg': 'Gothenburg',
  'SY:Ar Raqqah': 'Raqqa',
  'SY:Ḩamāh': 'Hama',
  'TR:Gelibolu': 'Gallipoli',
  'UA:Mykolayiv': 'Mykolaiv',
  'UA:Vinnytsya': 'Vinnytsia',
  'UA:Zaporizhzhya': 'Zaporizhzhia',
  'VN:Ðà Lạt': 'Da Lat',
};

/** Keyed by GeoNames name. */
const ENGLISH_DIVISION_NAMES: Record<string, string> = {
  'An Cabhán': 'County Cavan',
  'An Longfort': 'County Longford',
  Basilicate: 'Basilicata',
  'Castille and León': 'Castile and León',
  'Castille-La Mancha': 'Castile-La Mancha',
  'Limerick City and County Council': 'County Limerick',
  'Mayo County': 'County Mayo',
  'Rheinland-Pfalz': 'Rhineland-Palatinate',
  'Uíbh Fhailí': 'County Offaly',
};

/** English spells the names of these countries without the marks of a scholarly transliteration. */
const TRANSLITERATED_COUNTRY_CODES = new Set(
  'AE AF BD BH EG IN IQ IR JO JP KW LY NP OM PK QA RU SA SD SY YE'.split(' '),
);

/** "Rājkot" gives "Rajkot", "Ryazan’" gives "Ryazan", and "Nara-shi" gives "Nara". */
function simplifyTransliteration(name: string): string {
  return name
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/(?:’|-shi)$/, '');
}

export function getEnglishTownName(countryCode: string, name: string): string {
  const listedName = ENGLISH_TOWN_NAMES[`${countryCode}:${name}`];
  if (listedName) return listedName;
  return TRANSLITERATED_COUNTRY_CODES.has(countryCode) ? simplifyTransliteration(name) : name;
}

export function getEnglishDivisionName(name: string): string {
  return ENGLISH_DIVISION_NAMES[name] ?? name;
}
