import * as v from 'valibot';
import { minorDigits, toMinor } from './money.js';

/** @typedef {{ budgetMin: number | null, budgetMax: number | null }} Budget In minor units. */

// The bands' edges, as multiples of a round sum that is worth about 100 euros.
const BAND_EDGES = [null, 1, 2, 4, null];
const ROUND_FIGURES = [1, 1.5, 2, 2.5, 3, 4, 5, 8, 10];

// Near enough to the euro that people think in the same hundreds, with or without a rate.
const AT_PAR = ['EUR', 'USD', 'GBP', 'CHF'];

const MOST_WHOLE_DIGITS = 10;
// The zeros of the Arabic, Persian, Devanagari, Bengali and Thai keypads.
const OTHER_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

function roundSum(currency, rates) {
  if (AT_PAR.includes(currency)) return 100;
  if (!rates[currency]) return null;
  const sum = 100 * rates[currency].perEuro;
  const scale = 10 ** Math.floor(Math.log10(sum));
  const gap = (figure) => Math.abs(figure * scale - sum);
  return scale * ROUND_FIGURES.reduce((best, figure) => (gap(figure) < gap(best) ? figure : best));
}

/**
 * @param {string} currency
 * @param {import('./money.js').ExchangeRates} rates
 * @returns {Budget[]} Ready budgets, cheapest first; none where the currency's worth is unknown.
 */
export function budgetBands(currency, rates) {
  const sum = roundSum(currency, rates);
  if (!sum) return [];
  const edges = BAND_EDGES.map((times) => times && toMinor(times * sum, currency));
  return edges.slice(1).map((budgetMax, index) => ({ budgetMin: edges[index], budgetMax }));
}

function westernDigit(character) {
  const code = character.charCodeAt(0);
  const zero = OTHER_ZEROS.find((start) => code >= start && code < start + 10);
  return zero ? String(code - zero) : character;
}

// A sign or code, the figure, "k" for thousands, and a sign or code.
const AMOUNT = /^([^\d.,−–-]*)(\d[\d.,]*)(k(?![a-z]))?(\D*)$/;
// Digits in groups (1,200 or 1.200 or 1,20,000) or in one run, then any decimals.
const FIGURE = /^([1-9]\d{0,2}(?:[.,]\d{2,3})*?[.,]\d{3}|\d+)(?:[.,](\d{0,3}))?$/;
const CURRENCY_MARK =
  /^(?:[a-z]{0,2}\p{Sc}|kr\.?|zł|kč|rp|rs\.?|円|元|원|euros?|dollars?|pounds?|yen)?[+-]?$/u;

/**
 * Reads a sum of money as people type it: "1,200", "1.200", "€ 150,50", "15k".
 * @returns {{ amount: number | null } | { problem: string }} Minor units; null for an empty box.
 */
export function readAmount(typed, currency) {
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Nd}/gu, westernDigit)
    .replace(new RegExp(`${currency}(?![a-z])`, 'i'), '')
    .replace(/[\s'’]/g, '');
  if (text === '') return { amount: null };
  if (/^\D*[−–-]\d/.test(text)) return { problem: 'An amount cannot be negative.' };
  if (/\d(?:[–-]|to)\D?\d/.test(text)) return { problem: 'Enter one amount in each box.' };

  const [, before, figure = '', thousands, after] = AMOUNT.exec(text) ?? [];
  const [, grouped, decimals = ''] = FIGURE.exec(figure) ?? [];
  if (!grouped || !CURRENCY_MARK.test(before + after)) {
    return { problem: `Enter an amount in ${currency}, such as 150.` };
  }
  const whole = grouped.replace(/\D/g, '');
  if (minorDigits(currency) === 3 && /^[1-9]\d{0,2}[.,]\d{3}$/.test(figure)) {
    return {
      problem: `${figure} could mean decimals or thousands. Use whole ${currency}, with no separator.`,
    };
  }
  if (whole.length > MOST_WHOLE_DIGITS) return { problem: 'That amount is too large.' };
  return { amount: toMinor(Number(`${whole}.${decimals}`) * (thousands ? 1000 : 1), currency) };
}

/** Reads a {@link Budget} whose edges are text, as typed. An empty edge is an open one. */
export function typedBudgetSchema(currency) {
  const edge = v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue }) => {
      const { amount, problem } = readAmount(dataset.value, currency);
      if (problem) addIssue({ message: problem });
      return amount;
    }),
  );
  return v.pipe(
    v.object({
      budgetMin: v.pipe(
        edge,
        v.transform((amount) => amount || null),
      ),
      budgetMax: v.pipe(
        edge,
        v.check((amount) => amount !== 0, 'Enter more than zero, or leave it empty.'),
      ),
    }),
    v.forward(
      v.check(
        ({ budgetMin, budgetMax }) => budgetMax === null || budgetMax >= budgetMin,
        'This must not be below the first amount.',
      ),
      ['budgetMax'],
    ),
  );
}
