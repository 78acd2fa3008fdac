import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { listingsOf, rowsFor, rowsOf } from '../../../../tests/support/listings.js';
import { forAll } from '../../../../tests/support/property.js';
import { shortlist } from '../search/shortlist.js';
import { costOfPerk, inOrderOf, ratesIn, rateTable } from './rateTable.js';
import { packOffers, unpackOffers } from './wire.js';

const NOW = Date.parse('2027-03-01T00:00Z');
const [EARLY, LATE] = ['2027-03-08T17:00:00Z', '2027-03-10T17:00:00Z'];
const SOURCES = ['A', 'B', 'Direct'].map((id) => ({ id, name: id, direct: id === 'Direct' }));
const PLAIN = {
  hotelId: '7',
  room: 'Standard King',
  currency: 'EUR',
  dueAtHotel: 0,
  cancelUntil: null,
  meal: 'none',
  earnsPoints: false,
  bookableInApp: true,
};

/** A source's offers as they reach the app. Dollars can be converted, and tugriks cannot. */
function answer(sourceId, sold, depth = 'full') {
  const whole = sold.map((offer) => ({ ...PLAIN, ...offer }));
  const offers = packOffers(depth === 'list' ? shortlist(whole, NOW) : whole, depth);
  return unpackOffers(
    { id: sourceId, sourceId, fetchedAt: NOW, offers },
    { sources: SOURCES, depth, currency: 'EUR', exchangeRates: { USD: { perEuro: 1.25 } } },
    { now: NOW, deviceAheadMs: 0 },
  );
}

const tableOf = (bySource) =>
  rateTable(
    Object.entries(bySource).flatMap(([id, sold]) => answer(id, sold)),
    {},
  );
const totalsIn = (table) => table.map(({ rates }) => rates.map(({ offer }) => offer.total));
const savingsIn = (bySource) => ratesIn(tableOf(bySource)).flatMap(({ saving }) => saving ?? []);

const anyOffer = fc.record({
  room: fc.constantFrom('Deluxe King', 'DLX KNG', 'Deluxe Room', 'Deluxe Twin', 'Suite'),
  total: fc.integer({ min: 100, max: 120 }),
  currency: fc.constantFrom('EUR', 'EUR', 'USD', 'MNT'),
  cancelUntil: fc.constantFrom(null, EARLY, LATE),
  meal: fc.constantFrom('none', 'breakfast', 'half_board'),
  bookableInApp: fc.boolean(),
});
const anyMarket = fc.tuple(
  ...SOURCES.map(({ id }) =>
    fc.record({
      id: fc.constant(id),
      sold: fc.array(anyOffer),
      reached: fc.constantFrom('list', 'full'),
    }),
  ),
);
const anyTerms = fc.record({
  refundable: fc.boolean(),
  breakfast: fc.boolean(),
  inApp: fc.boolean(),
});
const offersAt = (market, depth) =>
  market.flatMap(({ id, sold, reached }) => answer(id, sold, depth ?? reached));

test("the page's first rate is the card's offer, whichever sources have answered in full", () => {
  const asShown = (offer) => offer && [offer.source.id, offer.shown?.total ?? offer.total];
  forAll(anyMarket, anyTerms, (market, terms) => {
    const listings = listingsOf([{ id: '7' }], offersAt(market, 'list'), SOURCES);
    const [card] = rowsOf(listings, rowsFor({}, terms));
    const [first] = ratesIn(rateTable(offersAt(market).reverse(), terms));
    assert.deepEqual(asShown(first?.offer ?? null), asShown(card.offer));
  });
});

test('a held table moves no rate, and loses or repeats none, as full answers come', () => {
  const keysOf = (rates) => rates.map(({ key }) => key);
  forAll(anyMarket, (market) => {
    const before = rateTable(offersAt(market), {});
    const live = rateTable(offersAt(market, 'full'), {});
    const held = inOrderOf(live, before);
    for (const [at, { rates }] of before.entries()) {
      assert.deepEqual(keysOf(held[at].rates.slice(0, rates.length)), keysOf(rates));
    }
    const offered = ratesIn(held).filter(({ gone }) => !gone);
    assert.deepEqual(keysOf(offered).sort(), keysOf(ratesIn(live)).sort());
    assert.equal(new Set(keysOf(held)).size, held.length);
  });
});

test("every offer keeps its own row and its seller's wording, cheapest room first", () => {
  const table = tableOf({
    A: [
      { room: 'Superior Room, 1 Queen Bed', total: 130 },
      { room: 'Superior, Two Twin Beds', total: 125 },
    ],
    B: [{ room: 'SUPERIOR QUEEN - Room Only', total: 120 }],
  });
  assert.deepEqual(totalsIn(table), [[120, 130], [125]]);
  assert.equal(table[0].label, 'Superior Queen');
  assert.equal(table[0].rates[0].offer.room, 'SUPERIOR QUEEN - Room Only');
});

test('an offer with no exchange rate is listed last, and is the price of no perk', () => {
  const table = tableOf({ A: [{ total: 500 }], Direct: [{ total: 1, currency: 'MNT' }] });
  assert.deepEqual(totalsIn(table), [[500, 1]]);
  assert.equal(costOfPerk(table, 'direct'), null);
});

test('a saving is measured against the best other seller of the same room on the same terms', () => {
  const sellers = { A: [{ total: 120 }], B: [{ total: 150 }], Direct: [{ total: 135 }] };
  assert.deepEqual(savingsIn(sellers), [{ amount: 15, seller: 'Direct' }]);
});

for (const [difference, cheaper, dearer] of [
  ['a suite', {}, { room: 'Suite' }],
  ['a meal', {}, { meal: 'breakfast' }],
  ['free cancellation', {}, { cancelUntil: LATE }],
  ['a later deadline', { cancelUntil: EARLY }, { cancelUntil: LATE }],
  ['a converted price', {}, { currency: 'USD' }],
]) {
  test(`120 is no saving on 300 for ${difference}`, () => {
    const sellers = { A: [{ total: 120, ...cheaper }], B: [{ total: 300, ...dearer }] };
    assert.deepEqual(savingsIn(sellers), []);
  });
}

test('a perk costs what its cheapest offer, in any room, adds to the lowest', () => {
  const table = tableOf({
    A: [{ total: 100 }, { total: 130, cancelUntil: LATE }],
    Direct: [
      { total: 104 },
      { total: 150, currency: 'USD', room: 'Suite', cancelUntil: LATE, earnsPoints: true },
    ],
  });
  const cost = (perk) => {
    const { rate, ...rest } = costOfPerk(table, perk);
    return rest;
  };
  assert.deepEqual(cost('direct'), { extra: 4, approximate: false, sameRoom: true });
  assert.deepEqual(cost('refundable'), { extra: 20, approximate: true, sameRoom: false });
  assert.deepEqual(cost('points'), cost('refundable'));
});
