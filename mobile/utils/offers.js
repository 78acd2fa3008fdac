import { formatInstant } from './dates';
import { formatMarkedPrice, formatMoney, priceOf } from './money';

/** Each meal plan in words. */
export const MEAL_WORDS = {
  none: 'Room only',
  breakfast: 'Breakfast included',
  half_board: 'Half board',
  full_board: 'Full board',
  all_inclusive: 'All inclusive',
};

/** "Free cancellation to 10 Mar, 18:00", on the clocks of the hotel's zone, or "Non-refundable". */
export const cancellationWords = ({ cancelUntil }, timeZone) =>
  cancelUntil ? `Free cancellation to ${formatInstant(cancelUntil, timeZone)}` : 'Non-refundable';

/** An amount that belongs to an offer's shown price, marked "≈" where that is a conversion. */
export const formatShare = (amount, offer) => formatMarkedPrice(amount, priceOf(offer));

/** "€18 of it due at the hotel", or null where all is paid in advance. */
export function dueWords(offer) {
  const { dueAtHotel } = priceOf(offer);
  return dueAtHotel > 0 ? `${formatShare(dueAtHotel, offer)} of it due at the hotel` : null;
}

/** Which currency is really charged, or null where it is the traveller's own. */
export function currencyWords({ currency, shown }) {
  if (!shown) return `You are charged in ${currency}. We have no exchange rate for it.`;
  if (!shown.approximate) return null;
  const estimate = formatMoney(shown.total, shown.currency);
  return `You are charged in ${currency}. That is about ${estimate}; your bank sets the exact rate.`;
}
