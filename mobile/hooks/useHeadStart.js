import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useProfile } from '../stores/profile';
import { isSameSearch, startSearch, useSearchStore } from '../stores/search';

const SETTLE_MS = 400;
// One each for a place, its dates and its party. Partners pay for every search, wanted or not.
const MOST_BETWEEN_TAPS = 3;

/**
 * Starts the form's search before Search is tapped, once the form is valid and has stood still.
 * @param {ReturnType<import('./useSearchForm').default>} form
 * @param {boolean} paused True while the form is being edited or cannot be sent.
 * @returns {() => void} To call at the tap, which renews the allowance.
 */
export default function useHeadStart({ destination, stay, problem }, paused) {
  const { currency } = useProfile();
  const focused = useIsFocused();
  const used = useRef(0);
  const isReady = focused && !paused && destination && !problem;
  const request = isReady ? { ...destination.where, ...stay, currency } : null;
  const requestKey = request && JSON.stringify(request);

  const start = useEffectEvent(() => {
    // Coming back from its results is no sign that a search is wanted again.
    const inHand = isSameSearch(request, useSearchStore.getState().request);
    if (inHand || used.current >= MOST_BETWEEN_TAPS) return;
    used.current += 1;
    startSearch(request);
  });

  useEffect(() => {
    if (!requestKey) return undefined;
    const timer = setTimeout(() => start(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [requestKey]);

  return () => {
    used.current = 0;
  };
}
