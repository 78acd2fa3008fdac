/** @typedef {import('./results.js').Row} Row */

const LEAST_DISTANCE_KM = 0.25;

const totalOf = ({ offer }) => offer.shown?.total ?? 0;
const priceByDistance = (row) => totalOf(row) * Math.max(row.hotel.distanceKm, LEAST_DISTANCE_KM);

const converted = (a, b) => Number(a.nightly === null) - Number(b.nightly === null);
const cheaper = (a, b) => totalOf(a) - totalOf(b);
const nearer = (a, b) => a.hotel.distanceKm - b.hotel.distanceKm;
const betterReviewed = (a, b) => (b.hotel.reviewScore ?? -1) - (a.hotel.reviewScore ?? -1);
const moreStars = (a, b) => (b.hotel.stars ?? -1) - (a.hotel.stars ?? -1);
const lowerId = (a, b) => Number(a.hotel.id) - Number(b.hotel.id);

const TIE_BREAKS = { business: nearer, leisure: betterReviewed, both: cheaper };

const ORDERS = {
  best: (a, b, purpose) =>
    a.match
      ? b.match.exact - a.match.exact || TIE_BREAKS[purpose ?? 'both'](a, b)
      : priceByDistance(a) - priceByDistance(b),
  price: cheaper,
  distance: nearer,
  rating: (a, b) => betterReviewed(a, b) || moreStars(a, b),
};

/** @typedef {keyof typeof ORDERS} Sort */

/**
 * The rows that have an offer, in order. Those whose price cannot be converted go last, and the
 * last tie-break is the id, so the order never depends on who answered first.
 * @param {Row[]} rows
 * @param {Sort} sort
 * @param {import('./profile.js').Profile['purpose']} purpose
 * @returns {Row[]}
 */
export function rankRows(rows, sort, purpose) {
  const order = ORDERS[sort];
  return rows
    .filter((row) => row.offer)
    .sort((a, b) => converted(a, b) || order(a, b, purpose) || cheaper(a, b) || lowerId(a, b));
}

/**
 * How many of the first `depth` hotels in `ranked` would pass another if it replaced the order
 * on screen.
 * @param {string[]} shown Hotel ids, including every one in `ranked`.
 * @param {string[]} ranked
 * @param {number} depth
 */
export function countRisers(shown, ranked, depth) {
  const stillRanked = new Set(ranked);
  const top = shown.filter((id) => stillRanked.has(id)).slice(0, depth);
  return ranked.slice(0, depth).filter((id, place) => !top.slice(0, place + 1).includes(id)).length;
}
