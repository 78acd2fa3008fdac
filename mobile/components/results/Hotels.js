import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../stores/profile';
import ResultsMap from '../map/ResultsMap';
import HotelList from './HotelList';
import PreviewCard from './PreviewCard';
import StaleNotice from './StaleNotice';

/** The hotels that pass the filters, as a list or on a map, over any warning about their prices. */
export default function Hotels({ search, rows, view, onOpen, onSheet }) {
  const { status, results } = search;
  const { destination } = results;
  const card = { destination, mustHaves: useProfile().amenities, onOpen };
  return (
    <>
      <View style={styles.fill}>
        {view === 'map' ? (
          <ResultsMap
            rows={rows.shown}
            destination={destination}
            renderPreview={(row) => <PreviewCard row={row} {...card} />}
          />
        ) : (
          // The traveller's own change starts the list afresh: at the top, and in the new order.
          <HotelList
            key={rows.choices}
            results={results}
            rows={rows}
            searching={status === 'running'}
            card={card}
            onTune={() => onSheet('tune')}
          />
        )}
      </View>
      <StaleNotice search={search} rows={rows.shown} onChangeStay={() => onSheet('stay')} />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
