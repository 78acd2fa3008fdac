// How hotels and offers travel from the database to the app: a column at a time, with repeated
// values named once, which is a fraction of the bytes and the parsing of a list of objects.
import { distanceKm } from './geo.js';
import { LIMITS } from './limits.js';
import { convert } from './money.js';

/**
 * One source's offers. Every array but the first two has an entry for each offer.
 * @typedef {object} PackedOffers
 * @property {string[]} rooms
 * @property {{ currency: string, cancelUntil: string | null, meal: string, earnsPoints: boolean, bookableInApp: boolean }[]} plans
 * @property {number[]} hotelStep The hotel's id less that of the offer before.
 * @property {number[]} room A place in `rooms`.
 * @property {number[]} plan A place in `plans`.
 * @property {number[]} total
 * @property {number[]} dueAtHotel
 * @property {{ taxes: number | null, fees: number | null, deepLink: string | null }[]} [details]
 *   At full depth only.
 */

const NO_DETAILS = { taxes: null, fees: null, deepLink: null };

/** The first item for each key, and for every item the place of its key among those. */
function distinct(items, keyOf) {
  const firsts = [];
  const seen = new Map();
  const places = items.map((item) => {
    const key = keyOf(item);
    if (!seen.has(key)) seen.set(key, firsts.push(item) - 1);
    return seen.get(key);
  });
  return { firsts, places };
}

const planOf = ({ currency, cancelUntil, meal, earnsPoints, bookableInApp }) => ({
  currency,
  cancelUntil,
  meal,
  earnsPoints,
  bookableInApp,
});

const planKey = ({ currency, cancelUntil, meal, earnsPoints, bookableInApp }) =>
  `${currency}${cancelUntil}${meal}${+earnsPoints}${+bookableInApp}`;

/**
 * Packs a source's offers in the order given, without the seller's tokens.
 * @param {object[]} offers As `RateSource.search` gives them.
 * @param {'list' | 'full'} depth
 * @returns {PackedOffers}
 */
export function packOffers(offers, depth) {
  const rooms = distinct(offers, (offer) => offer.room);
  const plans = distinct(offers, planKey);
  return {
    rooms: rooms.firsts.map((offer) => offer.room),
    plans: plans.firsts.map(planOf),
    hotelStep: offers.map((offer, at) => offer.hotelId - (at && offers[at - 1].hotelId)),
    room: rooms.places,
    plan: plans.places,
    total: offers.map((offer) => offer.total),
    dueAtHotel: offers.map((offer) => offer.dueAtHotel),
    ...(depth === 'full' && {
      details: offers.map(({ taxes, fees, deepLink }) => ({ taxes, fees, deepLink })),
    }),
  };
}

/**
 * One offer of a full-depth answer, which is about one hotel, as its source gave it.
 * @param {PackedOffers} packed
 * @param {number} at
 */
export const sourceOfferAt = (packed, at) => ({
  hotelId: String(packed.hotelStep[0]),
  room: packed.rooms[packed.room[at]],
  total: packed.total[at],
  dueAtHotel: packed.dueAtHotel[at],
  ...packed.plans[packed.plan[at]],
  ...packed.details[at],
});

/** @returns {{ answerId: string, at: number } | null} What an offer's id points to. */
export function readOfferId(id) {
  const parts = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.(\d+)$/.exec(id);
  return parts && { answerId: parts[1], at: Number(parts[2]) };
}

/** @returns {import('./offers.js').ShownPrice | null} A price in the traveller's currency. */
export function shownPrice(total, dueAtHotel, from, { currency, exchangeRates }) {
  const converted = convert(total, from, currency, exchangeRates);
  if (converted === null) return null;
  return {
    total: converted,
    dueAtHotel: dueAtHotel && convert(dueAtHotel, from, currency, exchangeRates),
    currency,
    approximate: from !== currency,
  };
}

/**
 * @param {{ id: string, sourceId: string, fetchedAt: number, offers: PackedOffers }} answer
 * @param {object} search The reply to `POST search`.
 * @param {{ now: number, deviceAheadMs: number }} clock The server's time, and the device's error.
 * @returns {import('./offers.js').Offer[]}
 */
export function unpackOffers(answer, search, { now, deviceAheadMs }) {
  const packed = answer.offers;
  const source = search.sources.find(({ id }) => id === answer.sourceId);
  const fetchedAt = answer.fetchedAt + deviceAheadMs;
  const expiresAt = fetchedAt + LIMITS.rateLifetimeMs;
  const canCancel = packed.plans.map((plan) => Date.parse(plan.cancelUntil) > now);
  let hotelId = '0';

  return packed.total.map((total, at) => {
    if (packed.hotelStep[at]) hotelId = String(Number(hotelId) + packed.hotelStep[at]);
    const plan = packed.plans[packed.plan[at]];
    const refundable = canCancel[packed.plan[at]];
    const dueAtHotel = packed.dueAtHotel[at];
    const { taxes, fees, deepLink } = packed.details?.[at] ?? NO_DETAILS;
    return {
      id: `${answer.id}.${at}`,
      hotelId,
      source,
      depth: search.depth,
      room: packed.rooms[packed.room[at]],
      currency: plan.currency,
      total,
      dueAtHotel,
      taxes,
      fees,
      shown: shownPrice(total, dueAtHotel, plan.currency, search),
      refundable,
      cancelUntil: refundable ? plan.cancelUntil : null,
      meal: plan.meal,
      earnsPoints: plan.earnsPoints,
      bookableInApp: plan.bookableInApp,
      deepLink,
      fetchedAt,
      expiresAt,
    };
  });
}

function hotelAt(columns, at, centres) {
  const position = { lat: columns.lat[at], lon: columns.lon[at] };
  return {
    id: String(columns.id[at]),
    name: columns.name[at],
    stars: columns.stars[at],
    lat: position.lat,
    lon: position.lon,
    area: columns.area[at],
    chainCode: columns.chainCode[at],
    amenities: columns.amenities[at].split(' ').filter(Boolean),
    photoUrl: columns.photoUrl[at],
    reviewScore: columns.reviewScore[at],
    hasTips: columns.hasTips[at] === 1,
    distanceKm: Math.min(...centres.map((centre) => distanceKm(centre, position))),
  };
}

/**
 * A search's hotels, nearest first.
 * @param {Record<string, unknown[]>} columns As the SQL function `hotel_columns` packs them.
 * @param {import('./geo.js').Point[]} centres A hotel's distance is to the nearest of these.
 */
export const unpackHotels = (columns, centres) =>
  columns.id
    .map((_, at) => hotelAt(columns, at, centres))
    .sort((a, b) => a.distanceKm - b.distanceKm);
