import { env } from 'node:process';
import { LIMITS } from '../rules/limits.js';
import { offerGate } from './admit.js';
import { jsonSearch } from './json.js';
import { PARTNER_CALLS } from './protocol.js';
import { bearer, post, postJson, SourceError, withDeadline } from './request.js';

export { SourceError };

/** @typedef {import('./admit.js').SourceOffer} SourceOffer */
/** @typedef {import('../rules/stay.js').Stay} Stay */

/**
 * `partnerIds` runs parallel to `hotelIds`, for a source with ids of its own.
 * @typedef {Stay & { hotelIds: string[], partnerIds?: string[], depth: 'list' | 'full',
 *   currency: string }} RateQuery
 */

/** @typedef {{ token: string, hotelId: string, partnerId?: string, stay: Stay }} Rate */

/**
 * How one protocol asks about a batch of hotels, by the source's ids, and reads the reply.
 * @typedef {object} SearchProtocol
 * @property {(source: object, key: string | undefined, batch: RateQuery) =>
 *   import('./request.js').PartnerRequest} request
 * @property {(text: string, context: { source: object, query: RateQuery, onSkip?: Function }) =>
 *   object[]} read Returns offers in the JSON protocol's form.
 */

const PROTOCOLS = { json: jsonSearch };

// All sources share one worker's memory and processor time, so each gets a bounded part of them.
const BATCHES_AT_ONCE = 40;
const BYTES_PER_SEARCH = 2 * LIMITS.partnerReplyBytes;
const OFFERS_PER_HOTEL = 500;

/** The name of the function secret that holds a source's key. */
export const keyName = (sourceId) => `SOURCE_KEY_${sourceId.toUpperCase().replaceAll('-', '_')}`;

/** The HTTP requests that a query makes of a source: one for each batch of hotels. */
export function searchRequests(source, query) {
  const { depth, checkIn, checkOut, rooms, guests, currency } = query;
  const ids = (query.partnerIds ?? query.hotelIds).map(String);
  const key = env[keyName(source.id)];
  const size = source.batch_size;
  return Array.from({ length: Math.ceil(ids.length / size) }, (_, index) => {
    const hotelIds = ids.slice(index * size, (index + 1) * size);
    const batch = { hotelIds, depth, checkIn, checkOut, rooms, guests, currency };
    return PROTOCOLS[source.protocol].request(source, key, batch);
  });
}

async function search(source, query, { timeoutMs, onSkip } = {}) {
  const requests = searchRequests(source, query);
  const share = Math.floor(BYTES_PER_SEARCH / requests.length);
  const admit = offerGate(source, query, onSkip);
  const waiting = requests.entries();
  const batches = [];

  async function askInTurn(signal) {
    for (const [index, request] of waiting) {
      const text = await post(request, signal, Math.min(share, LIMITS.partnerReplyBytes));
      const offers = PROTOCOLS[source.protocol].read(text, { source, query, onSkip });
      if (offers.length > OFFERS_PER_HOTEL * query.hotelIds.length) {
        throw new SourceError(
          'too_large',
          `The reply has over ${OFFERS_PER_HOTEL} offers a hotel.`,
        );
      }
      batches[index] = admit(offers);
    }
  }

  const lanes = requests.slice(0, BATCHES_AT_ONCE);
  await withDeadline((signal) => Promise.all(lanes.map(() => askInTurn(signal))), timeoutMs);
  return [].concat(...batches);
}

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
      headers: bearer(env[keyName(source.id)]),
      body,
      schema: PARTNER_CALLS[name].reply,
    });

  return {
    /**
     * @param {RateQuery} query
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
