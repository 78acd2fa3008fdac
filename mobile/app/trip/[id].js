import { useLocalSearchParams, useRouter } from 'expo-router';
import OnceLoaded from '../../components/trips/OnceLoaded';
import TripDetail from '../../components/trips/TripDetail';
import { Button, EmptyState, Header, IconButton, Screen } from '../../components/ui';
import useGoBack from '../../hooks/useGoBack';
import useShare from '../../hooks/useShare';
import useTripSync from '../../hooks/useTripSync';
import { useBooking } from '../../stores/trips';
import { bookingMessage } from '../../utils/trips';

export default function TripScreen() {
  const router = useRouter();
  const goBack = useGoBack('/trips');
  const { shareText } = useShare();
  const booking = useBooking(useLocalSearchParams().id);
  useTripSync();

  const header = (
    <Header
      title="Your booking"
      subtitle={booking && `Sold by ${booking.seller.name}`}
      onBack={goBack}
    >
      {booking?.status === 'confirmed' && (
        <IconButton
          icon="share-outline"
          label="Share"
          onPress={() => shareText(bookingMessage(booking))}
        />
      )}
    </Header>
  );
  return (
    // The key returns to the top, where the news is, when the booking moves on.
    <Screen key={booking?.step} header={header}>
      {booking ? (
        <TripDetail booking={booking} />
      ) : (
        <OnceLoaded>
          <EmptyState
            icon="help"
            title="We can't find that booking"
            message="A booking shows only for the account that made it."
          >
            <Button title="Go to Trips" onPress={() => router.dismissTo('/trips')} />
          </EmptyState>
        </OnceLoaded>
      )}
    </Screen>
  );
}
