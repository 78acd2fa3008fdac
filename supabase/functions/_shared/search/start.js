import { rpc } from '../http/database.js';
import { ApiError } from '../rules/errors.js';
import { LIMITS } from '../rules/limits.js';
import { STAY_MESSAGES, stayProblem } from '../rules/stay.js';
import { fanOut } from './fanOut.js';

// Where each day begins first, and where it ends last.
const EDGES_OF_THE_DAY = ['Pacific/Kiritimati', 'Etc/GMT+12'];

async function checkStay(request) {
  const now = new Date();
  // Most stays are good in every zone, and need no call to learn the destination's.
  if (EDGES_OF_THE_DAY.every((zone) => !stayProblem(request, zone, now))) return;
  const { timeZone } = await rpc('search_destination', { request });
  const problem = stayProblem(request, timeZone, now);
  if (problem) throw new ApiError(400, problem, STAY_MESSAGES[problem]);
}

async function finishSearch({ asks, hotelIds, timeZone, purgeDue }, request) {
  await fanOut(asks, { ...request, hotelIds, timeZone });
  if (purgeDue) await rpc('purge_searches');
}

/**
 * Records a search and returns the reply as JSON text. The sources are asked in the background.
 * @param {import('../http/caller.js').Caller} caller
 * @param {object} request As `searchRequestSchema` reads it.
 */
export async function startSearch(caller, request) {
  await checkStay(request);
  const { reply, ...work } = await rpc('start_search', {
    caller,
    request,
    most_hotels: LIMITS.hotels,
  });
  const finished = finishSearch(work, request).catch(console.error);
  globalThis.EdgeRuntime?.waitUntil(finished);
  return reply;
}
