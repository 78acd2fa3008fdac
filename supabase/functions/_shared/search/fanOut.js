import { rpc } from '../http/database.js';
import { fetchAnswer } from './answer.js';

/**
 * Asks the sources side by side, and stores each answer as it comes. Answers that arrive during a
 * write share the next one, so a busy database gets fewer calls. If a write is lost, its sources
 * count as unavailable at their deadline.
 * @param {object[]} asks From `start_search`.
 * @param {import('../sources/search.js').RateQuery} query About all the search's hotels.
 */
export async function fanOut(asks, query) {
  let unwritten = null;
  let writes = Promise.resolve();

  function write() {
    const answers = unwritten;
    unwritten = null;
    return rpc('store_answers', { answers }).catch(console.error);
  }

  await Promise.all(
    asks.map(async ({ id, source, hotelIds, partnerIds }) => {
      const sold = { hotelIds: hotelIds ?? query.hotelIds, partnerIds };
      const answer = await fetchAnswer(source, { ...query, ...sold });
      if (!unwritten) writes = writes.then(write);
      unwritten = { ...unwritten, [id]: answer };
    }),
  );
  await writes;
}
