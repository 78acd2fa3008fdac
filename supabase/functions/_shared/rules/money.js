import iso4217 from 'currency-codes/data.js';
import * as v from 'valibot';

/** @typedef {Record<string, { perEuro: number, asOf: string }>} ExchangeRates By currency code. */

const DIGITS = new Map(iso4217.map(({ code, digits }) => [code, digits]));

/** Whether `code` is an ISO 4217 currency. */
export const isCurrency = (code) => DIGITS.has(code);

/** A currency's English name in ISO 4217. */
export const currencyName = (currency) => iso4217.find(({ code }) => code === currency).currency;

/** The decimals in a currency's ISO 4217 minor unit: 0 for yen, 2 for dollars, 3 for dinars. */
export const minorDigits = (currency) => DIGITS.get(currency);

/** Whole units (12.5 dollars) as minor units (1250). */
export const toMinor = (major, currency) => Math.round(major * 10 ** minorDigits(currency));

/** Minor units (1250) as whole units (12.5 dollars). */
export const toMajor = (minor, currency) => minor / 10 ** minorDigits(currency);

const perEuro = (currency, rates) => (currency === 'EUR' ? 1 : rates[currency]?.perEuro);

/**
 * @param {number} amount Minor units of `from`.
 * @param {string} from
 * @param {string} to
 * @param {ExchangeRates} rates
 * @returns {number | null} Minor units of `to`, or null where either rate is missing.
 */
export function convert(amount, from, to, rates) {
  if (from === to) return amount;
  const rate = perEuro(to, rates) / perEuro(from, rates);
  return Number.isNaN(rate) ? null : toMinor(toMajor(amount, from) * rate, to);
}

export const currencySchema = v.message(
  v.pipe(v.string(), v.toUpperCase(), v.check(isCurrency)),
  'The currency must be an ISO 4217 code, such as EUR.',
);
