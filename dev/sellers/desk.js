// What a fake seller answers to each call of the protocol, as steered.
import { createHash } from 'node:crypto';
import { allInPrice, unitsOf } from '@roomwren/rules/price';
import { createPricer } from './pricing.js';
import { ourHotelId, sellersHotelId } from './sellers.js';

// The steering modes that alter each offer.
const OFFER_FAULTS = {
  worse_terms: { cancelUntil: undefined, meal: undefined },
  other_hotels: { hotelId: 'not-asked-about' },
  unsafe_link: { deepLink: 'javascript:alert(1)' },
};

const exactPricer = (seller, query, offers) => (hotel) =>
  offers
    .filter(({ hotelId = hotel.id }) => String(hotelId) === hotel.id)
    .map(({ total, dueAtHotel = 0, ...fields }) => ({
      room: 'Standard Room, 1 Queen Bed',
      currency: query.currency,
      amount: total - dueAtHotel,
      charges: dueAtHotel ? [{ kind: 'fee', amount: dueAtHotel, paid: 'at_hotel' }] : undefined,
      bookableInApp: seller.books,
      ...fields,
      hotelId: sellersHotelId(seller, hotel.id),
    }));

const scaled = (priced, factor) => ({
  ...priced,
  amount: Math.round(priced.amount * factor),
  charges: priced.charges?.map((charge) => scaled(charge, factor)),
});

function reservationOf(seller, request, { room }) {
  const digest = createHash('sha256').update(request.bookingId).digest('hex');
  const confirmationCode = `${seller.id.slice(0, 2)}-${digest.slice(0, 8)}`.toUpperCase();
  return { ...request, sellerId: seller.id, room, status: 'confirmed', confirmationCode };
}

/** Each call takes the seller, the request and the steering in force, and returns the reply. */
export function createDesk({ market, baseUrl }) {
  const reservations = new Map();
  // A booking id that was refused or cancelled never books.
  const refusals = new Map();
  const reservationKey = (seller, { bookingId }) => `${seller.id} ${bookingId}`;

  function withTokenAndLink(seller, { checkIn, checkOut, rooms, guests, currency }, offer, index) {
    const token = `${currency}-${index}`;
    const params = new URLSearchParams({ checkIn, checkOut, rooms, guests, token });
    const deepLink = `${baseUrl}/${seller.id}/hotels/${offer.hotelId}?${params}`;
    return { token, deepLink, ...offer };
  }

  async function search(seller, query, { mode, offers: exact, priceFactor }) {
    if (mode === 'sold_out') return { offers: [] };
    const hotels = await market.hotels(query.hotelIds.map((id) => ourHotelId(seller, id)));
    const offersAt = exact
      ? exactPricer(seller, query, exact)
      : createPricer(seller, query, await market.exchangeRates());
    const inFull = (hotel) =>
      offersAt(hotel).map((offer, index) => withTokenAndLink(seller, query, offer, index));

    // concat is faster than flatMap on thousands of short lists.
    let offers = [].concat(...hotels.map(query.depth === 'full' ? inFull : offersAt));
    if (priceFactor) offers = offers.map((offer) => scaled(offer, priceFactor));
    if (mode in OFFER_FAULTS) offers = offers.map((offer) => ({ ...offer, ...OFFER_FAULTS[mode] }));
    return { offers };
  }

  async function recheck(seller, { token, hotelId, ...stay }, steering) {
    const query = { ...stay, hotelIds: [hotelId], depth: 'full', currency: token.slice(0, 3) };
    const { offers } = await search(seller, query, steering);
    return { offer: offers.find((offer) => offer.token === token) ?? null };
  }

  function refusal(offer, request, { mode }) {
    if (!offer) return 'sold_out';
    if (mode === 'refuse' || !offer.bookableInApp) return 'other';
    const total = allInPrice(offer, unitsOf(request))?.total;
    return total === request.total && offer.currency === request.currency ? null : 'price_changed';
  }

  async function book(seller, request, steering) {
    const { offer } = await recheck(seller, request, steering);
    const key = reservationKey(seller, request);
    if (!refusals.has(key) && !reservations.has(key)) {
      const reason = refusal(offer, request, steering);
      if (reason) refusals.set(key, reason);
      else reservations.set(key, reservationOf(seller, request, offer));
    }
    if (refusals.has(key)) return { status: 'refused', reason: refusals.get(key) };
    return verify(seller, request, {});
  }

  function verify(seller, request, { mode }) {
    const reservation = reservations.get(reservationKey(seller, request));
    if (!reservation || mode === 'lag') return { status: 'not_found' };
    return { status: reservation.status, confirmationCode: reservation.confirmationCode };
  }

  function cancel(seller, request, { mode }) {
    const reservation = reservations.get(reservationKey(seller, request));
    if (reservation?.status === 'confirmed') {
      if (mode === 'refuse') return { status: 'refused' };
      reservation.status = 'cancelled';
    }
    refusals.set(reservationKey(seller, request), 'other');
    return { status: 'cancelled' };
  }

  return { search, recheck, book, verify, cancel, reservations: () => [...reservations.values()] };
}
