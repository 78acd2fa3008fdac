import { toMinor } from '../../rules/money.js';
import { SourceError } from '../request.js';
import { amountReader, priceOf } from './amounts.js';
import { findReply, listingsOf, roomNameOf } from './listings.js';
import { checkSmallPrint } from './smallPrint.js';
import { stayOf } from './stay.js';
import { cancelUntilOf, isForSale, mealOf } from './terms.js';
import { Unreadable } from './unreadable.js';
import { attribute } from './xml.js';

// Offers share rooms, plans and prose, so a small reply can be built to take very long to read.
const READING_MS = 1000;

function chargesOf({ tax, feesOnTop, currency }, note) {
  if (feesOnTop > 0) note('a fee may be outside its total, so it is added as due at the hotel');
  return [
    { kind: 'tax', amount: toMinor(tax, currency), per: 'room', paid: 'included' },
    { kind: 'fee', amount: toMinor(feesOnTop, currency), per: 'room', paid: 'at_hotel' },
  ].filter(({ amount }) => amount > 0);
}

const codeOf = (nodes, names) =>
  names.flatMap((name) => nodes.map((node) => attribute(node, name))).find(Boolean) ?? '';

// The standard has no field for a booking page, so the source's row holds a template.
const fillLink = (template, values) =>
  template?.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(values[name]));

function termsAndPrice(listing, query, amount) {
  if (!isForSale(listing)) throw new Unreadable('it is closed or on request');
  const notes = new Set();
  const note = (text) => notes.add(text);
  const stay = stayOf(listing, query, note);
  const price = priceOf(listing, stay, amount);
  checkSmallPrint(listing, price, note);
  return {
    currency: price.currency,
    amount: toMinor(price.afterTax, price.currency),
    per: 'room',
    charges: chargesOf(price, note),
    cancelUntil: cancelUntilOf(listing, { ...stay, timeZone: query.timeZone }, note),
    meal: mealOf(listing),
    notes: [...notes],
  };
}

/** What a source's `link_template` may hold, each in braces. */
export const LINK_FIELDS = [
  'hotel',
  'room',
  'plan',
  'checkIn',
  'checkOut',
  'rooms',
  'guests',
  'currency',
];

/**
 * Reads an OTA_HotelAvailRS as offers in the JSON protocol's form. Each also has its `plan`, and
 * `notes` on any cautious reading. `query` may be empty, for a saved reply.
 * @type {import('../search.js').SearchProtocol['read']}
 */
export function readAvailability(text, { source, query, onSkip }) {
  const reply = findReply(text);
  const amount = amountReader(reply);
  const giveUpAt = performance.now() + READING_MS;
  const askedAbout = query.hotelIds?.length === 1 ? query.hotelIds[0] : '';
  const offers = [];

  for (const listing of listingsOf(reply)) {
    if (performance.now() > giveUpAt) {
      throw new SourceError('too_large', `The reply takes over ${READING_MS} ms to read.`);
    }
    const { hotel, roomRates, rooms, plans } = listing;
    const codes = {
      hotel: attribute(hotel, 'HotelCode') ?? askedAbout,
      room: codeOf([...roomRates, ...rooms], ['RoomTypeCode', 'RoomID']),
      plan: codeOf([...roomRates, ...plans], ['RatePlanCode', 'RatePlanID']),
    };
    const deepLink = fillLink(source.link_template, { ...query, ...codes });
    const offer = { hotelId: codes.hotel, room: codes.room, plan: codes.plan, deepLink };
    try {
      offer.room = roomNameOf(listing);
      offers.push({ ...offer, ...termsAndPrice(listing, query, amount) });
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      onSkip?.(error.message, offer);
    }
  }
  return offers;
}
