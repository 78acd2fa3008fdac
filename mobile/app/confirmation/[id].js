import { Redirect, useLocalSearchParams } from 'expo-router';
import Confirmation from '../../components/booking/Confirmation';
import { useBooking } from '../../stores/trips';

export default function ConfirmationScreen() {
  const { id } = useLocalSearchParams();
  const booking = useBooking(id);
  if (booking?.status === 'confirmed') return <Confirmation booking={booking} />;
  return <Redirect href={{ pathname: '/trip/[id]', params: { id } }} />;
}
