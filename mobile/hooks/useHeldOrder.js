import { countRisers } from '@roomwren/rules/rank';
import { useState } from 'react';
import useScreenReaderHold from './useScreenReaderHold';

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
  useScreenReaderHold(hold);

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
