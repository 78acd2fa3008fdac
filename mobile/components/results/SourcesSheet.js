import { offersFrom } from '@roomwren/rules/results';
import { repeatSearch } from '../../stores/search';
import { progressOf } from '../../utils/results';
import { plural } from '../../utils/words';
import { Button, List, ListRow, Sheet, Text } from '../ui';

const FAILURES = {
  timeout: 'it took too long',
  unreachable: "we couldn't reach it",
  refused: 'it sent an error',
};

function fateOf({ status, reason, tookMs }, hotelCount, searching) {
  if (status === 'unavailable') {
    const why = FAILURES[reason] ?? "we couldn't read its answer";
    return { icon: 'alert-circle-outline', tone: 'caution', hint: `Unavailable: ${why}` };
  }
  if (!status) {
    return { icon: 'hourglass-outline', hint: searching ? 'Waiting for prices…' : 'No answer yet' };
  }
  const found = hotelCount ? `Prices for ${plural(hotelCount, 'hotel')}` : 'No rooms here';
  return { icon: 'checkmark', tone: 'good', hint: `${found} · ${(tookMs / 1000).toFixed(1)} s` };
}

function Fates({ search: { status, results } }) {
  const listings = [...results.listings.values()];
  const countHotels = ({ id }) => listings.filter((listing) => offersFrom(listing, id)).length;
  const failedFirst = [...results.sources].sort(
    (a, b) => (b.status === 'unavailable') - (a.status === 'unavailable'),
  );
  return (
    <List>
      {failedFirst.map((source) => (
        <ListRow
          key={source.id}
          accessible
          testID={`source-${source.id}`}
          label={source.name}
          {...fateOf(source, countHotels(source), status === 'running')}
        />
      ))}
    </List>
  );
}

/** Each source that was asked and how it fared, with a way to ask the failed ones again. */
export default function SourcesSheet({ open, onClose, search }) {
  const { unavailable } = progressOf(search.results.sources);
  const retry = () => {
    repeatSearch();
    onClose();
  };
  const footer = unavailable > 0 && (
    <Button icon="refresh" title={`Retry ${plural(unavailable, 'source')}`} onPress={retry} />
  );
  return (
    <Sheet open={open} title="Sources" footer={footer} onClose={onClose}>
      <Text variant="small" tone="soft">
        We ask them all at once. Each card shows the lowest total that any of them offers.
      </Text>
      <Fates search={search} />
    </Sheet>
  );
}
