import { useRouter } from 'expo-router';
import useOnline from '../../hooks/useOnline';
import { useCheckoutStore } from '../../stores/checkout';
import { refreshTrips, useTripStore } from '../../stores/trips';
import { Notice } from '../ui';

/** Above the trips: a checkout that was interrupted, and a list that could not be refreshed. */
export default function TripNotices() {
  const router = useRouter();
  const online = useOnline();
  const isStale = useTripStore(({ loaded, error }) => loaded && error !== null);
  const unfinished = useCheckoutStore(({ attempt, draft, payment }) =>
    attempt && !payment?.booking.isTrip ? draft : null,
  );
  const isUnpaid = useCheckoutStore(({ phase }) => phase === 'unpaid');
  return (
    <>
      {unfinished && (
        <Notice
          tone="caution"
          title={isUnpaid ? 'Finish your booking' : 'Still confirming your booking'}
          message={unfinished.hotel.name}
          action={{ title: 'Continue', onPress: () => router.push('/booking') }}
        />
      )}
      {online && isStale && (
        <Notice
          tone="caution"
          message="We couldn't refresh your trips. These are as last saved."
          action={{ title: 'Retry', onPress: refreshTrips }}
        />
      )}
    </>
  );
}
