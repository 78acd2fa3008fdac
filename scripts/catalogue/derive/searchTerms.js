import { countryName, foldName, hotelKey, tellingWords } from '@roomwren/rules/names';

// Scores are on the scale of a city's fame, the logarithm of its population: 6 is a million people.
const FAME = { area: 5, landmark: 4.5, station: 4.4, airport: 4.3, largeAirport: 5.3 };
const SMALLEST_POPULATION = 500;

// What each sort of name adds to fame when its start, or the whole of it, is typed. Other names
// count for little until they are whole, as their results look unrelated to the query.
const OWN_NAME = { start: 0, whole: 1.5 };
const OTHER_NAME = { start: -2.2, whole: 0.7 };
const LATER_WORDS = { start: -1.2, whole: 0.1 };
const SURROUNDINGS = { start: -2.6, whole: 0.2 };
const HOLIDAY_REGION = { start: 0, whole: 2.6 };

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
    countryWords.set(code, `${code} ${countryName(code)} ${COUNTRY_NICKNAMES[code] ?? ''}`);
  }
  return countryWords.get(code);
}

const townFame = (population) => Math.log10(Math.max(population, SMALLEST_POPULATION));

function fameOf({ type, kind, population = 0, isCapital, isLarge, otherNames }) {
  if (type === 'city') return townFame(population) + (isCapital ? 0.3 : 0);
  if (kind === 'district') return townFame(population) - 0.3;
  if (kind === 'airport') return isLarge ? FAME.largeAirport : FAME.airport;
  // The better known a place, the more languages have a name for it.
  return FAME[kind ?? type] + Math.min(otherNames.length, 20) / 25;
}

/** "las vegas strip" gives "vegas strip" and "strip". */
const laterWords = (name) =>
  [...name.matchAll(/ (?=\S{3})/g)].map(({ index }) => name.slice(index + 1));

/** Every folded name that finds a destination, with its scores. */
export function destinationNames(destination) {
  const { type, name, otherNames, leadingIn = [], holidayRegions = [] } = destination;
  const fame = fameOf(destination);
  const own = foldName(name);
  const others = otherNames.map(foldName);
  const sorts = [
    [OWN_NAME, [own, foldName(destination.code ?? '')]],
    [HOLIDAY_REGION, holidayRegions.map(foldName)],
    [OTHER_NAME, others],
    [LATER_WORDS, (type === 'city' ? [own] : [own, ...others]).flatMap(laterWords)],
    [SURROUNDINGS, leadingIn.map(foldName)],
  ];

  const scores = new Map();
  for (const [{ start, whole }, names] of sorts) {
    for (const text of names) {
      if (text && !scores.has(text))
        scores.set(text, { text, start: fame + start, whole: fame + whole });
    }
  }
  return [...scores.values()];
}

/** The words that may go with a destination's name in a query, such as "texas" with "paris". */
export function destinationKeywords({ name, kind, code, city, regionCode, country }, region) {
  const words = [name, kind, code, city?.name, region, regionCode, wordsForCountry(country)];
  return words.filter(Boolean).map(foldName).join(' ');
}

/** What finds a hotel by name: the values of its row in `private.hotel_names`. */
export function hotelTerms({ name, stars }, city) {
  const folded = foldName(name);
  const key = hotelKey(folded);
  const cityWords = city ? [city.id, ...tellingWords(foldName(city.name))] : [];
  return {
    folded,
    key,
    words: [key, ...cityWords].join(' '),
    fame: townFame(city?.population ?? 0) / 10 + (stars ?? 0) / 25,
  };
}
