import { useRouter } from 'expo-router';
import { formatMoney } from '../../utils/money';
import { countdownWords, formatDatesWithYear } from '../../utils/trips';
import { formatParty } from '../../utils/words';
import { Column, Divider, Row, Text } from '../ui';
import BookingCover from './BookingCover';
import Figure from './Figure';

/** A stay to come, with what the desk will ask for. It opens the booking. */
export default function UpcomingCard({ booking, now }) {
  const router = useRouter();
  const { id, hotel, stay, offer, amount, currency, confirmationCode } = booking;
  return (
    <BookingCover booking={booking} testID="trip" onPress={() => router.push(`/trip/${id}`)}>
      <Column>
        <Text variant="captionStrong" tone="warm">
          {[countdownWords(booking, now), hotel.city].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="heading">{hotel.name}</Text>
        <Text variant="small" tone="soft">
          {`${formatDatesWithYear(stay)} · ${formatParty(stay)}`}
        </Text>
      </Column>
      <Divider />
      <Row spread wrap>
        <Figure label="Code" value={confirmationCode ?? 'On its way'} />
        <Figure label={confirmationCode ? 'Paid' : 'Held'} value={formatMoney(amount, currency)} />
        <Figure label="Due at the hotel" value={formatMoney(offer.dueAtHotel, currency)} />
      </Row>
    </BookingCover>
  );
}
