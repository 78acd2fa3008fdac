import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { forAll } from '../../../../tests/support/property.js';
import { convert, toMinor } from './money.js';

const RATES = {
  USD: { perEuro: 1.1 },
  JPY: { perEuro: 160 },
  HKD: { perEuro: 8.5 },
  KWD: { perEuro: 0.33 },
};

test('each currency has its own minor unit', () => {
  assert.deepEqual(
    [toMinor(10_000, 'JPY'), toMinor(100, 'USD'), toMinor(10, 'KWD')],
    [10_000, 10_000, 10_000],
  );
});

test('amounts convert through the euro, and not at all without a rate', () => {
  assert.equal(convert(16_000, 'JPY', 'HKD', RATES), 85_000);
  assert.equal(convert(10_000, 'EUR', 'KWD', RATES), 33_000);
  assert.equal(convert(10_000, 'THB', 'EUR', RATES), null);
  assert.equal(convert(10_000, 'EUR', 'THB', RATES), null);
  assert.equal(convert(10_000, 'THB', 'THB', RATES), 10_000);
});

test('converting never makes the dearer amount the cheaper', () => {
  const currency = fc.constantFrom('EUR', ...Object.keys(RATES));
  forAll(fc.nat(), fc.nat(), currency, currency, (amount, more, from, to) => {
    assert.ok(convert(amount, from, to, RATES) <= convert(amount + more, from, to, RATES));
  });
});
