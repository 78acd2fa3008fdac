import { useRouter } from 'expo-router';
import { ActivityIndicator } from 'react-native';
import { COLORS } from '../../constants/theme';
import useNow from '../../hooks/useNow';
import { closeCardSheet, openCardSheet } from '../../stores/checkout';
import { payWords } from '../../utils/bookingWords';
import { Button, EmptyState } from '../ui';

function Confirming({ draft }) {
  return (
    <EmptyState
      icon="key-outline"
      title="One moment"
      message={`We are checking your payment, and your room with ${draft.seller.name}.`}
    >
      <ActivityIndicator aria-label="Checking your booking" size="large" color={COLORS.warm} />
    </EmptyState>
  );
}

function Waiting({ draft, payment, sync }) {
  const router = useRouter();
  const cause = payment?.booking.isTrip
    ? `Your booking with ${draft.seller.name} is taking longer than usual.`
    : "We can't get word of your payment just now.";
  return (
    <EmptyState
      icon="time-outline"
      tone="caution"
      title="Still confirming"
      message={`${cause} There is no need to book again: we keep asking, and you pay only if the room is yours.`}
    >
      <Button title="Check again" busy={sync.refreshing} onPress={sync.refresh} />
      <Button
        variant="link"
        title="Follow it in Trips"
        onPress={() => router.dismissTo('/trips')}
      />
    </EmptyState>
  );
}

function Unpaid({ draft, payment, sync }) {
  const now = useNow();
  const { action, ...words } = payment.sheetUrl
    ? {
        title: 'Finish your booking',
        message: `Your stay at ${draft.hotel.name} needs only your card. You have not been charged.`,
        action: { title: payWords(draft.offer, now), onPress: openCardSheet },
      }
    : {
        tone: 'caution',
        title: "We can't take cards just now",
        message: 'The card service is not answering. You have not been charged.',
        action: { title: 'Retry', busy: sync.refreshing, onPress: sync.refresh },
      };
  return (
    <EmptyState icon="card-outline" {...words}>
      <Button {...action} />
      <Button variant="link" title="Back to the details" onPress={closeCardSheet} />
    </EmptyState>
  );
}

/** What stands in for the form in each phase during which it cannot be changed. */
export const STATUS_BY_PHASE = { confirming: Confirming, waiting: Waiting, unpaid: Unpaid };
