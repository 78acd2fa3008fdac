import { nightsOf } from '@roomwren/rules/stay';
import { formatDay } from '../../utils/dates';
import { MEAL_WORDS } from '../../utils/offers';
import { formatParty, plural } from '../../utils/words';
import Figure from '../trips/Figure';
import HotelLine from '../trips/HotelLine';
import { Card, Divider, Row, Tag } from '../ui';

/** The hotel, the nights, and the room in the seller's own words. */
export default function StaySummary({ trip: { hotel, stay, offer } }) {
  const includes = [formatParty(stay), MEAL_WORDS[offer.meal], offer.earnsPoints && 'Earns points'];
  return (
    <Card gap="md">
      <HotelLine hotel={hotel} caption={hotel.address} />
      <Divider />
      <Row spread wrap>
        <Figure label="Check-in" value={formatDay(stay.checkIn)} />
        <Tag label={plural(nightsOf(stay), 'night')} />
        <Figure label="Check-out" value={formatDay(stay.checkOut)} />
      </Row>
      <Divider />
      <Figure label={includes.filter(Boolean).join(' · ')} value={offer.room} />
    </Card>
  );
}
