import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { Button, Column, EmptyState, Header, Screen, Skeleton } from '../ui';
import { GALLERY_HEIGHT } from './Gallery';
import HotelBar from './HotelBar';

function problemWith({ isPaused, error }) {
  if (isPaused) {
    return {
      icon: 'cloud-offline-outline',
      tone: 'caution',
      title: "You're offline",
      message: "This hotel will open as soon as you're connected.",
    };
  }
  if (error) {
    return { icon: 'alert', tone: 'bad', title: "This hotel didn't load", message: error.message };
  }
  return {
    icon: 'bed-outline',
    title: "We can't find that hotel",
    message: 'The link may be old, or the hotel may have closed.',
  };
}

/** The hotel page before it has a hotel: loading, offline, failed, or given one that is unknown. */
export default function HotelPending({ query }) {
  const router = useRouter();

  if (query.isFetching) {
    return (
      <Screen bleed header={<HotelBar />}>
        <Skeleton height={GALLERY_HEIGHT} radius={0} />
        <Column
          gap="md"
          accessible
          role="progressbar"
          aria-label="Loading hotel"
          style={styles.body}
        >
          <Skeleton width="68%" height={30} />
          <Skeleton width="84%" />
          <Skeleton height={180} radius={RADIUS.lg} />
        </Column>
      </Screen>
    );
  }
  return (
    <Screen header={<Header title="Hotel" />}>
      <EmptyState {...problemWith(query)}>
        {query.error && <Button title="Retry" onPress={() => query.refetch()} />}
        <Button
          title="Go to Search"
          variant={query.error ? 'outline' : 'main'}
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { padding: SPACE.gutter } });
