import useOnline from '../../hooks/useOnline';
import { useUser } from '../../stores/session';
import { refreshTrips, useTripStore } from '../../stores/trips';
import { Button, EmptyState } from '../ui';
import TripSkeleton from './TripSkeleton';

/** Shows `children`, an empty state, only once it is known that there is nothing to show. */
export default function OnceLoaded({ children }) {
  const { loaded, error } = useTripStore();
  const user = useUser();
  const online = useOnline();

  if (loaded || !user) return children;
  if (!online) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Not on this device yet"
        message="Your trips will appear here as soon as you are back online."
      />
    );
  }
  if (!error) return <TripSkeleton />;
  return (
    <EmptyState icon="alert" tone="bad" title="Your trips didn't load" message={error.message}>
      <Button title="Retry" onPress={refreshTrips} />
    </EmptyState>
  );
}
