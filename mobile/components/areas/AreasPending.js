import { RADIUS } from '../../constants/theme';
import useGoBack from '../../hooks/useGoBack';
import RowSkeletons from '../search/RowSkeletons';
import { Button, EmptyState, Header, Screen, Skeleton } from '../ui';

function Body({ query }) {
  const goBack = useGoBack();
  const carryOn = <Button title="Continue without areas" variant="outline" onPress={goBack} />;

  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="caution"
        title="You're offline"
        message="The areas will appear as soon as you're connected."
      >
        {carryOn}
      </EmptyState>
    );
  }
  if (query.isFetching) {
    return (
      <>
        <Skeleton height={280} radius={RADIUS.lg} />
        <RowSkeletons label="Loading areas" />
      </>
    );
  }
  if (query.error) {
    return (
      <EmptyState icon="alert" tone="bad" title="Areas didn't load" message={query.error.message}>
        <Button title="Retry" onPress={() => query.refetch()} />
        {carryOn}
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="map-outline" title="We don't know that city" message="The link may be old.">
      <Button title="Go back" onPress={goBack} />
    </EmptyState>
  );
}

/** The area picker before it has a city: loading, offline, failed, or given one that is unknown. */
export default function AreasPending({ query }) {
  return (
    <Screen header={<Header title="Popular areas" subtitle="Pick one area or several" />}>
      <Body query={query} />
    </Screen>
  );
}
