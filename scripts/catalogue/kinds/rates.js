import { isCurrency } from '@roomwren/rules/money';
import { CommandError } from '../../lib/command.js';
import { loadExchangeRates } from '../load.js';
import { amountReader, Rejection, toDay, toText } from '../records/values.js';
import { DATE_ORDER } from './common.js';

const codeOf = (value) => toText(value).toUpperCase();

/** `[currency, rate]` pairs: one from a long table's row, or many from a row of the ECB's. */
function quotesIn({ currency, rate, byCurrency = [] }) {
  if (currency === undefined) {
    // The ECB's history still has columns for currencies that the euro replaced.
    return byCurrency.filter(([code]) => isCurrency(codeOf(code)));
  }
  if (!isCurrency(codeOf(currency))) throw new Rejection('not an ISO 4217 currency', currency);
  return [[currency, rate]];
}

function toRates({ base = 'EUR', date, ...values }, dateOrder, toAmount) {
  if (codeOf(base) !== 'EUR') throw new Rejection('rate is not per euro', base);
  const quotes = quotesIn(values);
  if (quotes.length === 0) throw new Rejection('no rate');
  const asOf = toDay(date, dateOrder);
  return quotes.map(([currency, rate]) => {
    const perEuro = toAmount(rate);
    if (!(perEuro > 0 && perEuro < Infinity)) throw new Rejection('not a positive rate', rate);
    if (codeOf(currency) === 'EUR' && perEuro !== 1) {
      throw new CommandError(`EUR has the rate ${perEuro}, so these rates are not per euro.`);
    }
    return { currency: codeOf(currency), perEuro, asOf };
  });
}

/** @type {import('./index.js').Kind} */
export const rates = {
  summary: "exchange rates per euro, from the ECB's CSV or a table of currency, rate and date",
  fields: {
    date: { option: 'date', names: 'date asof day timeperiod datum fecha' },
    currency: {
      option: 'currency',
      names: 'currency currencycode code quote iso ccy devise wahrung',
    },
    rate: {
      option: 'rate',
      names: 'pereuro unitspereur rate exchangerate obsvalue value taux kurs',
    },
    base: { names: 'base basecurrency currencydenom' },
    byCurrency: { like: /^[a-z]{3}$/, many: true },
  },
  needs: [['date'], ['currency', 'byCurrency'], ['rate', 'byCurrency']],
  options: [
    DATE_ORDER,
    { flags: '--decimal <mark>', description: 'how to read 1,234', choices: [',', '.'] },
  ],
  load: loadExchangeRates,

  cleaner({ dateOrder, decimal }) {
    const toAmount = amountReader(decimal);
    return (values) => toRates(values, dateOrder, toAmount);
  },
};
