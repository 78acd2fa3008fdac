import { useEffect, useEffectEvent } from 'react';
import { announce } from '../stores/messages';
import { progressOf, unavailableWords } from '../utils/results';
import { plural } from '../utils/words';

/** Tells a screen reader about a search's first results and its end, and about no poll between. */
export default function useSearchAnnouncements({ status, results }, hotelCount) {
  const moment = status === 'running' && hotelCount > 0 ? 'first' : status;
  const say = useEffectEvent(() => {
    if (moment === 'first') announce('First prices are in. Still searching.');
    if (moment !== 'done') return;
    const { unavailable } = progressOf(results.sources);
    const missed = unavailable > 0 ? ` ${unavailableWords(unavailable)}.` : '';
    announce(`Search complete. ${plural(hotelCount, 'hotel')}.${missed}`);
  });
  useEffect(() => say(), [moment]);
}
