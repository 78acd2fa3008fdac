import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/theme';
import useHeldOrder from '../../hooks/useHeldOrder';
import MatchHint from '../match/MatchHint';
import HotelCard from './HotelCard';
import NewOrderPill from './NewOrderPill';
import RecyclingList from './RecyclingList';
import ScopeNotice from './ScopeNotice';

const HINT = { isHint: true };
const CARDS_ABOVE_HINT = 2;
const NO_ROWS = [];

// Keyed by place, so that the list stays where it is scrolled to instead of following one hotel.
const placeOf = (_, place) => String(place);
const kindOf = (item) => (item === HINT ? 'hint' : 'hotel');

/** The ids of the hotels to list: the one that was searched for by name, if any, then the rest. */
function idsOf(shown, { hotelId }) {
  const ids = shown.map(({ hotel }) => hotel.id);
  return hotelId ? [hotelId, ...ids.filter((id) => id !== hotelId)] : ids;
}

/**
 * The cards. They rank live until they are touched, scrolled or focused; after that prices change
 * in place, and a pill offers the new order.
 * @param {object} props
 * @param {import('../../stores/search').Results} props.results
 * @param {import('../../hooks/useRows').Rows} props.rows
 * @param {object} props.card The props that every card shares.
 */
export default function HotelList({ results, rows, searching, card, onTune }) {
  const { destination } = results;
  const { shown, tunable, passes, rowOf } = rows;
  const frame = useRef(null);
  // Each new order gets a new list, which starts at the top with no stale measurements.
  const [edition, setEdition] = useState(0);
  const { bottom } = useSafeAreaInsets();
  const { order, isHeld, risers, hold, catchUp } = useHeldOrder(idsOf(shown, destination));

  // The hint lies between cards, so it too must keep its size while they hold still.
  const settled = searching ? NO_ROWS : tunable;
  const [hintRows, setHintRows] = useState(settled);
  if (!isHeld && hintRows !== settled) setHintRows(settled);

  function applyNewOrder() {
    catchUp();
    setHintRows(settled);
    setEdition(edition + 1);
    // The pill is about to go, and would take the keyboard's focus with it.
    frame.current.focus();
  }

  const cards = order.map(rowOf).filter(Boolean);
  const renderItem = ({ item }) =>
    item === HINT ? (
      <MatchHint rows={hintRows} onTune={onTune} style={styles.item} />
    ) : (
      <View style={styles.item}>
        <HotelCard
          row={item}
          awaited={searching && !item.hasRooms}
          outsideFilters={item.offer !== null && !passes(item)}
          {...card}
        />
      </View>
    );

  return (
    <View ref={frame} tabIndex={-1} onTouchStart={hold} onFocus={hold} style={styles.frame}>
      {risers !== null && <NewOrderPill risers={risers} onPress={applyNewOrder} />}
      <RecyclingList
        key={edition}
        testID="hotel-list"
        data={[...cards.slice(0, CARDS_ABOVE_HINT), HINT, ...cards.slice(CARDS_ABOVE_HINT)]}
        keyExtractor={placeOf}
        getItemType={kindOf}
        renderItem={renderItem}
        ListHeaderComponent={<ScopeNotice results={results} style={styles.item} />}
        onScroll={isHeld ? undefined : hold}
        contentContainerStyle={{ paddingBottom: bottom + SPACE.xs }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  item: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.md },
});
