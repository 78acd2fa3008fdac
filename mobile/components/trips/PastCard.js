import { useRouter } from 'expo-router';
import { formatDatesWithYear } from '../../utils/trips';
import { Card, Icon, Row } from '../ui';
import HotelLine from './HotelLine';
import StatusTag from './StatusTag';

/** A booking that is over, cancelled or failed. */
export default function PastCard({ booking }) {
  const router = useRouter();
  return (
    <Card testID="trip" onPress={() => router.push(`/trip/${booking.id}`)}>
      <HotelLine
        hotel={booking.hotel}
        caption={`${formatDatesWithYear(booking.stay)} · ${booking.seller.name}`}
        trailing={<Icon name="chevron-forward" size={18} tone="soft" />}
      >
        <Row>
          <StatusTag booking={booking} />
        </Row>
      </HotelLine>
    </Card>
  );
}
