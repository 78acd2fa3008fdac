/** The most that each part of the match score can give. They add up to 100. */
export const PART_POINTS = { budget: 40, amenities: 25, loyalty: 20, proximity: 15 };

/** The score from which a hotel carries "Matches you". */
export const MATCH_FROM = 70;

const FULL_POINTS_WITHIN_KM = 1;
const NO_POINTS_FROM_KM = 10;
const NO_POINTS_OUTSIDE_BAND_BY = 0.5;

// Parts such as 25/3 and 110/3 must add up to 45, not to just under it.
const PRECISION = 1e9;

const clamp = (share) => Math.min(1, Math.max(0, share));

function budgetFit(nightly, budgetMin, budgetMax) {
  const edge = Math.min(Math.max(nightly, budgetMin ?? 0), budgetMax ?? Infinity);
  if (nightly === edge) return 1;
  return clamp(1 - Math.abs(nightly - edge) / (edge * NO_POINTS_OUTSIDE_BAND_BY));
}

const proximity = (distanceKm) =>
  clamp((NO_POINTS_FROM_KM - distanceKm) / (NO_POINTS_FROM_KM - FULL_POINTS_WITHIN_KM));

/**
 * @typedef {object} Match
 * @property {number} score 0 to 100, rounded down, as it is shown.
 * @property {number} exact The same before rounding, for ranking.
 * @property {boolean} matches Whether it earns "Matches you".
 * @property {typeof PART_POINTS} parts Each part's points, before rounding.
 * @property {string[]} missing The must-haves that the hotel lacks.
 */

/**
 * How well a hotel suits a traveller. All amounts share one unit; a null edge leaves that side
 * of the budget open.
 * @param {{ nightly: number, amenities: string[], inProgramme: boolean, distanceKm: number }} hotel
 * @param {{ budgetMin: number | null, budgetMax: number | null, amenities: string[] }} profile
 * @returns {Match}
 */
export function matchScore(hotel, { budgetMin, budgetMax, amenities: wanted = [] }) {
  const missing = wanted.filter((amenity) => !hotel.amenities.includes(amenity));
  const parts = {
    budget: PART_POINTS.budget * budgetFit(hotel.nightly, budgetMin, budgetMax),
    amenities: PART_POINTS.amenities * (missing.length ? 1 - missing.length / wanted.length : 1),
    loyalty: hotel.inProgramme ? PART_POINTS.loyalty : 0,
    proximity: PART_POINTS.proximity * proximity(hotel.distanceKm),
  };
  const sum = parts.budget + parts.amenities + parts.loyalty + parts.proximity;
  const exact = Math.round(sum * PRECISION) / PRECISION;
  const score = Math.floor(exact);
  return { score, exact, matches: score >= MATCH_FROM, parts, missing };
}

/**
 * A match's parts as whole points that add up to its score, by largest remainder.
 * @param {Match} match
 * @returns {typeof PART_POINTS}
 */
export function wholeParts({ score, parts }) {
  const names = Object.keys(parts);
  const whole = Object.fromEntries(names.map((name) => [name, Math.floor(parts[name])]));
  const spare = score - names.reduce((sum, name) => sum + whole[name], 0);
  const byRemainder = names.sort((a, b) => (parts[b] % 1) - (parts[a] % 1));
  for (const name of byRemainder.slice(0, spare)) whole[name] += 1;
  return whole;
}
