import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { forAll } from '../../../../tests/support/property.js';
import { changesToAccept, chargeOf, dealOf, isCancellable } from './booking.js';

const SEEN = {
  room: 'Classic Queen',
  currency: 'EUR',
  total: 20_000,
  dueAtHotel: 1000,
  taxes: null,
  fees: null,
  cancelUntil: '2027-10-26T00:00+09:00',
  meal: 'breakfast',
  earnsPoints: true,
};

for (const [change, expected] of [
  [{ total: 20_200 }, []],
  [{ total: 20_201 }, ['price']],
  [{ total: 19_800 }, []],
  [{ total: 19_000 }, ['price']],
  [{ currency: 'USD' }, ['price']],
  [{ dueAtHotel: 0 }, ['prepayment']],
  [{ dueAtHotel: 2000 }, []],
  [{ room: 'Classic Twin' }, ['room']],
  [{ cancelUntil: null, meal: 'none' }, ['cancellation', 'meal']],
  [{ cancelUntil: '2027-10-25T14:59Z' }, ['cancellation']],
  [{ cancelUntil: '2027-10-25T15:00Z', meal: 'half_board' }, []],
  [{ earnsPoints: false }, ['points']],
]) {
  test(`a recheck with ${JSON.stringify(change)} needs a yes to [${expected}]`, () => {
    assert.deepEqual(changesToAccept(SEEN, { ...SEEN, ...change }), expected);
  });
}

test('at any price, exactly 1% either way passes and one minor unit more does not', () => {
  forAll(fc.integer({ min: 1, max: 1e9 }), fc.constantFrom(1, -1), (percent, way) => {
    const seen = { ...SEEN, total: percent * 100, dueAtHotel: 0 };
    const after = (step) => changesToAccept(seen, { ...seen, total: seen.total + way * step });
    assert.deepEqual([after(percent), after(percent + 1)], [[], ['price']]);
  });
});

test('the charge leaves out what is due at the hotel', () => {
  assert.equal(chargeOf({ total: 10_000, dueAtHotel: 600 }), 9400);
});

test('a deadline is an instant, wherever the traveller is', () => {
  assert.equal(isCancellable(SEEN, Date.parse('2027-10-25T07:59-07:00')), true);
  assert.equal(isCancellable(SEEN, Date.parse('2027-10-25T08:00-07:00')), false);
  assert.equal(isCancellable({ cancelUntil: null }, 0), false);
});

test("a deal holds nothing of the seller's but price and terms", () => {
  assert.deepEqual(dealOf({ ...SEEN, token: 'secret', hotelId: '1' }), SEEN);
});
