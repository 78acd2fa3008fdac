import TripList from '../../components/trips/TripList';
import TripNotices from '../../components/trips/TripNotices';
import { Screen, Text } from '../../components/ui';
import useTripSync from '../../hooks/useTripSync';

export default function TripsScreen() {
  useTripSync();
  return (
    <Screen>
      <Text variant="display" level={1}>
        Trips
      </Text>
      <TripNotices />
      <TripList />
    </Screen>
  );
}
