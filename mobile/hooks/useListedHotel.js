import { termsOf } from '@roomwren/rules/filters';
import { useShallow } from 'zustand/shallow';
import { useFilterStore } from '../stores/filters';
import { useLastSearch } from '../stores/lastResults';
import { useProfile } from '../stores/profile';
import { pricesStay, useSearchStore } from '../stores/search';
import useOnline from './useOnline';

/**
 * What the results on hand, live or saved, hold for a hotel on a stay. `terms` are those that chose
 * its card's offer; `stale` says that the prices come from the device and not from the sources.
 * @returns {{ hotel: object, offers: object[], destination: object, terms: object, stale: boolean } | null}
 */
export default function useListedHotel(hotelId, stay) {
  const { currency } = useProfile();
  const online = useOnline();
  const terms = useFilterStore(useShallow((state) => termsOf(state.filters)));
  const live = useSearchStore((state) => state.results);
  const saved = useLastSearch();

  const listedIn = (results, listing) => {
    if (!listing || !stay || !pricesStay(results.request, stay, currency)) return null;
    const { hotel, offers } = listing;
    const stale = !online || results.savedOutOf !== undefined;
    return { hotel, offers, destination: results.destination, terms, stale };
  };
  const isWanted = ({ hotel }) => hotel.id === hotelId;
  return (
    listedIn(live, live?.listings.get(hotelId)) ?? listedIn(saved, saved?.listings.find(isWanted))
  );
}
