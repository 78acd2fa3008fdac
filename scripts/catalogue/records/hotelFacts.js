import { AMENITIES } from '@roomwren/rules/amenities';
import { foldText } from '@roomwren/rules/text';
import { toList, toText } from './values.js';

const MOST_PHOTOS = 20;
const NUMBER = /\d+(?:[.,]\d+)?/g;
const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five'];

const numbersIn = (text) => (text.match(NUMBER) ?? []).map((n) => Number(n.replace(',', '.')));

const STAR_COUNT =
  /(?<![\d.,])(\d(?:[.,]\d+)?)[- ]?(?:[*★⭐星]|star|stern|sterre|stell|[eé]toile|estr|stjern|gwiazd|hvězd|звезд|성)/;
// Other grades have numbers too, such as a flat's "3 llaves" or an inn's "2ª categoría".
const BARE_COUNT = /^(\d(?:[.,]\d+)?) ?(?:$|[+/;,(-]|(?:s|sup|superior|l|gl|out of)\b)/;

/** Stars from "4", "3,5", "4 étoiles", "4S", "****" or "Four Star"; null for anything else. */
export function toStars(value) {
  const text = toText(value).toLowerCase();
  const [, count] = STAR_COUNT.exec(text) ?? BARE_COUNT.exec(text) ?? [];
  const stars =
    count?.replace(',', '.') ??
    text.match(/[*★⭐]/g)?.length ??
    NUMBER_WORDS.findIndex((word) => text.startsWith(word)) + 1;
  return stars >= 1 && stars <= 5 ? Math.round(stars * 2) / 2 : null;
}

/** A review score out of 10, from "8,7", "4.5/5" or "87%". Null for none, which files write as 0. */
export function toReviewScore(value) {
  const text = toText(value);
  const [score, outOf] = numbersIn(text.replace('%', '/100'));
  const scale = /[/%]|out of/.test(text) ? outOf : 10;
  return score > 0 && score <= scale ? Math.round((score / scale) * 100) / 10 : null;
}

/** The addresses of photos that a phone will load: https, and not a wiki's page about a photo. */
export const toPhotoUrls = (value) =>
  toList(value, / ?[,;| ] ?(?=https?:)/)
    .filter((url) => url.startsWith('https://') && URL.canParse(url) && !url.includes('/wiki/'))
    .slice(0, MOST_PHOTOS);

// Folded words for each amenity, as items of a list or as the names of yes-or-no columns.
const AMENITY_WORDS = {
  wifi: 'wi ?fi|wlan|internet(?: ?access)?',
  parking: 'parking|car ?park|garage|parkplatz',
  pool: '(?:swimming ?)?pool|piscin[ae]|schwimmbad',
  gym: 'gym|fitness(?: ?cent(?:re|er))?',
  breakfast: 'breakfast|petit ?dejeuner|fruhstuck|desayuno',
  pets: '(?:pets?|dogs?)(?: ?allowed| ?friendly)?|animaux|haustiere',
  air_conditioning: 'air ?condition(?:ing|ed)|climatisation|klimaanlage',
  restaurant: 'restaurante?',
  bar: 'bar',
  spa: 'spa|sauna|wellness',
  step_free: 'step ?free|wheelchair(?: ?accessible)?',
  shuttle: '(?:airport ?)?shuttle',
};
const PATTERNS = AMENITIES.map((amenity) => ({
  amenity,
  inList: new RegExp(`\\b(?<!mini )(?:${AMENITY_WORDS[amenity]})\\b(?! table)`),
  asColumn: new RegExp(`^(?:has)?(?:${AMENITY_WORDS[amenity]})$`),
}));
const DENIED = /\b(?:no|not|without|sans|keine?|sin)\b/;
const YES = /^(?:yes|y|true|1|x|oui|ja|si|sim|free|wlan|wifi|indoor|outdoor|buffet|designated)\b/;

/** Matches the folded name of a column that says whether a hotel has one amenity. */
export const AMENITY_COLUMN = new RegExp(PATTERNS.map(({ asColumn }) => asColumn.source).join('|'));

/**
 * @param {unknown} list Such as "Free WiFi; Outdoor pool; No pets".
 * @param {[string, unknown][]} flags Folded names of columns, and what each says.
 */
export function toAmenities(list, flags = []) {
  const items = toList(list)
    .map(foldText)
    .filter((item) => !DENIED.test(item));
  const affirmed = flags.filter(
    ([, answer]) => answer === true || YES.test(foldText(toText(answer))),
  );
  return PATTERNS.filter(
    ({ inList, asColumn }) =>
      items.some((item) => inList.test(item)) || affirmed.some(([name]) => asColumn.test(name)),
  ).map(({ amenity }) => amenity);
}
