import * as v from 'valibot';
import { MUST_HAVES } from './amenities.js';
import { typedBudgetSchema } from './budget.js';
import { convert, currencySchema, toMajor, toMinor } from './money.js';

/**
 * @typedef {object} Profile
 * @property {'business' | 'leisure' | 'both' | null} purpose
 * @property {number | null} budgetMin For one room and night, in minor units of `currency`.
 * @property {number | null} budgetMax
 * @property {string} currency Also the one in which prices are shown.
 * @property {string[]} amenities The must-haves.
 * @property {string[]} loyaltyProgramIds
 * @property {Record<string, string>} memberNumbers By programme id.
 * @property {string | null} updatedAt Null until the traveller changes something.
 */

export const PURPOSES = ['business', 'leisure', 'both'];

export const memberNumberSchema = v.pipe(
  v.string(),
  v.transform((typed) =>
    typed
      .normalize('NFKC')
      .replace(/[\s.#–-]/g, '')
      .toUpperCase(),
  ),
  v.regex(/^[A-Z0-9]*$/, 'A member number has only letters and digits.'),
  v.maxLength(32, 'A member number has at most 32 characters.'),
);

const choices = {
  purpose: v.nullable(v.picklist(PURPOSES)),
  amenities: v.array(v.picklist(MUST_HAVES)),
  loyaltyProgramIds: v.array(v.string()),
};

const budgetEdge = v.nullable(v.pipe(v.number(), v.safeInteger(), v.minValue(0)));

/** A {@link Profile} as the device and the account store it. */
export const profileSchema = v.object({
  ...choices,
  budgetMin: budgetEdge,
  budgetMax: budgetEdge,
  currency: currencySchema,
  memberNumbers: v.record(v.string(), memberNumberSchema),
  updatedAt: v.nullable(v.string()),
});

/** The one schema behind the quiz, the tuning sheet and Profile: the answers as they are given. */
export const answersSchema = (currency) =>
  v.object({ ...choices, budget: typedBudgetSchema(currency) });

/** @returns {Profile} The profile of someone who has answered nothing. */
export const emptyProfile = (currency) => ({
  purpose: null,
  budgetMin: null,
  budgetMax: null,
  currency,
  amenities: [],
  loyaltyProgramIds: [],
  memberNumbers: {},
  updatedAt: null,
});

/** Whether either edge of the budget is set. */
export const hasBudget = ({ budgetMin, budgetMax }) => budgetMin !== null || budgetMax !== null;

/** Whether there is any answer to score hotels by. */
export const hasAnswers = (profile) =>
  profile.purpose !== null ||
  hasBudget(profile) ||
  profile.amenities.length > 0 ||
  profile.loyaltyProgramIds.length > 0;

/**
 * The profile in another currency. Its budget is converted to whole units or, with no exchange
 * rate, cleared so that it can be asked for again.
 * @param {Profile} profile
 * @param {string} currency
 * @param {import('./money.js').ExchangeRates} rates
 * @returns {Profile}
 */
export function inCurrency(profile, currency, rates) {
  if (currency === profile.currency) return profile;
  const converted = (edge) => {
    const amount = edge === null ? null : convert(edge, profile.currency, currency, rates);
    return amount && toMinor(Math.max(1, Math.round(toMajor(amount, currency))), currency);
  };
  return {
    ...profile,
    currency,
    budgetMin: converted(profile.budgetMin),
    budgetMax: converted(profile.budgetMax) || null,
  };
}

/**
 * Joins a guest's profile to an account's. Lists are united; for purpose, budget and currency
 * the newer answer wins, and a skipped question never erases an older answer.
 * @param {Profile} guest
 * @param {Profile} account
 * @param {import('./money.js').ExchangeRates} rates
 * @returns {Profile}
 */
export function mergeProfiles(guest, account, rates) {
  const [older, newer] = isNewer(guest, account) ? [account, guest] : [guest, account];
  const united = (list) => [...new Set([...older[list], ...newer[list]])];
  const budget = hasBudget(newer) ? newer : inCurrency(older, newer.currency, rates);
  return {
    ...newer,
    purpose: newer.purpose ?? older.purpose,
    budgetMin: budget.budgetMin,
    budgetMax: budget.budgetMax,
    amenities: united('amenities'),
    loyaltyProgramIds: united('loyaltyProgramIds'),
    memberNumbers: { ...older.memberNumbers, ...newer.memberNumbers },
  };
}

/** Whether `profile` was changed after `other`. */
export function isNewer(profile, other) {
  return new Date(profile.updatedAt ?? 0) > new Date(other.updatedAt ?? 0);
}
