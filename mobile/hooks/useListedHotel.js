import { useMemo } from 'react';
import { useTerms } from '../stores/filters';
import { restoreResults, useLastSearch } from '../stores/lastResults';
import { useProfile } from '../stores/profile';
import { pricesStay, useSearchStore } from '../stores/search';

/**
 * What the results on hand, live or saved, hold for a hotel on a stay. `terms` are those that chose
 * its card's offer.
 * @returns {{ hotel: object, offers: object[], destination: object, terms: object } | null}
 */
export default function useListedHotel(hotelId, stay) {
  const { currency } = useProfile();
  const terms = useTerms();
  const live = useSearchStore((state) => state.results);
  const saved = useLastSearch();

  const suits = (search) => Boolean(search && stay) && pricesStay(search.request, stay, currency);
  const isLive = suits(live) && live.listings.has(hotelId);
  const isSaved = !isLive && suits(saved);
  const restored = useMemo(() => (isSaved ? restoreResults(saved) : null), [isSaved, saved]);
  const results = isLive ? live : restored;
  const listing = results?.listings.get(hotelId);
  const offers = useMemo(() => listing?.bySource.flat(), [listing]);
  return listing ? { hotel: listing.hotel, offers, destination: results.destination, terms } : null;
}
