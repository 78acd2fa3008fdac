import { LIMITS } from '../rules/limits.js';
import { hasBreakfast } from '../rules/offers.js';

/**
 * Until when an offer counts as refundable during the life of its price. Deadlines beyond that
 * life are all alike, but one that falls inside it must not hide a dearer offer's later one.
 */
function refundableUntil(cancelUntil, now) {
  const deadline = Date.parse(cancelUntil);
  return deadline > now ? Math.min(deadline, now + LIMITS.rateLifetimeMs) : 0;
}

const covers = (a, b) =>
  a.offer.currency === b.offer.currency &&
  a.offer.bookableInApp >= b.offer.bookableInApp &&
  a.until >= b.until &&
  a.breakfast >= b.breakfast;

// Ties fall as in compareOffers once every deadline has passed.
const byHotelThenPrice = (a, b) =>
  a.hotel - b.hotel ||
  a.offer.total - b.offer.total ||
  b.offer.bookableInApp - a.offer.bookableInApp ||
  b.breakfast - a.breakfast ||
  Number(a.offer.room > b.offer.room) - Number(a.offer.room < b.offer.room);

/**
 * The offers of one source that could be a hotel's lowest under some filter: those that no cheaper
 * one in the same currency equals on refund, breakfast and booking in the app.
 * @param {object[]} offers As `RateSource.search` gives them.
 * @param {number} now When they were asked for.
 * @returns {object[]} By hotel id, then price.
 */
export function shortlist(offers, now) {
  const candidates = offers.map((offer) => ({
    offer,
    hotel: Number(offer.hotelId),
    until: refundableUntil(offer.cancelUntil, now),
    breakfast: hasBreakfast(offer),
  }));

  const kept = [];
  let cheaper = [];
  for (const candidate of candidates.sort(byHotelThenPrice)) {
    if (cheaper[0]?.hotel !== candidate.hotel) cheaper = [];
    if (cheaper.some((rival) => covers(rival, candidate))) continue;
    cheaper.push(candidate);
    kept.push(candidate.offer);
  }
  return kept;
}
