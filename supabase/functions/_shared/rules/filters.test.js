import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  aHotel,
  anOffer,
  idsOf,
  listingsOf,
  rowsFor,
  rowsOf,
} from '../../../../tests/support/listings.js';
import { forAll } from '../../../../tests/support/property.js';
import {
  activeFilters,
  filterToDrop,
  NO_FILTERS,
  passing,
  priceHistogram,
  termsOf,
} from './filters.js';

const LISTINGS = listingsOf(
  [
    aHotel(1, { name: 'Hôtel de l’Opéra', stars: 4.5, amenities: ['pool'] }),
    aHotel(2, { name: 'Weißes Rössl (Annexe)', stars: null, amenities: ['gym'] }),
    aHotel(3, { name: '東京ステーションホテル', stars: 5, amenities: ['gym'] }),
  ],
  [anOffer(1, 100, { refundable: true }), anOffer(2, 200), anOffer(3, 300)],
);

function shownUnder(changes) {
  const filters = { ...NO_FILTERS, ...changes };
  return idsOf(rowsOf(LISTINGS, rowsFor({}, termsOf(filters))).filter(passing(filters)));
}

test('a name is found as people type it', () => {
  const typed = {
    ' OPERA  hotel': [1],
    "l'opéra": [1],
    'weisses (': [2],
    東京: [3],
    '.*': [1, 2, 3],
  };
  for (const [name, ids] of Object.entries(typed))
    assert.deepEqual(shownUnder({ name }), ids, name);
});

test('a half star counts with the class below, and unknown stars with none', () => {
  assert.deepEqual(shownUnder({ stars: [4] }), [1]);
  assert.deepEqual(shownUnder({ stars: [1, 2, 3, 4, 5] }), [1, 3]);
});

test('each amenity counts as a filter, and a blank name does not', () => {
  const filters = { ...NO_FILTERS, name: '  ', stars: [3, 4], amenities: ['gym', 'pool'] };
  assert.deepEqual(
    activeFilters(filters).map(({ field, amenity }) => amenity ?? field),
    ['stars', 'gym', 'pool'],
  );
});

test('the filter to drop is the one that brings most back, if any one does', () => {
  const dropFrom = (changes) => {
    const drop = filterToDrop({ ...NO_FILTERS, ...changes }, (rest) => shownUnder(rest).length);
    return drop && [drop.amenity ?? drop.field, drop.count];
  };
  assert.deepEqual(dropFrom({ amenities: ['gym', 'pool'] }), ['pool', 2]);
  assert.deepEqual(dropFrom({ amenities: ['gym'], refundable: true }), ['refundable', 2]);
  assert.equal(dropFrom({ amenities: ['spa'], stars: [1] }), null);
});

test('a histogram has round edges, and one very dear hotel does not stretch it', () => {
  const totals = [...Array.from({ length: 99 }, (_, at) => 8250 + at * 500), 9_000_000];
  const { edges } = priceHistogram(totals, 100);
  assert.deepEqual([edges[0], edges[1], edges.at(-1)], [8000, 10_000, 56_000]);
});

test('a histogram counts every total once, in few bars of whole units', () => {
  const totals = fc.array(fc.integer({ min: 1, max: 2e9 }), { maxLength: 60 });
  forAll(totals, fc.constantFrom(1, 100, 1000), (amounts, unit) => {
    const { edges, counts } = priceHistogram(amounts, unit);
    const top = (bar) => (bar === counts.length - 1 ? Infinity : edges[bar + 1]);
    const inBar = (_, bar) => amounts.filter((total) => total >= edges[bar] && total < top(bar));
    assert.deepEqual(
      counts,
      counts.map(inBar).map(({ length }) => length),
    );
    assert.equal(
      counts.reduce((sum, count) => sum + count),
      amounts.length,
    );
    assert.ok(counts.length <= 33 && edges.every((edge) => edge % unit === 0));
  });
});
