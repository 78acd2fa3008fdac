import { Redirect } from 'expo-router';
import Checkout from '../components/booking/Checkout';
import { useCheckoutStore } from '../stores/checkout';
import { useUser } from '../stores/session';

export default function BookingScreen() {
  const user = useUser();
  const { draft, bookedId } = useCheckoutStore();
  if (bookedId) return <Redirect href={`/confirmation/${bookedId}`} />;
  if (!draft) return <Redirect href="/trips" />;
  if (!user) return <Redirect href={{ pathname: '/sign-in', params: { next: '/booking' } }} />;
  return <Checkout draft={draft} />;
}
