import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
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
import { forAll } from '../../../../tests/support/property.js';
import { shortlist } from '../search/shortlist.js';
import { NO_FILTERS, passing, termsOf } from './filters.js';
import { lowestOffer } from './offers.js';
import { PURPOSES } from './profile.js';
import { rankRows } from './rank.js';
import { withFullAnswer } from './results.js';

// Few values for everything, so that ties are common.
const IDS = [1, 2, 9, 10];
const amenities = fc.subarray(['wifi', 'gym']);
const total = fc.integer({ min: 100, max: 104 });
const rarely = (arbitrary, otherwise) =>
  fc.oneof({ arbitrary: fc.constant(otherwise), weight: 2 }, arbitrary);

const hotel = (id) =>
  fc
    .record({
      amenities,
      stars: fc.constantFrom(null, 3, 4),
      reviewScore: fc.constantFrom(null, 7, 9),
      chainCode: fc.constantFrom(null, 'CL'),
      distanceKm: fc.constantFrom(0.1, 0.2, 4),
    })
    .map((fields) => aHotel(id, fields));
const offerFields = fc.record({
  from: fc.constantFrom(...SOURCES.map(({ id }) => id)),
  currency: fc.constantFrom('EUR', 'EUR', 'USD', 'KWD'),
  refundable: fc.boolean(),
  meal: fc.constantFrom('none', 'breakfast', 'half_board'),
  bookableInApp: fc.boolean(),
});
const offer = fc
  .tuple(fc.constantFrom(...IDS), total, offerFields)
  .map(([id, amount, fields]) =>
    anOffer(id, amount + (fields.currency === 'USD' ? 25 : 0), fields),
  );

const search = fc.record({
  hotels: fc.tuple(...IDS.map(hotel)),
  offers: fc.array(offer, { maxLength: 50, size: 'max' }),
  arrivals: fc.shuffledSubarray(SOURCES, { minLength: SOURCES.length }),
});
const anyFilters = fc
  .record({
    refundable: fc.boolean(),
    breakfast: fc.boolean(),
    inApp: fc.boolean(),
    price: rarely(fc.record({ min: fc.option(total), max: fc.option(total) }), null),
    stars: rarely(fc.subarray([3, 4]), []),
    amenities: rarely(amenities, []),
  })
  .map((changes) => ({ ...NO_FILTERS, ...changes }));
const anyAnswers = fc.record(
  {
    purpose: fc.constantFrom(...PURPOSES),
    budgetMax: fc.constantFrom(40, 51),
    amenities,
    loyaltyProgramIds: fc.constant(['club']),
  },
  { requiredKeys: [] },
);

/** What the app holds: the server sends only each source's shortlist. */
const listed = ({ hotels, offers, arrivals }) =>
  listingsOf(
    hotels,
    SOURCES.flatMap(({ id }) => shortlist(answerFrom(id, offers).offers, NOW)),
    arrivals,
  );

const cardsIn = (listings, filters, answers) =>
  rowsOf(listings, rowsFor(answers, termsOf(filters))).filter(passing(filters));

/** A hotel's lowest total and whether it is in-app, from every offer and none of the rules. */
function bruteForce({ id, stars, amenities: has }, offers, filters) {
  const allowed = offers
    .filter((each) => each.hotelId === id)
    .filter((each) => each.refundable || !filters.refundable)
    .filter((each) => each.meal !== 'none' || !filters.breakfast)
    .filter((each) => each.bookableInApp || !filters.inApp);
  const least = Math.min(...allowed.map(({ shown }) => shown?.total ?? Infinity));
  const { min, max } = filters.price ?? {};

  if (allowed.length === 0) return [];
  if (filters.price && (least === Infinity || least < min || (max && least > max))) return [];
  if (filters.stars.length > 0 && !filters.stars.includes(stars)) return [];
  if (filters.amenities.some((amenity) => !has.includes(amenity))) return [];
  return [[id, least, allowed.some((each) => each.shown?.total === least && each.bookableInApp)]];
}

test("for any offers, arrival order and filters, a card's offer is the brute-force minimum", () => {
  forAll(search, anyFilters, (found, filters) => {
    const cards = cardsIn(listed(found), filters).map(
      ({ offer: { hotelId, shown, bookableInApp } }) =>
        shown ? [hotelId, shown.total, bookableInApp] : [hotelId, Infinity, false],
    );
    assert.deepEqual(
      cards,
      found.hotels.flatMap((each) => bruteForce(each, found.offers, filters)),
    );
  });
});

test("a hotel's page, with every offer, agrees with its card before and after it is opened", () => {
  const dealOf = ({ source, shown, currency, total: amount }) => [source, shown, currency, amount];
  forAll(search, anyFilters, (found, filters) => {
    const listings = listed(found);
    for (const [place, card] of cardsIn(listings, filters).entries()) {
      const hotelId = card.hotel.id;
      const onPage = found.offers.filter((each) => each.hotelId === hotelId);
      const opened = found.arrivals.reduce(
        (known, { id }) => withFullAnswer(known, { hotelId, ...answerFrom(id, onPage) }, NOW),
        listings,
      );
      const lowest = dealOf(lowestOffer(onPage, termsOf(filters)));
      assert.deepEqual(dealOf(card.offer), lowest);
      assert.deepEqual(dealOf(cardsIn(opened, filters)[place].offer), lowest);
    }
  });
});

test('the final order does not depend on the order in which sources answered', () => {
  const sorts = fc.constantFrom('best', 'best', 'price', 'distance', 'rating');
  forAll(search, anyFilters, anyAnswers, sorts, (found, filters, answers, sort) => {
    const rank = (arrived) =>
      rankRows(cardsIn(listed(arrived), filters, answers), sort, answers.purpose);
    const otherwise = { ...found, hotels: found.hotels.toReversed(), arrivals: SOURCES };
    assert.deepEqual(rank(found), rank(otherwise));
  });
});
