import { filterToDrop, NO_FILTERS } from '@roomwren/rules/filters';
import { AMENITY_LOOKS } from '../../constants/amenities';
import { changeFilters, useFilterStore } from '../../stores/filters';
import { FILTER_LABELS } from '../../utils/results';
import { plural } from '../../utils/words';
import DeadEnd from './DeadEnd';

const CLEAR_ALL = { title: 'Clear all filters', onPress: () => changeFilters(NO_FILTERS) };

function AllFilteredOut({ rows, searching }) {
  const filters = useFilterStore((state) => state.filters);
  const drop = filterToDrop(filters, rows.countUnder);
  const state = {
    icon: 'options-outline',
    title: `No hotel fits your filters${searching ? ' yet' : ''}`,
  };
  if (!drop) {
    const message = `Clearing them brings back ${plural(rows.withRooms, 'hotel')}.`;
    return <DeadEnd {...state} message={message} action={CLEAR_ALL} />;
  }
  const label = drop.amenity ? AMENITY_LOOKS[drop.amenity].label : FILTER_LABELS[drop.field];
  return (
    <DeadEnd
      {...state}
      message={`Dropping “${label}” brings back ${plural(drop.count, 'hotel')}.`}
      action={{ title: `Drop “${label}”`, onPress: () => changeFilters(drop.without) }}
      otherAction={CLEAR_ALL}
    />
  );
}

/** Why a search that went well has nothing to list: the filters, the dates or the place. */
export default function NoHotels({ search, rows, onChangeStay }) {
  if (rows.withRooms > 0) {
    return <AllFilteredOut rows={rows} searching={search.status === 'running'} />;
  }
  if (search.results.listings.size === 0) {
    return (
      <DeadEnd
        icon="location-outline"
        title="No hotels here"
        message="We know of no hotels around this place. Try a town nearby."
      />
    );
  }
  return (
    <DeadEnd
      icon="bed-outline"
      title="No rooms on these dates"
      message="No source has a room for this stay. Other dates, or fewer guests in a room, may help."
      action={{ title: 'Change dates or guests', onPress: onChangeStay }}
    />
  );
}
