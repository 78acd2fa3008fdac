import { useEffect, useState } from 'react';
import { onActive } from '../lib/network';

const TICK_MS = 15_000;

/** The time in milliseconds, renewed every few seconds and on coming back to the app. */
export default function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, TICK_MS);
    const stop = onActive(tick);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, []);
  return now;
}
