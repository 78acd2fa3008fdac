import { useRouter } from 'expo-router';
import { useState } from 'react';
import useNow from '../../hooks/useNow';
import { useUser } from '../../stores/session';
import { useTripStore } from '../../stores/trips';
import { arrangeTrips } from '../../utils/trips';
import { Button, EmptyState, Section, Text } from '../ui';
import HandoffCard from './HandoffCard';
import OnceLoaded from './OnceLoaded';
import PastCard from './PastCard';
import UpcomingCard from './UpcomingCard';

const PAST_AT_A_TIME = 10;

function NoTrips() {
  const router = useRouter();
  const user = useUser();
  return (
    <OnceLoaded>
      <EmptyState
        icon="briefcase-outline"
        title="No trips yet"
        message="What you book will be kept here, ready to show at the desk even with no signal."
      >
        <Button title="Search hotels" onPress={() => router.navigate('/')} />
        {!user && (
          <Button
            variant="link"
            title="Sign in to see your bookings"
            onPress={() => router.push('/sign-in')}
          />
        )}
      </EmptyState>
    </OnceLoaded>
  );
}

const pastCard = (booking) => <PastCard key={booking.id} booking={booking} />;

export default function TripList() {
  const now = useNow();
  const lists = arrangeTrips(useTripStore(), now);
  const [pastShown, setPastShown] = useState(PAST_AT_A_TIME);
  if (Object.values(lists).every((list) => list.length === 0)) return <NoTrips />;

  const { upcoming, failed, handoffs, past } = lists;
  return (
    <>
      {upcoming.length > 0 && (
        <Section title="Upcoming">
          {upcoming.map((booking) => (
            <UpcomingCard key={booking.id} booking={booking} now={now} />
          ))}
        </Section>
      )}
      {failed.length > 0 && <Section title="Not booked">{failed.map(pastCard)}</Section>}
      {handoffs.length > 0 && (
        <Section title="On sellers' sites">
          {handoffs.map((handoff) => (
            <HandoffCard key={handoff.id} handoff={handoff} />
          ))}
          <Text variant="caption" tone="soft">
            {
              "We can't see whether you booked these. If you did, the seller sends the confirmation."
            }
          </Text>
        </Section>
      )}
      {past.length > 0 && (
        <Section title="Past and cancelled">
          {past.slice(0, pastShown).map(pastCard)}
          {past.length > pastShown && (
            <Button
              variant="link"
              title="Show earlier trips"
              onPress={() => setPastShown(pastShown + PAST_AT_A_TIME)}
            />
          )}
        </Section>
      )}
    </>
  );
}
