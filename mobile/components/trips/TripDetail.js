import { isCancellable } from '@roomwren/rules/booking';
import { useRouter } from 'expo-router';
import { getDeviceTimeZone } from '../../constants/device';
import useNow from '../../hooks/useNow';
import { standingOf } from '../../utils/bookingWords';
import { formatInstant } from '../../utils/dates';
import { MEAL_WORDS } from '../../utils/offers';
import { offersRoute } from '../../utils/trips';
import PriceBreakdown from '../hotel/PriceBreakdown';
import { Card, Notice, Section } from '../ui';
import CancelBooking from './CancelBooking';
import Contacts from './Contacts';
import Figure from './Figure';
import Ticket from './Ticket';

export default function TripDetail({ booking }) {
  const router = useRouter();
  const now = useNow();
  const { offer, stay, guestName, specialRequest, createdAt } = booking;
  const { tone, message } = standingOf(booking);
  const tryAgain = booking.status === 'failed' && {
    title: 'See offers',
    onPress: () => router.push(offersRoute(booking)),
  };
  return (
    <>
      {message && (
        <Notice tone={tone === 'good' ? 'bad' : tone} message={message} action={tryAgain} />
      )}
      <Ticket booking={booking} now={now} />
      <Contacts booking={booking} />
      <Section title="Details">
        <Card gap="md">
          <Figure label="Lead guest" value={guestName} />
          <Figure label="Room, as the seller names it" value={offer.room} />
          <Figure label="Meals" value={MEAL_WORDS[offer.meal]} />
          {specialRequest ? <Figure label="Your request" value={specialRequest} /> : null}
          <Figure
            label="Made on"
            value={formatInstant(createdAt, getDeviceTimeZone(), 'd MMMM y')}
          />
        </Card>
      </Section>
      {booking.confirmationCode && (
        <Section title="Receipt">
          <Card>
            <PriceBreakdown offer={{ ...offer, shown: offer }} stay={stay} />
          </Card>
        </Section>
      )}
      {booking.step === 'booked' && isCancellable(offer, now) && (
        <CancelBooking booking={booking} />
      )}
    </>
  );
}
