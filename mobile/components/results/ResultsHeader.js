import useShare from '../../hooks/useShare';
import { formatDates } from '../../utils/dates';
import { destinationWords, searchParams } from '../../utils/results';
import { formatParty } from '../../utils/words';
import { Header, IconButton, Segmented } from '../ui';

const VIEWS = [
  { value: 'list', label: 'List', icon: 'list' },
  { value: 'map', label: 'Map', icon: 'map-outline' },
];

/** Where and when, which opens the dates; then Share, and the choice of list or map. */
export default function ResultsHeader({ request, destination, view, onView, onChangeStay }) {
  const { shareLink } = useShare();
  const title = destination ? destinationWords(destination) : 'Hotels';
  const dates = formatDates(request);
  const share = () =>
    shareLink({ title: `${title}, ${dates}`, path: '/results', params: searchParams(request) });

  return (
    <Header
      title={title}
      subtitle={`${dates} · ${formatParty(request)}`}
      titleAction={{ label: 'Change dates or guests', onPress: onChangeStay }}
    >
      <IconButton icon="share-outline" label="Share this search" tone="soft" onPress={share} />
      <Segmented label="View" options={VIEWS} value={view} onChange={onView} />
    </Header>
  );
}
