import { dealOf } from '@roomwren/rules/booking';
import { beginCheckout } from '../stores/checkout';
import { handOff } from '../stores/trips';
import useRequireSignIn from './useRequireSignIn';

const tripOf = ({ offer, hotel, stay }) => ({
  rateId: offer.id,
  hotel: {
    id: hotel.id,
    name: hotel.name,
    address: hotel.address,
    timeZone: hotel.timeZone,
    chainCode: hotel.chainCode,
    photoUrl: hotel.photoUrls[0],
  },
  seller: offer.source,
  stay,
  offer: { ...dealOf(offer), deepLink: offer.deepLink },
});

/**
 * Returns what Book does with `{ offer, hotel, stay }`. Call it straight from the press, because
 * a browser opens a seller's page only then.
 */
export default function useBookOffer() {
  const requireSignIn = useRequireSignIn();
  return (choice) => {
    if (choice.offer.bookableInApp) {
      beginCheckout(tripOf(choice));
      requireSignIn('/booking');
    } else {
      handOff(tripOf(choice));
    }
  };
}
