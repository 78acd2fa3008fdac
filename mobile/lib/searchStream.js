import { unpackHotels, unpackOffers } from '@roomwren/rules/wire';

// A lost reply is noticed early; a link that is only slow gets longer at each try.
const TRIES = [
  { timeout: 6000, thenPauseMs: 100 },
  { timeout: 10_000, thenPauseMs: 700 },
  { timeout: 15_000, thenPauseMs: 1500 },
  { timeout: 20_000 },
];
// A start is the server's costliest call: sending it again early would deepen any overload.
const START_TIMEOUT_MS = 15_000;
const WORTH_ANOTHER_TRY = ['unreachable', 'internal'];

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/**
 * Sends a call until it gets through. Repeats are safe: a start shares the first one's answers,
 * and a poll names its cursor. Resolves with null once `signal` is aborted.
 */
async function persist(send, signal) {
  for (const { timeout, thenPauseMs } of TRIES) {
    if (signal?.aborted) break;
    try {
      const reply = await send(timeout);
      if (!signal?.aborted) return reply;
    } catch (error) {
      if (signal?.aborted) break;
      if (!thenPauseMs || !WORTH_ANOTHER_TRY.includes(error.code)) throw error;
      await pause(thenPauseMs);
    }
  }
  return null;
}

function describeSearch({ searchId, destination, hotelsInRange, hotels, sources }) {
  return {
    searchId,
    destination,
    hotelsInRange,
    hotels: unpackHotels(hotels, destination.centres),
    sources,
  };
}

function describeAnswer(answer, search, clock) {
  const { sourceId, status, reason, tookMs } = answer;
  const offers = status === 'ok' ? unpackOffers(answer, search, clock) : [];
  return { sourceId, status, reason, tookMs, offers };
}

/**
 * Starts a search and follows it. Resolves when every source is done, or once `signal` is aborted,
 * after which neither listener is called.
 * @param {object} options
 * @param {typeof import('./api').callFunction} options.call
 * @param {object} options.request The body of `POST search`.
 * @param {AbortSignal} [options.signal]
 * @param {() => Promise<void>} [options.whenActive] Awaited before each poll.
 * @param {(search: ReturnType<typeof describeSearch>) => void} [options.onStart]
 * @param {(answers: ReturnType<typeof describeAnswer>[],
 *   progress: { asked: number, done: number, unavailable: number }) => void} options.onAnswers
 *   Hears of each source exactly once. With no source to ask, it is called once with none.
 * @throws {import('@roomwren/rules/errors').ApiError}
 */
export async function followSearch({ call, request, signal, whenActive, onStart, onAnswers }) {
  let sentAt;
  const search = await persist(() => {
    sentAt = Date.now();
    return call('search', { body: request, signal, timeout: START_TIMEOUT_MS });
  }, signal);
  if (!search) return;
  // Counted from the sending, so that a slow reply can only shorten a price's life.
  const deviceAheadMs = sentAt - search.now;
  onStart?.(describeSearch(search));

  const pollAfter = (after) =>
    persist(async (timeout) => {
      await whenActive?.();
      if (signal?.aborted) return null;
      return call('search/poll', { body: { searchId: search.searchId, after }, signal, timeout });
    }, signal);

  let reply = await pollAfter(search.cursor);
  while (reply) {
    const { answers, progress, now, cursor } = reply;
    const complete = progress.done === progress.asked;
    if (answers.length > 0 || complete) {
      onAnswers(
        answers.map((answer) => describeAnswer(answer, search, { now, deviceAheadMs })),
        progress,
      );
    }
    reply = complete ? null : await pollAfter(cursor);
  }
}
