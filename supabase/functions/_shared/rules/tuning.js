import { matchHotel } from './results.js';

/**
 * One change to a profile.
 * @typedef {object} Change
 * @property {'raise' | 'lower' | 'drop' | 'join'} kind
 * @property {number | string} subject The new budget edge, the must-have or the programme's name.
 * @property {Partial<import('./profile.js').Profile>} answers What it sets.
 * @property {number} gain How many more hotels match with it.
 */

const FEW_MATCHES = 10;

// Any budget matches more if stretched far enough; these are stretches worth suggesting.
const STRETCHES = [0.05, 0.1, 0.15, 0.2, 0.25];

const stretched = (edge, by) => Math.round(Number((edge * (1 + by)).toPrecision(2)));

// In the order that they are preferred when two gain the same: the smallest ask first.
function possibleChanges({ budgetMin, budgetMax, amenities, loyaltyProgramIds }, programmes) {
  const moves = (kind, name, edge, sign) =>
    (edge ? STRETCHES : [])
      .map((by) => stretched(edge, sign * by))
      .map((subject) => ({ kind, subject, answers: { [name]: subject } }));
  return [
    ...moves('lower', 'budgetMin', budgetMin, -1),
    ...moves('raise', 'budgetMax', budgetMax, 1),
    ...amenities.map((subject) => ({
      kind: 'drop',
      subject,
      answers: { amenities: amenities.filter((other) => other !== subject) },
    })),
    ...programmes
      .filter(({ id }) => !loyaltyProgramIds.includes(id))
      .map(({ id, name }) => ({
        kind: 'join',
        subject: name,
        answers: { loyaltyProgramIds: [...loyaltyProgramIds, id] },
      })),
  ];
}

/** How many rows carry "Matches you". */
export const countMatches = (rows) => rows.filter((row) => row.match?.matches).length;

/**
 * The one change that would make the most of these hotels match.
 * @param {import('./results.js').Row[]} rows
 * @param {import('./profile.js').Profile} profile
 * @param {{ id: string, name: string }[]} programmes Every programme there is.
 * @returns {Change | null} Null where plenty match already, or no single change helps.
 */
export function bestChange(rows, profile, programmes) {
  if (countMatches(rows) >= FEW_MATCHES) return null;
  const misses = rows.filter((row) => row.match && !row.match.matches);
  let best = null;
  for (const change of possibleChanges(profile, programmes)) {
    const changed = { ...profile, ...change.answers };
    const gain = countMatches(
      misses.map((row) => matchHotel(row.hotel, row.nightly, changed, programmes)),
    );
    if (gain > (best?.gain ?? 0)) best = { ...change, gain };
  }
  return best;
}
