// The one gate between what a source says, in any protocol, and what travellers are shown.
import { isCurrency } from '../rules/money.js';
import { allInPrice, unitsOf } from '../rules/price.js';
import { memoised } from './memoised.js';
import { plainLine } from './plainLine.js';

/**
 * @typedef {object} SourceOffer
 * @property {string} hotelId Ours, even where the source has ids of its own.
 * @property {string} room
 * @property {string} currency
 * @property {number} total All-in. The other amounts are as in `rules/offers.js`.
 * @property {number} dueAtHotel
 * @property {number | null} taxes
 * @property {number | null} fees
 * @property {string | null} cancelUntil In UTC. Null if non-refundable, or the deadline has passed.
 * @property {string} meal
 * @property {boolean} earnsPoints
 * @property {boolean} bookableInApp
 * @property {string | null} token What the source needs to recheck and book; at full depth only.
 * @property {string | null} deepLink Safe to open. Always there at full depth, and only then.
 */

const LINK_CHARS = 2000;

function futureInstant(text) {
  const instant = new Date(text);
  return instant > Date.now() ? instant.toISOString() : null;
}

/** A link in its normal form, or null if unsafe. Only a source on plain http may link to it. */
export function safeLink(text, source) {
  if (!URL.canParse(text)) return null;
  const { protocol, username, password, href } = new URL(text);
  const allowed = protocol === 'https:' || (protocol === 'http:' && source.url.startsWith('http:'));
  return allowed && !username && !password && href.length <= LINK_CHARS ? href : null;
}

/**
 * @param {object} source A `sources` row.
 * @param {import('./search.js').RateQuery} query
 * @param {(reason: string, offer: object) => void} [onSkip]
 * @returns {(offers: object[]) => SourceOffer[]} Takes offers in the protocol's form, and returns
 *   those that can be shown.
 */
export function offerGate(source, query, onSkip) {
  const { hotelIds, partnerIds, depth } = query;
  const ourIds = new Map(hotelIds.map((id, index) => [String(partnerIds?.[index] ?? id), id]));
  const units = unitsOf(query);
  // Thousands of offers share a few room names and deadlines.
  const roomName = memoised(plainLine);
  const deadline = memoised(futureInstant);
  const full = depth === 'full';

  function skip(reason, offer) {
    onSkip?.(reason, offer);
    return null;
  }

  function admit(offer) {
    const hotelId = ourIds.get(offer.hotelId);
    if (hotelId === undefined) return skip('its hotel was not asked about', offer);
    if (!isCurrency(offer.currency)) return skip('its currency is not in ISO 4217', offer);
    const price = allInPrice(offer, units);
    if (!price) return skip('its total is unknown, zero, negative or absurd', offer);
    const room = roomName(offer.room);
    if (!room) return skip('its room has no name', offer);
    const deepLink = full ? safeLink(offer.deepLink, source) : null;
    if (full && !deepLink) return skip('its link is missing or unsafe', offer);
    const token = full ? (offer.token ?? null) : null;

    return {
      hotelId,
      room,
      currency: offer.currency,
      total: price.total,
      dueAtHotel: price.dueAtHotel,
      taxes: price.taxes,
      fees: price.fees,
      cancelUntil: offer.cancelUntil ? deadline(offer.cancelUntil) : null,
      meal: offer.meal ?? 'none',
      earnsPoints: offer.earnsPoints ?? false,
      bookableInApp: Boolean(source.books && offer.bookableInApp && (token || !full)),
      token,
      deepLink,
    };
  }

  return (offers) => offers.map(admit).filter(Boolean);
}
