import { LIMITS } from '../rules/limits.js';
import { offerGate } from './admit.js';
import { keyOf } from './keys.js';
import { readAvailability } from './openTravel/reply.js';
import { plainRequest, soapRequest } from './openTravel/request.js';
import { PARTNER_CALLS } from './protocol.js';
import { bearer, jsonRequest, post, readJson, SourceError, withDeadline } from './request.js';

/**
 * `partnerIds` runs parallel to `hotelIds`, for a source with ids of its own. `timeZone` is the
 * hotels', for deadlines that come without an offset.
 * @typedef {import('../rules/stay.js').Stay & { hotelIds: string[], partnerIds?: string[],
 *   depth: 'list' | 'full', currency: string, timeZone?: string }} RateQuery
 */

/**
 * How one protocol asks about a batch of hotels, by the source's ids, and reads the reply.
 * @typedef {object} SearchProtocol
 * @property {(source: object, key: string | undefined, batch: RateQuery) =>
 *   import('./request.js').PartnerRequest} request
 * @property {(text: string, context: { source: object, query: RateQuery, onSkip?: Function }) =>
 *   object[]} read Returns offers in the JSON protocol's form.
 * @property {number} bytesPerSearch For all batches together. Every source draws on one worker's
 *   memory and processor time, and XML costs more of both.
 */

const MEGABYTE = 1024 * 1024;
const BATCHES_AT_ONCE = 40;
const OFFERS_PER_HOTEL = 500;

const openTravel = { read: readAvailability, bytesPerSearch: 2 * MEGABYTE };

/** @type {Record<string, SearchProtocol>} By `sources.protocol`. */
export const PROTOCOLS = {
  json: {
    request: ({ url }, key, batch) => jsonRequest(`${url}/search`, bearer(key), batch),
    read: (text) => readJson(text, PARTNER_CALLS.search.reply).offers,
    bytesPerSearch: 10 * MEGABYTE,
  },
  opentravel: { ...openTravel, request: plainRequest },
  'opentravel-soap': { ...openTravel, request: soapRequest },
};

function batchesOf({ batch_size: size }, query) {
  const { depth, checkIn, checkOut, rooms, guests, currency } = query;
  const ids = (query.partnerIds ?? query.hotelIds).map(String);
  return Array.from({ length: Math.ceil(ids.length / size) }, (_, index) => {
    const hotelIds = ids.slice(index * size, (index + 1) * size);
    return { hotelIds, depth, checkIn, checkOut, rooms, guests, currency };
  });
}

const requestFor = (source, batch) =>
  PROTOCOLS[source.protocol].request(source, keyOf(source), batch);

/** The HTTP requests that a query makes of a source: one for each batch of hotels. */
export const searchRequests = (source, query) =>
  batchesOf(source, query).map((batch) => requestFor(source, batch));

/** Asks a source for all its batches side by side, and reduces each reply as it arrives. */
export async function search(source, query, { timeoutMs, onSkip } = {}) {
  const { read, bytesPerSearch } = PROTOCOLS[source.protocol];
  const batches = batchesOf(source, query);
  const maxBytes = Math.min(LIMITS.partnerReplyBytes, Math.floor(bytesPerSearch / batches.length));
  const admit = offerGate(source, query, onSkip);
  const waiting = batches.entries();
  const admitted = [];

  async function askInTurn(signal) {
    for (const [index, batch] of waiting) {
      const text = await post(requestFor(source, batch), signal, maxBytes);
      const offers = read(text, { source, query: { ...batch, timeZone: query.timeZone }, onSkip });
      if (offers.length > OFFERS_PER_HOTEL * batch.hotelIds.length) {
        throw new SourceError('too_large', `There are over ${OFFERS_PER_HOTEL} offers a hotel.`);
      }
      admitted[index] = admit(offers);
    }
  }

  const lanes = batches.slice(0, BATCHES_AT_ONCE);
  await withDeadline((signal) => Promise.all(lanes.map(() => askInTurn(signal))), timeoutMs);
  return [].concat(...admitted);
}
