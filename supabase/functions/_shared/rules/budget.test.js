import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import * as v from 'valibot';
import { forAll } from '../../../../tests/support/property.js';
import { budgetBands, readAmount, typedBudgetSchema } from './budget.js';

const RATES = { USD: { perEuro: 1.3 }, JPY: { perEuro: 162 }, IDR: { perEuro: 18_100 } };

test('bands are round sums in each currency, with 100 to 200 in dollars and euros', () => {
  const second = (currency) => Object.values(budgetBands(currency, RATES)[1]);
  assert.deepEqual(second('USD'), [100_00, 200_00]);
  assert.deepEqual(second('EUR'), [100_00, 200_00]);
  assert.deepEqual(second('JPY'), [15_000, 30_000]);
  assert.deepEqual(second('IDR'), [2_000_000_00, 4_000_000_00]);
  assert.equal(budgetBands('EUR', RATES).at(-1).budgetMax, null);
  assert.deepEqual(budgetBands('THB', RATES), []);
});

test('amounts are read as people type them', () => {
  const typedAs = {
    150_00: [
      '150',
      ' 150 ',
      '€150',
      '150 €',
      'EUR 150',
      '150 euros',
      '150.',
      '150,-',
      '150+',
      '１５０',
      '١٥٠',
    ],
    150_50: ['150.50', '150,5'],
    1200_00: ['1,200', '1.200', '1 200', "1'200", '1,200.00', '1.200,00', '1.2k'],
    120_000_00: ['1,20,000', '120K'],
  };
  for (const [amount, spellings] of Object.entries(typedAs)) {
    for (const typed of spellings)
      assert.deepEqual(readAmount(typed, 'EUR'), { amount: Number(amount) }, typed);
  }
});

test('any amount is read back from the way a locale writes it', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'sv-SE');
  forAll(fc.nat(), locales, (amount, locale) => {
    const typed = (amount / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' });
    assert.deepEqual(readAmount(typed, 'EUR'), { amount }, typed);
  });
});

test('what cannot be read is named', () => {
  const problem = (typed, currency = 'EUR') => readAmount(typed, currency).problem;
  assert.match(problem('-50'), /negative/);
  assert.match(problem('100-200'), /one amount in each box/);
  assert.match(problem('99999999999999'), /too large/);
  assert.match(problem('1.200', 'KWD'), /decimals or thousands/);
  for (const typed of ['cheap', '1.2.3', '1e5', '150 USD', '2m'])
    assert.match(problem(typed), /amount in EUR/, typed);
});

test('a budget may be open at either end, but not upside down', () => {
  const read = (budgetMin, budgetMax) =>
    v.safeParse(typedBudgetSchema('EUR'), { budgetMin, budgetMax });
  assert.deepEqual(read('0', '200').output, { budgetMin: null, budgetMax: 200_00 });
  assert.deepEqual(read('100', '').output, { budgetMin: 100_00, budgetMax: null });
  assert.match(read('200', '100').issues[0].message, /not be below/);
  assert.match(read('', '0').issues[0].message, /more than zero/);
});
