import { env } from 'node:process';
import { packOffers } from '../rules/wire.js';
import { createRateSource, SourceError } from '../sources/index.js';
import { shortlist } from './shortlist.js';

// With no gateway nothing can be paid for here, so every offer is a hand-off.
const asUsable = (source) => (env.GATEWAY_URL ? source : { ...source, books: false });

// Text at once, so that a large reply's objects can be freed while the write waits its turn.
function storedForm(offers, { depth, checkIn, checkOut, rooms, guests, partnerIds }, askedAt) {
  if (depth === 'list') {
    return { offers: JSON.stringify(packOffers(shortlist(offers, askedAt), depth)) };
  }
  return {
    offers: JSON.stringify(packOffers(offers, depth)),
    bookingKeys: JSON.stringify({
      stay: { checkIn, checkOut, rooms, guests },
      partnerId: partnerIds?.[0],
      tokens: offers.map((offer) => offer.token),
    }),
  };
}

/**
 * Asks one source, and returns its answer or its failure as `store_answers` takes it. Never throws.
 * @param {object} source A `sources` row.
 * @param {import('../sources/search.js').RateQuery} query
 */
export async function fetchAnswer(source, query) {
  const askedAt = Date.now();
  try {
    const offers = await createRateSource(asUsable(source)).search(query);
    return { outcome: 'ok', tookMs: Date.now() - askedAt, ...storedForm(offers, query, askedAt) };
  } catch (error) {
    const isSourcesFault = error instanceof SourceError;
    console.warn(`Source ${source.id} is unavailable:`, isSourcesFault ? error.message : error);
    return { outcome: isSourcesFault ? error.code : 'internal', tookMs: Date.now() - askedAt };
  }
}
