import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  aHotel,
  anOffer,
  answerFrom,
  listingsOf,
  NOW,
  rowsFor,
  rowsOf,
  SOURCES,
} from '../../../../tests/support/listings.js';
import { LIMITS } from './limits.js';
import { listHotels, withFullAnswer, withListAnswer } from './results.js';

const cardFor = (offers, toRow) => rowsOf(listingsOf([aHotel(1)], offers), toRow)[0];
const dealOf = ({ offer }) => offer && [offer.source.id, offer.total];
const dealsIn = (listings) => rowsOf(listings).map(dealOf);

test('a fee due at the hotel counts towards the lowest total', () => {
  const card = cardFor([anOffer(1, 260, { dueAtHotel: 60 }), anOffer(1, 240, { from: 'b' })]);
  assert.deepEqual([dealOf(card), card.nightly, card.sourceCount], [['b', 240], 120, 2]);
});

test('a hand-off at 100 beats in-app at 103, and loses to in-app at 100', () => {
  const against = (total) => [
    anOffer(1, 100),
    anOffer(1, total, { from: 'b', bookableInApp: true }),
  ];
  assert.deepEqual(dealOf(cardFor(against(103))), ['a', 100]);
  assert.deepEqual(dealOf(cardFor(against(100))), ['b', 100]);
});

test('"bookable in app" shows the in-app 120 and its source, not the hand-off at 100', () => {
  const offers = [anOffer(1, 100), anOffer(1, 120, { from: 'b', bookableInApp: true })];
  const card = cardFor(offers, rowsFor({}, { inApp: true }));
  assert.deepEqual([dealOf(card), card.sourceCount], [['b', 120], 1]);
});

test('totals are compared after conversion, and one with no rate is never the lowest', () => {
  const dinars = anOffer(1, 1, { from: 'c', currency: 'KWD' });
  const offers = [anOffer(1, 100), anOffer(1, 120, { from: 'b', currency: 'USD' }), dinars];
  assert.deepEqual(dealOf(cardFor(offers)), ['b', 120]);

  const { offer, nightly, match } = cardFor([dinars], rowsFor({ purpose: 'both' }));
  assert.deepEqual([offer, nightly, match], [dinars, null, null]);
});

test("the score uses the card's nightly price, and only the traveller's programmes count", () => {
  const listings = listingsOf([aHotel(1, { chainCode: 'CL' })], [anOffer(1, 500)]);
  const seenBy = (answers) => {
    const [{ match, programme }] = rowsOf(listings, rowsFor(answers));
    return [match?.score, programme?.name];
  };
  assert.deepEqual(seenBy({ budgetMax: 200, loyaltyProgramIds: ['club'] }), [80, 'The Club']);
  assert.deepEqual(seenBy({ budgetMax: 250, loyaltyProgramIds: ['other'] }), [80, undefined]);
  assert.deepEqual(seenBy({}), [undefined, undefined]);
});

test('a row keeps its identity until something on its card changes', () => {
  const toRow = rowsFor({}, { refundable: true });
  const hotels = [1, 2, 3, 4].map((id) => aHotel(id));
  const listings = listingsOf(
    hotels,
    hotels.map(({ id }) => anOffer(id, 100, { refundable: true })),
  );
  const before = rowsOf(listings, toRow);
  const answer = answerFrom('b', [
    anOffer(2, 50, { from: 'b' }),
    anOffer(3, 90, { from: 'b', refundable: true }),
    anOffer(4, 110, { from: 'b', refundable: true }),
  ]);
  const after = rowsOf(withListAnswer(listings, answer, NOW), toRow);
  assert.deepEqual(
    after.map((row, at) => row === before[at]),
    [true, true, false, false],
  );
});

test('a full answer replaces list offers, and an older list answer does not undo it', () => {
  const offers = [anOffer(1, 100), anOffer(2, 100)];
  const learn = (listings, hotelId, full) =>
    withFullAnswer(listings, { hotelId, ...answerFrom('a', full) }, NOW + 60_000);
  const risen = learn(listingsOf([aHotel(1), aHotel(2)], offers), '1', [anOffer(1, 130)]);
  const learnt = learn(risen, '2', []);
  assert.deepEqual(dealsIn(learnt), [['a', 130], null]);

  const reused = withListAnswer(learnt, answerFrom('a', offers), NOW + 120_000);
  assert.deepEqual(dealsIn(reused), [['a', 130], null]);

  const fetchedAt = NOW + LIMITS.rateLifetimeMs;
  const fresh = answerFrom('a', [anOffer(2, 110, { fetchedAt })]);
  assert.deepEqual(dealsIn(withListAnswer(learnt, fresh, fetchedAt)), [null, ['a', 110]]);
});

test("a repeated search keeps each source's offers until it answers, fails or is not asked", () => {
  const hotels = [aHotel(1)];
  const offers = [anOffer(1, 90), anOffer(1, 100, { from: 'b' }), anOffer(1, 110, { from: 'c' })];
  const begun = listHotels({ hotels, sources: SOURCES.slice(1) }, listingsOf(hotels, offers));
  assert.deepEqual(dealsIn(begun), [['b', 100]]);
  assert.deepEqual(dealsIn(withListAnswer(begun, answerFrom('b', []), NOW)), [['c', 110]]);
});
