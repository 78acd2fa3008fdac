import { nightsOf } from '@roomwren/rules/stay';
import { formatDay } from '../../utils/dates';
import { MEAL_WORDS } from '../../utils/offers';
import { formatParty, plural } from '../../utils/words';
import Figure from '../trips/Figure';
import HotelLine from '../trips/HotelLine';
import { Card, Divider, Row, Tag } from '../ui';

// The year is required: check-in can be up to 500 days ahead, so day and month are ambiguous.
const DateFigure = ({ label, day }) => (
  <Figure label={`${label} · ${formatDay(day, 'EEE')}`} value={formatDay(day, 'd MMM y')} />
);

/** The hotel, the nights, and the room in the seller's own words. */
export default function StaySummary({ trip: { hotel, stay, offer } }) {
  const includes = [formatParty(stay), MEAL_WORDS[offer.meal], offer.earnsPoints && 'Earns points'];
  return (
    <Card gap="md">
      <HotelLine hotel={hotel} caption={hotel.address} />
      <Divider />
      <Row spread wrap>
        <DateFigure label="Check-in" day={stay.checkIn} />
        <Tag label={plural(nightsOf(stay), 'night')} />
        <DateFigure label="Check-out" day={stay.checkOut} />
      </Row>
      <Divider />
      <Figure label={includes.filter(Boolean).join(' · ')} value={offer.room} />
    </Card>
  );
}
