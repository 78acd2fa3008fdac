import { Screen, Wordmark } from '../../components/ui';

export default function SearchScreen() {
  return (
    <Screen>
      <Wordmark />
    </Screen>
  );
}
