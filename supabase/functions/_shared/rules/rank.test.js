import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  aHotel,
  anOffer,
  idsOf,
  listingsOf,
  rowsFor,
  rowsOf,
} from '../../../../tests/support/listings.js';
import { countRisers, rankRows } from './rank.js';

/** Ranks hotels numbered from 1, each given as its fields with a `total` and perhaps a `currency`. */
function order(hotels, sort, answers = {}) {
  const listings = listingsOf(
    hotels.map((fields, at) => aHotel(at + 1, fields)),
    hotels.map(({ total = 300, currency }, at) => anOffer(at + 1, total, currency && { currency })),
  );
  return idsOf(rankRows(rowsOf(listings, rowsFor(answers)).reverse(), sort, answers.purpose));
}

test('a member hotel ranks above an equal non-member', () => {
  const answers = { budgetMax: 200, loyaltyProgramIds: ['club'] };
  assert.deepEqual(order([{}, { chainCode: 'CL' }], 'best', answers), [2, 1]);
});

test('the exact score decides between two that show the same one', () => {
  const hotels = [{ distanceKm: 1.4, total: 200 }, { distanceKm: 1.2 }];
  assert.deepEqual(order(hotels, 'best', { purpose: 'both' }), [2, 1]);
});

test('purpose breaks a tie, then the lower total, then the id', () => {
  const hotels = [{}, {}, { distanceKm: 0.2 }, { reviewScore: 9.5 }, { total: 250 }];
  assert.deepEqual(order(hotels, 'best', { purpose: 'business' }), [3, 5, 1, 2, 4]);
  assert.deepEqual(order(hotels, 'best', { purpose: 'leisure' }), [4, 5, 1, 2, 3]);
  assert.deepEqual(order(hotels, 'best', { purpose: 'both' }), [5, 1, 2, 3, 4]);
  assert.deepEqual(order(hotels, 'best', { budgetMax: 200 }), [5, 1, 2, 3, 4]);
});

test('with no answers the order is price × distance, and nothing is nearer than 0.25 km', () => {
  const hotels = [
    { total: 900, distanceKm: 0 },
    { total: 100, distanceKm: 3 },
    { total: 200, distanceKm: 1 },
    { total: 400, distanceKm: 0.2 },
  ];
  assert.deepEqual(order(hotels, 'best'), [4, 3, 1, 2]);
  assert.deepEqual(order(hotels, 'price'), [2, 3, 4, 1]);
  assert.deepEqual(order(hotels, 'distance'), [1, 4, 3, 2]);
});

test('Rating is by review score, then stars, with unknown values last', () => {
  const hotels = [
    { reviewScore: null, stars: null },
    { reviewScore: null, stars: 5 },
    { reviewScore: 6, stars: null },
    { reviewScore: 6, stars: 2 },
    { reviewScore: 9, stars: 1 },
  ];
  assert.deepEqual(order(hotels, 'rating'), [5, 4, 3, 2, 1]);
});

test('a hotel whose only price cannot be converted goes last in every order', () => {
  const hotels = [
    { total: 1, currency: 'KWD', distanceKm: 0, reviewScore: 10 },
    { distanceKm: 20 },
  ];
  for (const sort of ['best', 'price', 'distance', 'rating']) {
    assert.deepEqual(order(hotels, sort, { purpose: 'business' }), [2, 1], sort);
  }
});

test('only hotels that would pass another near the top count as risers', () => {
  const risers = (shown, ranked) => countRisers([...shown], [...ranked], 3);
  assert.equal(risers('abcde', 'deabc'), 2);
  assert.equal(risers('abcde', 'bacde'), 1);
  assert.equal(risers('abcde', 'abced'), 0, 'too far down');
  assert.equal(risers('abcde', 'bcde'), 0, 'filling the gap left by a sold-out hotel');
});
