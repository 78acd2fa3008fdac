import { showSellerPage } from '../../stores/trips';
import { formatTotal } from '../../utils/money';
import { formatDatesWithYear } from '../../utils/trips';
import { Card, Icon, Row, Tag } from '../ui';
import HotelLine from './HotelLine';

/** A visit to a seller's site. It never claims a booking, and it opens that page again. */
export default function HandoffCard({ handoff: { hotel, stay, offer, seller } }) {
  return (
    <Card testID="handoff" onPress={() => showSellerPage(offer)}>
      <HotelLine
        hotel={hotel}
        caption={`${formatDatesWithYear(stay)}\nSeen at ${formatTotal(offer)}`}
        trailing={<Icon name="open-outline" size={18} />}
      >
        <Row>
          <Tag label={`Opened on ${seller.name}`} tone="soft" />
        </Row>
      </HotelLine>
    </Card>
  );
}
