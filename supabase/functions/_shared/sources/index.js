import { offerGate } from './admit.js';
import { keyOf } from './keys.js';
import { PARTNER_CALLS } from './protocol.js';
import { bearer, postJson, SourceError } from './request.js';
import { search, searchRequests } from './search.js';

export { searchRequests, SourceError };

/** @typedef {import('./admit.js').SourceOffer} SourceOffer */

/**
 * @typedef {{ token: string, hotelId: string, partnerId?: string,
 *   stay: import('../rules/stay.js').Stay }} Rate
 */

const rateFields = ({ token, hotelId, partnerId, stay: { checkIn, checkOut, rooms, guests } }) => ({
  token,
  hotelId: String(partnerId ?? hotelId),
  checkIn,
  checkOut,
  rooms,
  guests,
});

/**
 * The RateSource for a row of `sources`. Every method throws a {@link SourceError} where it gets
 * no usable answer; for `book` and `cancel` that means that the outcome is unknown.
 */
export function createRateSource(source) {
  const call = (name, body) =>
    postJson(`${source.url}/${name}`, {
      headers: bearer(keyOf(source)),
      body,
      schema: PARTNER_CALLS[name].reply,
    });

  return {
    /**
     * @param {import('./search.js').RateQuery} query
     * @param {{ timeoutMs?: number, onSkip?: (reason: string, offer: object) => void }} [options]
     * @returns {Promise<SourceOffer[]>} Every batch's offers; if one batch fails, all do.
     */
    search: (query, options) => search(source, query, options),

    /**
     * @param {Rate} rate
     * @returns {Promise<SourceOffer | null>} The offer as it stands now, or null if sold out.
     */
    async recheck(rate) {
      const { offer } = await call('recheck', rateFields(rate));
      if (!offer) return null;
      const { hotelId, partnerId, stay } = rate;
      const query = { ...stay, hotelIds: [hotelId], partnerIds: [partnerId], depth: 'full' };
      const admit = offerGate(source, query, (reason) => {
        throw new SourceError('malformed', `The offer cannot be shown: ${reason}.`);
      });
      return admit([{ ...offer, token: offer.token ?? rate.token }])[0];
    },

    /** Books a {@link Rate} at exactly `total`. The same `bookingId` never books twice. */
    book: ({ bookingId, total, currency, guest, specialRequest, membership, ...rate }) =>
      call('book', {
        bookingId,
        ...rateFields(rate),
        total,
        currency,
        guest,
        specialRequest,
        membership,
      }),

    /** Asks what became of a booking. A partner's look-up may lag, and say `not_found` at first. */
    verify: (bookingId) => call('verify', { bookingId }),

    cancel: (bookingId) => call('cancel', { bookingId }),
  };
}
