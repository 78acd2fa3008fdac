import { useIsFocused } from 'expo-router';
import { useDeferredValue, useEffect } from 'react';
import { onNetworkChange } from '../lib/network';
import { isSameSearch, startSearch, stopSearch, useSearchStore } from '../stores/search';

const STARTING = { status: 'running', error: null, results: null };

/**
 * Runs the search for `request` for as long as the screen is open.
 * @returns {{ status: string, error: Error | null, results: import('../stores/search').Results | null }}
 */
export default function useSearch(request) {
  const latest = useSearchStore();
  // Drawn in a task of its own that can be interrupted, so that answers never hold up a scroll.
  const search = useDeferredValue(latest);
  const focused = useIsFocused();
  const displaced = latest.status === 'stopped' || !isSameSearch(request, latest.request);

  useEffect(() => {
    startSearch(request);
    return () => stopSearch(request);
  }, [request]);

  // Another Results screen, opened above this one, takes the store over until it closes.
  useEffect(() => {
    if (!focused) return undefined;
    if (displaced) startSearch(request);
    return onNetworkChange((online) => online && startSearch(request));
  }, [request, focused, displaced]);

  return isSameSearch(request, search.request) ? search : STARTING;
}
