import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { fetchSuggestions } from '../lib/destinations';
import { announce } from '../stores/messages';
import { plural } from '../utils/words';

const TYPING_PAUSE_MS = 120;

/**
 * Destinations for the text being typed. Each text is its own query, so a late reply to an earlier
 * one can never replace a newer list. The last list stays up meanwhile, with `current` false.
 * `takeBest` hands `onBest` the best result for the whole text, waiting for it if need be.
 */
export default function useSuggestions(text, onBest) {
  const [asked] = useDebounce(text, TYPING_PAUSE_MS);
  const { data: results, ...query } = useQuery({
    queryKey: ['suggestions', asked],
    queryFn: ({ signal }) => (asked ? fetchSuggestions(asked, signal) : []),
    placeholderData: keepPreviousData,
  });
  const current = asked === text && query.isSuccess && !query.isPlaceholderData;

  const [entered, setEntered] = useState(null);
  if (entered !== null && entered !== text) setEntered(null);
  const best = current && entered ? results[0] : undefined;
  const handOver = useEffectEvent(onBest);

  useEffect(() => {
    if (best) handOver(best);
  }, [best]);

  useEffect(() => {
    if (current && asked) announce(plural(results.length, 'suggestion'));
  }, [current, asked, results]);

  return {
    results,
    current,
    error: query.error,
    retry: () => query.refetch(),
    takeBest: () => setEntered(text),
  };
}
