import { countryName, foldName, hotelKey, tellingWords } from '@roomwren/rules/names';

// Scores are on the scale of a city's fame, the logarithm of its population: 6 is a million people.
const FAME = { area: 3.7, landmark: 3.2, station: 3.1, airport: 4.3, largeAirport: 5.3 };
const SMALLEST_POPULATION = 500;

// What each sort of name adds to fame when its start, or the whole of it, is typed. Other names
// count for little until they are whole, as their results look unrelated to the query.
const OWN_NAME = { start: 0, whole: 1.5 };
const OTHER_NAME = { start: -2.2, whole: 0.7 };
const PART_OF_NAME = { start: -1.2, whole: 0.1 };
const SURROUNDINGS = { start: -2.6, whole: 0.2 };
const HOLIDAY_REGION = { start: 0, whole: 2.6 };
// Hong Kong was once called Victoria, but it should not outrank the city that still is.
const dampedAboveAMillion = ({ start, whole }, fame) => ({
  start,
  whole: whole - 0.9 * Math.max(fame - 6, 0),
});

const COUNTRY_NICKNAMES = {
  AE: 'uae',
  CZ: 'czech republic',
  GB: 'uk great britain',
  NL: 'holland',
  TR: 'turkey',
  US: 'usa america',
};

const countryWords = new Map();
function wordsForCountry(code) {
  if (!countryWords.has(code)) {
    countryWords.set(code, `${countryName(code)} ${COUNTRY_NICKNAMES[code] ?? ''}`);
  }
  return countryWords.get(code);
}

const isInitials = (name) => /^[A-Z]{2,3}$/.test(name);
const townFame = (population = 0) => Math.log10(Math.max(population, SMALLEST_POPULATION));

function fameOf({ type, kind, population, city, isCapital, isLarge, otherNames }) {
  if (type === 'city') return townFame(population) + (isCapital ? 0.3 : 0);
  if (kind === 'district') return townFame(population) - 0.3;
  if (kind === 'airport') return isLarge ? FAME.largeAirport : FAME.airport;
  // A famous place has names in many languages, and its replicas stand in smaller towns.
  return FAME[kind ?? type] + Math.min(otherNames.length, 20) / 25 + townFame(city?.population) / 5;
}

/** "las vegas strip" gives "vegas strip" and "strip". */
const laterWords = (name) =>
  [...name.matchAll(/ (?=\S{3})/g)].map(({ index }) => name.slice(index + 1));

/** "london heathrow airport" gives "london heathrow" and "heathrow" as well as its later words. */
function partsOf(name) {
  const bare = name.replace(/(?: international)? (?:airport|station)$/, '');
  return [bare, ...laterWords(bare), ...laterWords(name)];
}

/** Every folded name that finds a destination, with what each adds to its fame. */
function namesOf({ type, name, code = '', otherNames, leadingIn = [], holidayRegions = [] }, fame) {
  const own = foldName(name);
  const others = otherNames.map(foldName);
  const bestFirst = [
    [OWN_NAME, [own, code.toLowerCase()]],
    [HOLIDAY_REGION, holidayRegions.map(foldName)],
    [OTHER_NAME, otherNames.filter(isInitials).map(foldName)],
    [dampedAboveAMillion(OTHER_NAME, fame), others],
    [PART_OF_NAME, type === 'city' ? laterWords(own) : [own, ...others].flatMap(partsOf)],
    [SURROUNDINGS, leadingIn.map(foldName)],
  ];

  const names = new Map();
  for (const [bonus, texts] of bestFirst) {
    for (const text of texts) if (text && !names.has(text)) names.set(text, bonus);
  }
  return names;
}

/**
 * What finds a destination: its `names`, and the `keywords` that may go with one in a query, such
 * as "texas" with "paris".
 * @returns {{ fame: number, names: Map<string, { start, whole }>, keywords: string }}
 */
export function destinationTerms(destination, region) {
  const { name, kind, code, city, regionCode, country } = destination;
  const fame = fameOf(destination);
  const words = [name, kind, code, city?.name, region, wordsForCountry(country)];
  return {
    fame,
    names: namesOf(destination, fame),
    // Codes stay out of the folding, which would take Montana's MT for "mount".
    keywords: [foldName(words.join(' ')), regionCode, country].join(' ').toLowerCase(),
  };
}

/** What finds a hotel by name: the values of its row in `private.hotel_names`. */
export function hotelTerms({ name, stars }, city) {
  const folded = foldName(name);
  const key = hotelKey(folded);
  // Queries never contain "_", so the prefix "cit" cannot match every hotel's city id.
  const cityWords = city ? [`_${city.id}`, ...tellingWords(foldName(city.name))] : [];
  return {
    folded,
    key,
    words: [key, ...cityWords].join(' '),
    fame: townFame(city?.population) / 10 + (stars ?? 0) / 25,
  };
}
