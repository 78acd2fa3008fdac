import { countRisers } from '@roomwren/rules/rank';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

// A hotel that climbs from 900th to 800th is no news.
const NEWSWORTHY_PLACES = 20;

/**
 * Follows the `ranked` order until `hold` is called. From then on every id keeps its place, even
 * one that is no longer ranked, and new ones join the end, until `catchUp`.
 * @param {string[]} ranked
 * @returns {{ order: string[], isHeld: boolean, risers: number | null, hold: () => void, catchUp: () => void }}
 *   `risers` counts the hotels waiting to move up near the top; it is null when nothing waits.
 */
export default function useHeldOrder(ranked) {
  const [held, setHeld] = useState(null);
  const hold = () => setHeld((order) => order ?? ranked);

  // A phone's screen reader does not say where its focus is, so with one the list always holds.
  const holdIf = useEffectEvent((isReading) => isReading && hold());
  useEffect(() => {
    if (Platform.OS === 'web') return undefined;
    AccessibilityInfo.isScreenReaderEnabled().then((isReading) => holdIf(isReading));
    const watch = AccessibilityInfo.addEventListener('screenReaderChanged', (on) => holdIf(on));
    return () => watch.remove();
  }, []);

  if (held) {
    const placed = new Set(held);
    const newcomers = ranked.filter((id) => !placed.has(id));
    if (newcomers.length > 0) setHeld([...held, ...newcomers]);
  }

  const isBehind = held?.some((id, place) => id !== ranked[place]);
  return {
    order: held ?? ranked,
    isHeld: held !== null,
    risers: isBehind ? countRisers(held, ranked, NEWSWORTHY_PLACES) : null,
    hold,
    catchUp: () => setHeld(ranked),
  };
}
