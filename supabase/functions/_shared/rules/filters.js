import { foldText } from './text.js';

/**
 * @typedef {object} Filters
 * @property {boolean} refundable
 * @property {boolean} breakfast
 * @property {boolean} inApp
 * @property {boolean} matches Only hotels with "Matches you".
 * @property {boolean} programmes Only hotels in one of the traveller's programmes.
 * @property {{ min: number | null, max: number | null } | null} price For the card's total.
 * @property {number[]} stars Any of these; a half star counts with the class below.
 * @property {string[]} amenities All of these.
 * @property {string} name
 */

/** @type {Filters} */
export const NO_FILTERS = {
  refundable: false,
  breakfast: false,
  inApp: false,
  matches: false,
  programmes: false,
  price: null,
  stars: [],
  amenities: [],
  name: '',
};

/** @returns {import('./offers.js').Terms} The filters that choose which offer a card shows. */
export const termsOf = ({ refundable, breakfast, inApp }) => ({ refundable, breakfast, inApp });

// Folding 2,000 names for each key pressed would cost more than the rest of filtering.
const foldedNames = new WeakMap();

function hasWord(hotel, word) {
  if (!foldedNames.has(hotel)) foldedNames.set(hotel, foldText(hotel.name));
  return foldedNames.get(hotel).includes(word);
}

const isWithin = (shown, { min, max }) =>
  shown !== null && shown.total >= (min ?? 0) && shown.total <= (max ?? Infinity);

/**
 * A test for rows that were made on these filters' terms.
 * @param {Filters} filters
 * @returns {(row: import('./results.js').Row) => boolean}
 */
export function passing({ matches, programmes, price, stars, amenities, name }) {
  const words = foldText(name).split(' ').filter(Boolean);
  return ({ hotel, offer, match, programme }) =>
    offer !== null &&
    (!matches || match?.matches === true) &&
    (!programmes || programme !== null) &&
    (!price || isWithin(offer.shown, price)) &&
    (stars.length === 0 || stars.includes(Math.floor(hotel.stars))) &&
    amenities.every((amenity) => hotel.amenities.includes(amenity)) &&
    words.every((word) => hasWord(hotel, word));
}

/**
 * Each filter that is on, an amenity counting as one, with the filters that remain `without` it.
 * @param {Filters} filters
 * @returns {{ field: keyof Filters, amenity?: string, without: Filters }[]}
 */
export function activeFilters(filters) {
  const { amenities, stars, name, ...switches } = filters;
  const isOn = { ...switches, stars: stars.length, name: foldText(name) };
  return [
    ...Object.keys(isOn)
      .filter((field) => isOn[field])
      .map((field) => ({ field, without: { ...filters, [field]: NO_FILTERS[field] } })),
    ...amenities.map((amenity) => ({
      field: 'amenities',
      amenity,
      without: { ...filters, amenities: amenities.filter((other) => other !== amenity) },
    })),
  ];
}

/**
 * The one filter whose removal lets most hotels through, or null where no single one helps.
 * @param {Filters} filters
 * @param {(filters: Filters) => number} countUnder
 */
export function filterToDrop(filters, countUnder) {
  const [best] = activeFilters(filters)
    .map((filter) => ({ ...filter, count: countUnder(filter.without) }))
    .sort((a, b) => b.count - a.count);
  return best?.count ? best : null;
}

const MOST_BARS = 32;
const ROUND_STEPS = [1, 2, 5, 10];
// One palace suite must not squeeze every other hotel into the first bar.
const SHARE_ON_SCALE = 0.95;

/**
 * Totals counted into bars whose edges are round amounts. The last bar also holds all dearer ones.
 * @param {number[]} totals
 * @param {number} unit The minor units in a whole one: no bar is narrower.
 * @returns {{ edges: number[], counts: number[] }} One more edge than there are bars.
 */
export function priceHistogram(totals, unit) {
  const sorted = Float64Array.from(totals).sort();
  const least = sorted[0] ?? 0;
  const most = sorted[Math.ceil((sorted.length - 1) * SHARE_ON_SCALE)] ?? 0;
  const narrowest = Math.max(unit, (most - least) / MOST_BARS);
  const magnitude = 10 ** Math.floor(Math.log10(narrowest));
  const step = magnitude * ROUND_STEPS.find((round) => round * magnitude >= narrowest);

  const first = Math.floor(least / step);
  const bars = Math.floor(most / step) - first + 1;
  const counts = Array(bars).fill(0);
  for (const total of sorted) counts[Math.min(Math.floor(total / step) - first, bars - 1)] += 1;
  return { edges: Array.from({ length: bars + 1 }, (_, bar) => (first + bar) * step), counts };
}
