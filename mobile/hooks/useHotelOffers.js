import { isExpired } from '@roomwren/rules/offers';
import { STAY_MESSAGES } from '@roomwren/rules/stay';
import { hashKey, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { callFunction } from '../lib/api';
import { followSearch } from '../lib/searchStream';
import { useProfile } from '../stores/profile';
import { replaceOffers } from '../stores/search';
import { progressOf } from '../utils/results';
import useNow from './useNow';
import useOnline from './useOnline';

const NOTHING_YET = { round: 0, sources: [], statuses: {}, offersBySource: {} };

// Each source's earlier offers stand until it answers again, so a refresh never empties the page.
async function askSources({ client, queryKey, signal }) {
  const [, request] = queryKey;
  let found = client.getQueryData(queryKey) ?? NOTHING_YET;
  const publish = (changes) => {
    found = client.setQueryData(queryKey, { ...found, ...changes });
  };
  const take = ({ sourceId, status, offers }) => {
    const answered = status === 'ok' && { [sourceId]: offers };
    publish({
      statuses: { ...found.statuses, [sourceId]: status },
      offersBySource: { ...found.offersBySource, ...answered },
    });
    if (answered) replaceOffers(request.hotelId, request, sourceId, offers);
  };

  publish({ round: found.round + 1, statuses: {} });
  await followSearch({
    call: callFunction,
    request,
    signal,
    onStart: ({ sources }) => publish({ sources }),
    onAnswers: (answers) => answers.forEach(take),
  });
  return found;
}

const merged = (listOffers = [], offersBySource) =>
  listOffers
    .filter(({ source }) => !offersBySource[source.id])
    .concat(...Object.values(offersBySource));

/**
 * Every offer for one hotel. It begins as the list's offers, and each source's are replaced, here
 * and on the hotel's card, as its full answer comes.
 * @param {object} options
 * @param {string} options.hotelId
 * @param {import('@roomwren/rules/stay').Stay | null} options.stay
 * @param {import('@roomwren/rules/offers').Offer[]} [options.listOffers]
 * @param {string} [options.refresh] Each new value asks the sources afresh, sharing no answer.
 */
export default function useHotelOffers({ hotelId, stay, listOffers, refresh }) {
  const { currency } = useProfile();
  const online = useOnline();
  const now = useNow();
  const request = { hotelId, ...stay, currency, fresh: Boolean(refresh) };
  const queryKey = ['hotelOffers', request, refresh];
  const { data, error, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: stay ? askSources : skipToken,
    // The server shares recent answers, and the stream retries by itself.
    staleTime: 0,
    gcTime: 0,
    retry: false,
    refetchOnWindowFocus: false,
  });
  const { round, sources, statuses, offersBySource } = data ?? NOTHING_YET;
  const offers = useMemo(() => merged(listOffers, offersBySource), [listOffers, offersBySource]);
  const failure = isFetching ? null : error;
  // Refreshing cannot be what a failing source's old prices need.
  const hasLapsed = (offer) => statuses[offer.source.id] === 'ok' && isExpired(offer, now);

  return {
    offers,
    now,
    /** Changes each time that the sources are asked. */
    round: hashKey([queryKey, round]),
    progress: progressOf(sources.map(({ id }) => ({ status: statuses[id] }))),
    error: failure,
    isOffline: !online,
    isAsking: online && isFetching,
    isWaitingFor: (source) => isFetching && !statuses[source.id],
    needsDates: !stay || failure?.code in STAY_MESSAGES,
    needsRefresh: online && !isFetching && offers.some(hasLapsed),
    askAgain: () => refetch(),
  };
}
