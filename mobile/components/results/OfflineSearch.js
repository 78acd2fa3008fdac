import { useRouter } from 'expo-router';
import { useLastSearch } from '../../stores/lastResults';
import { formatDates } from '../../utils/dates';
import { destinationWords, searchParams } from '../../utils/results';
import DeadEnd from './DeadEnd';

/** A search that is waiting for a network, with a way to the results that the device has kept. */
export default function OfflineSearch({ currency }) {
  const router = useRouter();
  const last = useLastSearch();
  const isKept = last?.request.currency === currency;
  const kept = isKept
    ? ` Your results for ${destinationWords(last.destination)}, ${formatDates(last.request)}, are saved.`
    : '';
  const openKept = () =>
    router.replace({ pathname: '/results', params: searchParams(last.request) });
  return (
    <DeadEnd
      icon="cloud-offline-outline"
      tone="caution"
      title="You're offline"
      message={`This search will run as soon as you're connected.${kept}`}
      action={isKept && { title: 'See last results', onPress: openKept }}
    />
  );
}
