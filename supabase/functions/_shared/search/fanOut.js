import { env } from 'node:process';
import { rpc } from '../http/database.js';
import { packOffers } from '../rules/wire.js';
import { createRateSource, SourceError } from '../sources/index.js';
import { shortlist } from './shortlist.js';

// With no gateway nothing can be paid for here, so every offer is a hand-off.
const asUsable = (source) => (env.GATEWAY_URL ? source : { ...source, books: false });

// Text at once, so that a large reply's objects can be freed while the write waits its turn.
function storedForm(offers, { depth, checkIn, checkOut, rooms, guests, partnerIds }, askedAt) {
  if (depth === 'list')
    return { offers: JSON.stringify(packOffers(shortlist(offers, askedAt), depth)) };
  return {
    offers: JSON.stringify(packOffers(offers, depth)),
    bookingKeys: JSON.stringify({
      stay: { checkIn, checkOut, rooms, guests },
      partnerId: partnerIds?.[0],
      tokens: offers.map((offer) => offer.token),
    }),
  };
}

async function fetchAnswer({ source, hotelIds, partnerIds }, request) {
  const query = { ...request, hotelIds: hotelIds.split(' '), partnerIds };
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

/**
 * Asks the sources side by side, and stores each answer as it comes. Answers that arrive during a
 * write share the next one, so a busy database gets fewer calls. If a write is lost, its sources
 * count as unavailable at their deadline.
 * @param {object[]} asks From `start_search`.
 * @param {object} request
 */
export async function fanOut(asks, request) {
  let unwritten = null;
  let writes = Promise.resolve();

  function write() {
    const answers = unwritten;
    unwritten = null;
    return rpc('store_answers', { answers }).catch(console.error);
  }

  await Promise.all(
    asks.map(async (ask) => {
      const answer = await fetchAnswer(ask, request);
      if (!unwritten) writes = writes.then(write);
      unwritten = { ...unwritten, [ask.id]: answer };
    }),
  );
  await writes;
}
