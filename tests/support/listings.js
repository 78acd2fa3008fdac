// Small hotels, offers and rows, for tests of what happens after a search's replies.
import { LIMITS } from '@roomwren/rules/limits';
import { emptyProfile } from '@roomwren/rules/profile';
import { listHotels, rowMaker, withListAnswer } from '@roomwren/rules/results';
import { shownPrice } from '@roomwren/rules/wire';

export const NOW = Date.parse('2027-03-01T12:00:00Z');
export const STAY = { checkIn: '2027-03-12', checkOut: '2027-03-14', rooms: 1, guests: 2 };
export const SOURCES = ['a', 'b', 'c'].map((id) => ({ id, name: `Seller ${id}`, direct: false }));
const PROGRAMMES = [{ id: 'club', name: 'The Club', chains: [{ code: 'CL' }] }];

// There is no rate for dinars.
const IN_EUROS = { currency: 'EUR', exchangeRates: { USD: { perEuro: 1.25 } } };

export const aHotel = (id, fields) => ({
  id: String(id),
  name: `Hotel ${id}`,
  stars: 3,
  lat: 48.86,
  lon: 2.35,
  area: null,
  chainCode: null,
  amenities: [],
  photoUrl: null,
  reviewScore: 8,
  distanceKm: 0.5,
  ...fields,
});

/** An offer as a traveller who pays in euros holds it. */
export function anOffer(hotelId, total, { from = 'a', ...fields } = {}) {
  const { currency = 'EUR', dueAtHotel = 0, refundable = false, fetchedAt = NOW } = fields;
  return {
    hotelId: String(hotelId),
    source: SOURCES.find(({ id }) => id === from),
    room: 'Double',
    currency,
    total,
    dueAtHotel,
    shown: shownPrice(total, dueAtHotel, currency, IN_EUROS),
    refundable,
    cancelUntil: refundable ? '2027-03-10T18:00:00Z' : null,
    meal: 'none',
    bookableInApp: false,
    fetchedAt,
    expiresAt: fetchedAt + LIMITS.rateLifetimeMs,
    ...fields,
  };
}

/** The share of `offers` that one source sends. */
export const answerFrom = (sourceId, offers) => ({
  sourceId,
  offers: offers.filter(({ source }) => source.id === sourceId),
});

/** The listings once the sources have answered with `offers`, in the order of `arrivals`. */
export const listingsOf = (hotels, offers, arrivals = SOURCES) =>
  arrivals.reduce(
    (listings, { id }) => withListAnswer(listings, answerFrom(id, offers), NOW),
    listHotels({ hotels, sources: SOURCES }),
  );

/** A row maker for the stay above and a traveller who gave these answers. */
export const rowsFor = (answers, terms = {}) =>
  rowMaker({
    stay: STAY,
    terms,
    profile: { ...emptyProfile('EUR'), ...answers },
    programmes: PROGRAMMES,
  });

export const rowsOf = (listings, toRow = rowsFor()) => Array.from(listings.values(), toRow);

export const idsOf = (rows) => rows.map(({ hotel }) => Number(hotel.id));
