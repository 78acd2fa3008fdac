import { minorDigits, toMajor } from '@roomwren/rules/money';
import { DEVICE } from '../constants/device';

// Making a formatter costs far more than using one, most of all on Hermes.
const formatters = new Map();

function formatterFor(currency, digits, region) {
  const key = `${currency} ${digits} ${region.locale} ${region.currency}`;
  if (!formatters.has(key)) {
    const make = (code, currencyDisplay) =>
      new Intl.NumberFormat(region.locale, {
        style: 'currency',
        currency: code,
        currencyDisplay,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      });
    const sign = (code) =>
      make(code, 'symbol')
        .format(0)
        .replace(/[\d\s.,]/g, '');
    // A bare "$" reads as pesos in Mexico, whichever language the phone speaks.
    const misleads =
      currency !== region.currency &&
      (sign(currency) === '$' || sign(region.currency).endsWith(sign(currency)));
    formatters.set(key, make(currency, misleads ? 'code' : 'symbol'));
  }
  return formatters.get(key);
}

/** An exact amount, with its currency's own decimals: for breakdowns, payments and receipts. */
export const formatMoney = (amount, currency, region = DEVICE) =>
  formatterFor(currency, minorDigits(currency), region).format(toMajor(amount, currency));

/**
 * A price at a glance: for cards, pins and rows. It is rounded up to whole units, so that it
 * never looks lower than it is; a dinar is worth too much to round.
 */
export function formatPrice(amount, currency, region = DEVICE) {
  if (minorDigits(currency) > 2) return formatMoney(amount, currency, region);
  return formatterFor(currency, 0, region).format(Math.ceil(toMajor(amount, currency)));
}

/** Formats like {@link formatPrice}, with the prefix "≈" if `approximate` (a converted amount). */
export const formatMarkedPrice = (amount, { currency, approximate }) =>
  `${approximate ? '≈' : ''}${formatPrice(amount, currency)}`;

/** An offer's price in the traveller's currency or, where it cannot be converted, in its own. */
export const priceOf = (offer) => offer.shown ?? offer;

/** An offer's all-in total, as every card, pin and row shows it. A conversion is marked "≈". */
export const formatTotal = (offer) => formatMarkedPrice(priceOf(offer).total, priceOf(offer));
