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

// Any budget matches more if stretched far enough, so a round is tried only if the last gave nothing.
const STRETCH_ROUNDS = [
  [1.05, 1.1, 1.15, 1.2, 1.25],
  [1.35, 1.5],
  [1.75, 2],
  [2.5, 3],
  [4, 5],
];

const roundFigure = (amount) => Math.round(Number(amount.toPrecision(2)));

function budgetChanges({ budgetMin, budgetMax }, stretches) {
  const moves = (kind, name, edge, direction) =>
    (edge ? stretches : [])
      .map((stretch) => roundFigure(edge * stretch ** direction))
      .map((subject) => ({ kind, subject, answers: { [name]: subject } }));
  return [
    ...moves('lower', 'budgetMin', budgetMin, -1),
    ...moves('raise', 'budgetMax', budgetMax, 1),
  ];
}

const listChanges = ({ amenities, loyaltyProgramIds }, programmes) => [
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
  const withGain = (change) => {
    const changed = { ...profile, ...change.answers };
    const scored = misses.map((row) => matchHotel(row.hotel, row.nightly, changed, programmes));
    return { ...change, gain: countMatches(scored) };
  };
  const [modest, ...further] = STRETCH_ROUNDS.map((stretches) => budgetChanges(profile, stretches));
  for (const changes of [[...modest, ...listChanges(profile, programmes)], ...further]) {
    // The sort is stable, so of two that gain the same, the smaller ask wins.
    const [best] = changes.map(withGain).sort((a, b) => b.gain - a.gain);
    if (best?.gain > 0) return best;
  }
  return null;
}
