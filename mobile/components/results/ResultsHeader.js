import useScaledWidth from '../../hooks/useScaledWidth';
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

// Below these scaled widths, a control moves from the header to the chip bar.
const SHARE_MIN_WIDTH = 375;
const VIEW_TOGGLE_MIN_WIDTH = 340;

/**
 * Where and when, which opens the dates. Unless it is `bare`, Share, the choice of list or map, and
 * the chips follow.
 */
export default function ResultsHeader({ request, destination, bare, view, onView, onSheet }) {
  const { shareLink } = useShare();
  const scaledWidth = useScaledWidth();
  const isShareInHeader = scaledWidth >= SHARE_MIN_WIDTH;
  const isToggleInHeader = scaledWidth >= VIEW_TOGGLE_MIN_WIDTH;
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
  const viewToggle = <Segmented label="View" options={VIEWS} value={view} onChange={onView} />;

  return (
    <>
      <Header
        title={title}
        subtitle={`${dates} · ${formatParty(request)}`}
        titleAction={{ label: 'Change dates or guests', onPress: () => onSheet('stay') }}
      >
        {!bare && canShare && isShareInHeader && <IconButton tone="soft" {...share} />}
        {!bare && isToggleInHeader && viewToggle}
      </Header>
      {!bare && (
        <ChoiceBar onSheet={onSheet} leading={!isToggleInHeader && viewToggle}>
          {canShare && !isShareInHeader && <Chip {...share} />}
        </ChoiceBar>
      )}
    </>
  );
}
