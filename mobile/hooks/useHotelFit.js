import { nightlyOf } from '@roomwren/rules/offers';
import { matchHotel } from '@roomwren/rules/results';
import { useProfile } from '../stores/profile';
import { useReferenceStore } from '../stores/reference';

/** How a hotel suits the traveller at the price of `offer`, which may be missing. */
export default function useHotelFit(hotel, offer, stay) {
  const profile = useProfile();
  const programmes = useReferenceStore((state) => state.programmes);
  const nightly = offer?.shown ? nightlyOf(offer.shown.total, stay) : null;
  return { nightly, ...matchHotel(hotel, nightly, profile, programmes) };
}
