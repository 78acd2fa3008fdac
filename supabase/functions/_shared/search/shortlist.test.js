import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { LIMITS } from '../rules/limits.js';
import { convert } from '../rules/money.js';
import { lowestOffer, MEALS } from '../rules/offers.js';
import { packOffers, unpackOffers } from '../rules/wire.js';
import { shortlist } from './shortlist.js';

const ASKED_AT = Date.parse('2027-03-10T09:30:00Z');
const HOTEL_IDS = ['9', '10', '300017'];
const SEARCH = {
  depth: 'list',
  currency: 'EUR',
  // Many rupiah totals round to one euro amount, and dinars cannot be converted at all.
  exchangeRates: { USD: { perEuro: 1.02 }, IDR: { perEuro: 17_000 } },
  sources: ['a', 'b'].map((id) => ({ id, name: id, direct: false })),
};

const minutesOn = (minutes) => new Date(ASKED_AT + minutes * 60_000).toISOString();

const sourceOffer = fc
  .record({
    hotelId: fc.constantFrom(...HOTEL_IDS),
    room: fc.constantFrom('Double', 'Twin', 'Suite'),
    currency: fc.constantFrom('EUR', 'EUR', 'USD', 'IDR', 'KWD'),
    total: fc.integer({ min: 100, max: 104 }),
    dueAtHotel: fc.constantFrom(0, 30),
    cancelUntil: fc.constantFrom(null, ...[-5, 2, 9, 600, 9000].map(minutesOn)),
    meal: fc.constantFrom('none', 'none', ...MEALS),
    earnsPoints: fc.boolean(),
    bookableInApp: fc.boolean(),
  })
  .map((offer) => ({ ...offer, total: offer.total + (offer.currency === 'IDR' ? 1_700_000 : 0) }));

const EVERY_FILTER = [0, 1, 2, 3, 4, 5, 6, 7].map((bits) => ({
  refundable: Boolean(bits & 1),
  breakfast: Boolean(bits & 2),
  inApp: Boolean(bits & 4),
}));

/** An offer as the app would hold it, worked out with neither the shortlist nor the wire format. */
function directly(offer, source, now) {
  const total = convert(offer.total, offer.currency, SEARCH.currency, SEARCH.exchangeRates);
  const refundable = Date.parse(offer.cancelUntil) > now;
  return { ...offer, source, refundable, shown: total === null ? null : { total } };
}

function byWayOfTheList(offers, source, now) {
  const sent = JSON.stringify(packOffers(shortlist(offers, ASKED_AT), 'list'));
  const answer = {
    id: 'answer',
    sourceId: source.id,
    fetchedAt: ASKED_AT,
    offers: JSON.parse(sent),
  };
  return unpackOffers(answer, SEARCH, { now, deviceAheadMs: 0 });
}

function cardFor(offers, hotelId, terms) {
  const offer = lowestOffer(
    offers.filter((each) => each.hotelId === hotelId),
    terms,
  );
  if (!offer) return null;
  const { source, room, currency, total, dueAtHotel, refundable, meal, bookableInApp, shown } =
    offer;
  return [
    source.id,
    room,
    currency,
    total,
    dueAtHotel,
    refundable,
    meal,
    bookableInApp,
    shown?.total,
  ];
}

test('a list shows the lowest of all offers, under every filter, for as long as its prices live', () => {
  const replies = fc.tuple(...SEARCH.sources.map(() => fc.array(sourceOffer, { size: 'medium' })));
  const moment = fc.integer({ min: ASKED_AT, max: ASKED_AT + LIMITS.rateLifetimeMs - 1 });

  fc.assert(
    fc.property(replies, moment, (bySource, now) => {
      const all = SEARCH.sources.flatMap((source, at) =>
        bySource[at].map((offer) => directly(offer, source, now)),
      );
      const listed = SEARCH.sources.flatMap((source, at) =>
        byWayOfTheList(bySource[at], source, now),
      );
      for (const hotelId of HOTEL_IDS) {
        for (const terms of EVERY_FILTER) {
          assert.deepEqual(cardFor(listed, hotelId, terms), cardFor(all, hotelId, terms));
        }
      }
    }),
    { seed: 4, numRuns: 400 },
  );
});

test('a dearer offer is kept only for a better term or another currency', () => {
  const plain = {
    hotelId: '1',
    currency: 'EUR',
    cancelUntil: null,
    meal: 'none',
    bookableInApp: false,
  };
  const offers = [
    { room: 'dearer and no better', total: 101 },
    { room: 'cheapest', total: 100 },
    { room: 'refundable', total: 110, cancelUntil: minutesOn(600) },
    { room: 'refundable for longer', total: 111, cancelUntil: minutesOn(9000) },
    { room: 'breakfast', total: 120, meal: 'breakfast' },
    { room: 'half board', total: 121, meal: 'half_board' },
    { room: 'in the app', total: 130, bookableInApp: true },
    { room: 'dollars', total: 140, currency: 'USD' },
  ].map((offer) => ({ ...plain, ...offer }));

  assert.deepEqual(
    shortlist(offers, ASKED_AT).map(({ room }) => room),
    ['cheapest', 'refundable', 'breakfast', 'in the app', 'dollars'],
  );
});
