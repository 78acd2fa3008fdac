import { useEffect, useEffectEvent } from 'react';
import { keepResults } from '../stores/lastResults';

const QUIET_MS = 300;

/**
 * Saves the results for reading offline: once they have stopped changing, so that saving never
 * competes with drawing them, and when the screen is left.
 */
export default function useKeptResults(results, { shown, ranked }, streaming) {
  const keep = useEffectEvent(() => {
    if (ranked.length > 0 && !results.savedOutOf) keepResults(results, [...shown, ...ranked]);
  });

  useEffect(() => {
    if (streaming) return undefined;
    const timer = setTimeout(() => keep(), QUIET_MS);
    return () => clearTimeout(timer);
  }, [streaming, shown]);

  useEffect(() => () => keep(), []);
}
