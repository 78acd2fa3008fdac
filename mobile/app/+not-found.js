import { useRouter } from 'expo-router';
import { Button, EmptyState, Screen } from '../components/ui';

export default function NotFoundScreen() {
  const router = useRouter();
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title="That link leads nowhere"
        message="It may be old, or cut short. The hotel you wanted is one search away."
      >
        <Button title="Search for hotels" icon="search" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
