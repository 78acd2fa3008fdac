import { nightsOf } from './stay.js';

/**
 * One seller's price for one room, as the app holds it. Amounts are minor units.
 * @typedef {object} Offer
 * @property {string} id Opaque. `recheck` and `handoff` take a full-depth offer's as `rateId`.
 * @property {string} hotelId
 * @property {{ id: string, name: string, direct: boolean }} source
 * @property {'list' | 'full'} depth Only a full-depth offer can be booked or opened.
 * @property {string} room The seller's own wording.
 * @property {string} currency The one that the seller charges in.
 * @property {number} total All rooms, nights, taxes and mandatory fees.
 * @property {number} dueAtHotel The part of `total` that is paid at the hotel.
 * @property {number | null} taxes The prepaid taxes within `total`; null where not stated.
 * @property {number | null} fees The prepaid fees within `total`; null where not stated.
 * @property {ShownPrice | null} shown Null where no exchange rate is known.
 * @property {boolean} refundable
 * @property {string | null} cancelUntil The instant at which free cancellation ends.
 * @property {(typeof MEALS)[number]} meal
 * @property {boolean} earnsPoints
 * @property {boolean} bookableInApp
 * @property {string | null} deepLink The seller's page, at full depth.
 * @property {number} fetchedAt Milliseconds since 1970, on the device's clock.
 * @property {number} expiresAt
 */

/**
 * An offer's price in the traveller's currency.
 * @typedef {{ total: number, dueAtHotel: number, currency: string, approximate: boolean }} ShownPrice
 */

/** @typedef {{ refundable?: boolean, breakfast?: boolean, inApp?: boolean }} Terms */

export const MEALS = ['none', 'breakfast', 'half_board', 'full_board', 'all_inclusive'];

/** Every meal plan begins with breakfast. */
export const hasBreakfast = (offer) => offer.meal !== 'none';

/** Whether an offer has every one of the {@link Terms} that are asked for. */
export const meetsTerms = (offer, { refundable, breakfast, inApp }) =>
  (!refundable || offer.refundable) &&
  (!breakfast || hasBreakfast(offer)) &&
  (!inApp || offer.bookableInApp);

/** The price of one room for one night. */
export const nightlyOf = (total, stay) => Math.round(total / nightsOf(stay) / stay.rooms);

/** Whether an offer's price is too old to trust at the instant `now`. */
export const isExpired = (offer, now) => offer.expiresAt <= now;

const byText = (a, b) => Number(a > b) - Number(a < b);
const byCharge = (a, b) => byText(a.currency, b.currency) || a.total - b.total;

function byPrice(a, b) {
  if (a.shown && b.shown) return a.shown.total - b.shown.total;
  if (a.shown || b.shown) return a.shown ? -1 : 1;
  return byCharge(a, b);
}

/**
 * Orders offers cheapest first, with those that cannot be converted last. Equal totals prefer
 * in-app, then better terms; the rest only keeps the order free of who answered first.
 */
export const compareOffers = (a, b) =>
  byPrice(a, b) ||
  b.bookableInApp - a.bookableInApp ||
  b.refundable - a.refundable ||
  hasBreakfast(b) - hasBreakfast(a) ||
  byText(a.source.id, b.source.id) ||
  byCharge(a, b) ||
  byText(a.room, b.room);

/**
 * @param {Offer[]} offers
 * @param {Terms} [terms]
 * @returns {Offer | null} The offer that a card shows. Its `shown` is null only where no offer
 *   on these terms can be converted, and then it must not be called the lowest.
 */
export function lowestOffer(offers, terms = {}) {
  let lowest = null;
  for (const offer of offers) {
    if (meetsTerms(offer, terms) && (!lowest || compareOffers(offer, lowest) < 0)) lowest = offer;
  }
  return lowest;
}
