import { useWindowDimensions } from 'react-native';
import useShare from '../../hooks/useShare';
import { formatDates } from '../../utils/dates';
import { destinationWords, searchParams } from '../../utils/results';
import { formatParty } from '../../utils/words';
import { Chip, Header, IconButton, Segmented } from '../ui';
import ChoiceBar from './ChoiceBar';

const VIEWS = [
  { value: 'list', label: 'List', icon: 'list' },
  { value: 'map', label: 'Map', icon: 'map-outline' },
];

// Any narrower and the title needs the room, so the control joins the chips.
const NARROWEST_FOR = { share: 375, views: 300 };

/**
 * Where and when, which opens the dates. Unless it is `bare`, Share, the choice of list or map, and
 * the chips follow.
 */
export default function ResultsHeader({ request, destination, bare, view, onView, onSheet }) {
  const { shareLink } = useShare();
  const { width, fontScale } = useWindowDimensions();
  const fits = (control) => width / fontScale >= NARROWEST_FOR[control];
  const title = destination ? destinationWords(destination) : 'Hotels';
  const dates = formatDates(request);
  // The link to a `near` search contains the user's coordinates.
  const canShare = !request.near;
  const share = {
    icon: 'share-outline',
    label: 'Share',
    onPress: () =>
      shareLink({ title: `${title}, ${dates}`, path: '/results', params: searchParams(request) }),
  };
  const views = <Segmented label="View" options={VIEWS} value={view} onChange={onView} />;

  return (
    <>
      <Header
        title={title}
        subtitle={`${dates} · ${formatParty(request)}`}
        titleAction={{ label: 'Change dates or guests', onPress: () => onSheet('stay') }}
      >
        {!bare && canShare && fits('share') && <IconButton tone="soft" {...share} />}
        {!bare && fits('views') && views}
      </Header>
      {!bare && (
        <ChoiceBar onSheet={onSheet}>
          {!fits('views') && views}
          {canShare && !fits('share') && <Chip {...share} />}
        </ChoiceBar>
      )}
    </>
  );
}
