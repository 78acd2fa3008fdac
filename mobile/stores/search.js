import { listHotels, withFullAnswer, withListAnswer } from '@roomwren/rules/results';
import { stayParams, whereParams } from '@roomwren/rules/searchLink';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { callFunction } from '../lib/api';
import { isActive, onActive } from '../lib/network';
import { followSearch } from '../lib/searchStream';
import { changeFilters, resetChoices } from './filters';
import { lastSearch, restoreResults } from './lastResults';
import { useProfileStore } from './profile';

// For this long the server would only hand back the same answers.
const FRESH_MS = 5 * 60_000;

/**
 * @typedef {object} Results
 * @property {object} request
 * @property {object} destination
 * @property {number} hotelsInRange
 * @property {Source[]} sources
 * @property {import('@roomwren/rules/results').Listings} listings
 * @property {number} [savedOutOf] Only on results read from the device: how many hotels had rooms.
 */

/**
 * A source that was asked. It has no `status` until it has answered or been given up on.
 * @typedef {object} Source
 * @property {string} id
 * @property {string} name
 * @property {'ok' | 'unavailable'} [status]
 * @property {string} [reason]
 * @property {number} [tookMs]
 */

/** The one list search in hand. Its `status` is running, done, failed or stopped. */
export const useSearchStore = create(() => ({
  request: null,
  status: 'stopped',
  startedAt: 0,
  error: null,
  results: null,
}));

const { getState, setState } = useSearchStore;

const isSamePlace = (a, b) => shallow(whereParams(a), whereParams(b));

/** Whether a search request asked for the prices of `stay` in `currency`. */
export const pricesStay = (request, stay, currency) =>
  request.currency === currency && shallow(stayParams(request), stayParams(stay));

/** Whether `other`, which may be missing, asks for the same as `request`. */
export const isSameSearch = (request, other) =>
  Boolean(other) && isSamePlace(request, other) && pricesStay(request, other, other.currency);

function takeStart(search) {
  const { destination, hotelsInRange, sources } = search;
  const { request, results } = getState();
  const listings = listHotels(search, results?.listings);
  setState({ results: { request, destination, hotelsInRange, sources, listings } });
}

function takeAnswer(results, answer) {
  const { sourceId, status, reason, tookMs } = answer;
  return {
    ...results,
    listings: withListAnswer(results.listings, answer, Date.now()),
    sources: results.sources.map((source) =>
      source.id === sourceId ? { ...source, status, reason, tookMs } : source,
    ),
  };
}

const takeAnswers = (answers) =>
  setState(({ results }) => ({ results: answers.reduce(takeAnswer, results) }));

/** Resolves once the app is in the foreground with a network: a search waits for both. */
function whenActive() {
  if (isActive()) return Promise.resolve();
  return new Promise((resolve) => {
    const stopWaiting = onActive(() => {
      stopWaiting();
      resolve();
    });
  });
}

let polling;

async function follow(request, results) {
  polling?.abort();
  polling = new AbortController();
  const { signal } = polling;
  setState({ request, results, status: 'running', startedAt: Date.now(), error: null });

  await whenActive();
  const error = await followSearch({
    call: callFunction,
    request,
    signal,
    whenActive,
    onStart: takeStart,
    onAnswers: takeAnswers,
  }).then(
    () => null,
    (failure) => failure,
  );
  if (!signal.aborted) setState({ status: error ? 'failed' : 'done', error });
}

/** Asks the sources again. The list stays, and each source's prices are replaced as it answers. */
export const repeatSearch = () => follow(getState().request, getState().results);

/** Starts a search in place of the last, unless the same one is running or still fresh. */
export function startSearch(request) {
  const { request: last, status, startedAt } = getState();
  if (isSameSearch(request, last)) {
    const isFresh = status === 'done' && Date.now() - startedAt < FRESH_MS;
    if (status !== 'running' && !isFresh) repeatSearch();
    return;
  }

  // New dates keep the traveller's filters, but a range of totals belongs to one stay.
  if (last && isSamePlace(request, last)) changeFilters({ price: null });
  else resetChoices();
  const saved = lastSearch();
  follow(request, isSameSearch(request, saved?.request) ? restoreResults(saved) : null);
}

/** Stops polling for `request`, if that is the search still running. */
export function stopSearch(request) {
  if (getState().status !== 'running' || !isSameSearch(request, getState().request)) return;
  polling.abort();
  setState({ status: 'stopped' });
}

/** Puts a source's full answer for one hotel in place of its list offers. */
export function replaceOffers(hotelId, stay, sourceId, offers) {
  const { results } = getState();
  const { currency } = useProfileStore.getState().profile;
  if (!results || !pricesStay(results.request, stay, currency)) return;
  const listings = withFullAnswer(results.listings, { hotelId, sourceId, offers }, Date.now());
  setState({ results: { ...results, listings } });
}
