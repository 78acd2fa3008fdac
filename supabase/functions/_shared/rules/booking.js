import { MEALS } from './offers.js';

/**
 * The price and terms that a quote, a booking or a hand-off keeps of an offer.
 * @typedef {Pick<import('./offers.js').Offer, (typeof TERMS)[number]>} Deal
 */

const TERMS = [
  'room',
  'currency',
  'total',
  'dueAtHotel',
  'taxes',
  'fees',
  'cancelUntil',
  'meal',
  'earnsPoints',
];

/** @returns {Deal} Only the price and terms, and so never the seller's token. */
export const dealOf = (offer) => Object.fromEntries(TERMS.map((term) => [term, offer[term]]));

/** What the card is charged. */
export const chargeOf = ({ total, dueAtHotel }) => total - dueAtHotel;

/** Returns the free-cancellation deadline in epoch milliseconds, or 0 if non-refundable. */
export const getCancelDeadline = ({ cancelUntil }) => (cancelUntil ? Date.parse(cancelUntil) : 0);

/** Whether a deal can be cancelled free at the instant `now`, in milliseconds since 1970. */
export const isCancellable = (deal, now) => now < getCancelDeadline(deal);

const overOnePercent = (difference, base) => difference * 100 > base;

const CHANGES = {
  price: (seen, quoted) =>
    quoted.currency !== seen.currency ||
    overOnePercent(Math.abs(quoted.total - seen.total), seen.total),
  prepayment: (seen, quoted) =>
    quoted.currency === seen.currency &&
    quoted.dueAtHotel < seen.dueAtHotel &&
    overOnePercent(chargeOf(quoted) - chargeOf(seen), chargeOf(seen)),
  room: (seen, quoted) => quoted.room !== seen.room,
  cancellation: (seen, quoted) => getCancelDeadline(quoted) < getCancelDeadline(seen),
  meal: (seen, quoted) => MEALS.indexOf(quoted.meal) < MEALS.indexOf(seen.meal),
  points: (seen, quoted) => seen.earnsPoints && !quoted.earnsPoints,
};

/**
 * What the traveller must agree to before paying: a total that moved over 1% either way, in the
 * seller's currency, and any term that got worse.
 * @param {Deal} seen What they last saw.
 * @param {Deal} quoted What the seller says now.
 * @returns {(keyof typeof CHANGES)[]}
 */
export const changesToAccept = (seen, quoted) =>
  Object.keys(CHANGES).filter((change) => CHANGES[change](seen, quoted));
